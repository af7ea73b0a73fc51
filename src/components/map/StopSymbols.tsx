import type { ReactElement } from "react";
import { type FlexAlignType, View } from "react-native";
import { RADIUS } from "@/theme/metrics";
import { themedStyles } from "@/theme/theme";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

// Each has an edge and no shadow, which Android leaves out of a marker. Their text cannot grow, as a marker is clipped.

export function StopSymbol({ isOpen }: { isOpen: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={isOpen ? styles.openStop : styles.stop}>
      <Icon name="bus" size={isOpen ? 22 : 15} colour={isOpen ? "onAccent" : "accent"} />
    </View>
  );
}

export function ClusterSymbol({ count }: { count: number }): ReactElement {
  const size = 23 + 5 * String(count).length;
  return (
    <View style={[useStyles().cluster, { width: size, height: size }]}>
      <Text variant="caption" weight="bold" colour="accent" allowFontScaling={false}>
        {count}
      </Text>
    </View>
  );
}

export function StopName({ name, alignSelf }: { name: string; alignSelf: FlexAlignType }): ReactElement {
  return (
    <Text variant="caption" numberOfLines={1} allowFontScaling={false} style={[useStyles().name, { alignSelf }]}>
      {name}
    </Text>
  );
}

const useStyles = themedStyles(({ colours }) => {
  const symbol = { alignItems: "center", justifyContent: "center", backgroundColor: colours.card } as const;
  return {
    stop: { ...symbol, width: 26, height: 26, borderRadius: RADIUS.chip, borderWidth: 1, borderColor: colours.outline },
    openStop: {
      ...symbol,
      width: 40,
      height: 40,
      borderRadius: RADIUS.card,
      borderWidth: 2,
      borderColor: colours.card,
      backgroundColor: colours.accent,
    },
    cluster: { ...symbol, borderRadius: RADIUS.round, borderWidth: 2, borderColor: colours.accent },
    name: {
      maxWidth: "100%",
      paddingHorizontal: 5,
      paddingVertical: 1,
      overflow: "hidden",
      borderWidth: 1,
      borderColor: colours.hairline,
      borderRadius: 6,
      backgroundColor: colours.card,
      fontSize: 11,
    },
  };
});
