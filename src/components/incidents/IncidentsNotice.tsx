import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Feed } from "@/domain/feed/feed";
import { incidentsNotice } from "@/domain/incidents/wording";
import { useSetting } from "@/hooks/useSettings";
import { Notice } from "../ui/Notice";
import { useSurfaces } from "../ui/surfaces";

/** A map's banner: that the phone is offline, or why the incidents that the rider wants are not live. */
export function IncidentsNotice({ feed }: { feed: Feed<unknown> }): ReactElement | null {
  const surfaces = useSurfaces();
  const [areWanted] = useSetting("showIncidents");
  const isOffline = feed.status === "offline";
  const notice = areWanted || isOffline ? incidentsNotice(feed) : null;
  return (
    notice && (
      <Notice
        icon={isOffline ? "cloud-offline-outline" : "warning-outline"}
        title={notice.title}
        details={[notice.detail, notice.lastUpdate]}
        style={[surfaces.floating, styles.banner]}
      />
    )
  );
}

const styles = StyleSheet.create({
  banner: { maxWidth: 380 },
});
