import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { Platform, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { useSurfaces } from "@/components/ui/surfaces";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { CONTENT_COLUMN } from "@/theme/metrics";
import { themedStyles } from "@/theme/theme";

const TABS = [
  { name: "Glance", icon: "time" },
  { name: "Map", icon: "map" },
  { name: "Search", icon: "search" },
  { name: "Settings", icon: "settings" },
] as const;

/** iOS maps the "tab" role to no accessibility trait, so VoiceOver would read a tab as plain text. */
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

/** Four labels must share the narrowest phone, as in the platforms' own tab bars. */
const LARGEST_LABEL_SCALE = 1.4;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const surfaces = useSurfaces();
  return (
    <View style={[styles.bar, surfaces.ruledAbove, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }) => {
          const isActive = state.routes[state.index]?.name === name;
          const colour = isActive ? "accent" : "muted";
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              aria-label={name}
              aria-selected={isActive}
              onPress={() => navigation.navigate(name, {})}
              style={styles.tab}
            >
              <Icon name={isActive ? icon : `${icon}-outline`} size={24} colour={colour} />
              <Text
                variant="caption"
                weight={isActive ? "semibold" : "medium"}
                colour={colour}
                maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  bar: { backgroundColor: colours.card },
  tabs: { ...CONTENT_COLUMN, flexDirection: "row" },
  tab: { flex: 1, alignItems: "center", gap: 1, paddingVertical: 7 },
}));
