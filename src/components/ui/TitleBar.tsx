import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MARGIN, TOUCH_TARGET } from "@/theme/metrics";
import { IconButton } from "./IconButton";
import { layout } from "./layout";
import { Text } from "./Text";

/** A tab's large title, with room for one control. */
export function TitleBar({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <View style={[layout.wrappingRow, styles.titleBar]}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {children}
    </View>
  );
}

const EXITS = { Back: "chevron-back", Cancel: "close", Close: "close" } as const;

interface NavBarProps {
  title: string;
  exit?: keyof typeof EXITS;
  onExit: () => void;
}

/** The bar of a screen that covers the tabs. */
export function NavBar({ title, exit = "Back", onExit }: NavBarProps): ReactElement {
  return (
    <View style={styles.navBar}>
      <IconButton icon={EXITS[exit]} label={exit} onPress={onExit} />
      <Text role="heading" variant="headline" centred style={styles.navTitle}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  titleBar: {
    justifyContent: "space-between",
    alignContent: "center",
    minHeight: 60,
    paddingHorizontal: MARGIN,
    paddingTop: 8,
  },
  navBar: { flexDirection: "row", alignItems: "center", minHeight: 56, paddingHorizontal: 4 },
  navTitle: { flex: 1, marginRight: TOUCH_TARGET },
});
