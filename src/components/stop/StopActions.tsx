import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import type { BusStop } from "@/domain/network";
import { useSetting } from "@/hooks/useSettings";
import { MARGIN } from "@/theme/metrics";
import { Button, type ButtonProps } from "../ui/Button";

interface StopActionsProps {
  opposite: BusStop | null;
  showsHours: boolean;
  onShowHours: (showsHours: boolean) => void;
  onFavourite: () => void;
  onOpenStop: (stopCode: string) => void;
}

export function StopActions({
  opposite,
  showsHours,
  onShowHours,
  onFavourite,
  onOpenStop,
}: StopActionsProps): ReactElement {
  const [sortBySoonest, setSortBySoonest] = useSetting("sortBySoonest");
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.actions}
    >
      <Button shape="tile" tone="primary" icon="star" label="Favourite" onPress={onFavourite} />
      {opposite && (
        <Button
          shape="tile"
          icon="swap-horizontal"
          label="Opposite"
          aria-label={`Opposite stop, ${opposite.name}`}
          onPress={() => onOpenStop(opposite.code)}
        />
      )}
      <Toggle icon="swap-vertical" label="Soonest" isOn={sortBySoonest} onChange={setSortBySoonest} />
      <Toggle icon="time-outline" label="First & last" isOn={showsHours} onChange={onShowHours} />
    </ScrollView>
  );
}

interface ToggleProps extends Pick<ButtonProps, "icon" | "label"> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function Toggle({ icon, label, isOn, onChange }: ToggleProps): ReactElement {
  return (
    <Button
      shape="tile"
      role="switch"
      aria-checked={isOn}
      icon={isOn ? "checkmark-circle" : icon}
      label={label}
      onPress={() => onChange(!isOn)}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  actions: { flexGrow: 1, gap: 6, paddingHorizontal: MARGIN, paddingBottom: 4 },
});
