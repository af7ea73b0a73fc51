import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MARGIN, TOUCH_TARGET } from "@/theme/metrics";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { ScreenBody } from "../ui/Screen";
import { Skeleton } from "../ui/Skeleton";

export function RouteLoading(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading route" style={styles.loading}>
      <Skeleton width="100%" height={280} />
      <Skeleton width="100%" height={TOUCH_TARGET} />
      <Skeleton width="100%" height={124} />
    </View>
  );
}

export function ServiceNotFound({ serviceNo, onSearch }: { serviceNo: string; onSearch: () => void }): ReactElement {
  return (
    <ScreenBody>
      <EmptyState
        icon="help"
        title="Service not found"
        message={`There is no service ${serviceNo} in your bus data. It may have been withdrawn. If it is new, update the bus data in Settings.`}
      >
        <Button tone="primary" label="Search stops and buses" onPress={onSearch} />
      </EmptyState>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, gap: 8, paddingHorizontal: MARGIN, overflow: "hidden" },
});
