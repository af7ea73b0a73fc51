import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Arrival } from "@/domain/arrivals/arrival";
import { timingOf } from "@/domain/arrivals/timing";
import type { WordingContext } from "@/domain/arrivals/wording";
import type { CardContent } from "@/domain/favourites/cardContent";
import type { Feed } from "@/domain/feed/feed";
import { joinParts } from "@/domain/text";
import { TimingsNotice } from "../timings/TimingsNotice";
import { Chip, CHIP_HEIGHT } from "../ui/Chip";
import { layout } from "../ui/layout";
import { Notice } from "../ui/Notice";
import { Text } from "../ui/Text";
import { FirstBus, LoadingFirstBus, NoFirstBus } from "./FirstBus";

interface CardTimingsProps {
  serviceNos: readonly string[];
  content: CardContent;
  feed: Feed<unknown>;
  wording: WordingContext;
  /** Ends the line of later buses. */
  aside: ReactNode;
}

export function CardTimings({ serviceNos, content, feed, wording, aside }: CardTimingsProps): ReactElement {
  const [first, ...later] = content.buses;
  const isStale = feed.status !== "live";
  return (
    <>
      {feed.status === "loading" && <LoadingFirstBus />}
      {content.absence && <NoFirstBus absence={content.absence} />}
      {first && <FirstBus bus={first} visit={content.firstBusVisit} isStale={isStale} wording={wording} />}
      <View style={[layout.wrappingRow, styles.later]}>
        {later.map((bus, index) => (
          <LaterBus key={index} bus={bus} isStale={isStale} wording={wording} />
        ))}
        {later.length === 0 && (
          <Text variant="caption" colour="muted" numberOfLines={first ? undefined : 1} style={layout.shrink}>
            {first
              ? "No later bus reported"
              : `${serviceNos.length === 1 ? "Service" : "Services"} ${serviceNos.join(", ")}`}
          </Text>
        )}
        <View style={styles.aside}>{aside}</View>
      </View>
      <TimingsNotice feed={feed} />
      {content.lostServices !== null && <Notice icon="information-circle-outline" title={content.lostServices} />}
    </>
  );
}

function LaterBus({
  bus,
  isStale,
  wording,
}: {
  bus: Arrival;
  isStale: boolean;
  wording: WordingContext;
}): ReactElement {
  const { figure, unit } = timingOf(bus, wording.now, wording.display.timeFormat);
  return (
    <Chip>
      <Text variant="caption" weight="bold" colour={isStale ? "muted" : "text"}>
        {bus.serviceNo}
      </Text>
      <Text variant="caption" colour="muted" tabular style={layout.shrink}>
        {joinParts([figure, unit, bus.isScheduled && "sched."], " ")}
      </Text>
    </Chip>
  );
}

const styles = StyleSheet.create({
  later: { minHeight: CHIP_HEIGHT, alignContent: "center", columnGap: 6 },
  aside: { marginLeft: "auto", flexShrink: 1 },
});
