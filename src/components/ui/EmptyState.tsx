import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { RADIUS } from "@/theme/metrics";
import { themedStyles } from "@/theme/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" centred>
        {title}
      </Text>
      <Text colour="muted" centred>
        {message}
      </Text>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  state: { alignSelf: "center", width: "100%", maxWidth: 360, gap: 8, paddingHorizontal: 20, paddingVertical: 28 },
  disc: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    width: 72,
    height: 72,
    marginBottom: 8,
    borderRadius: RADIUS.round,
    backgroundColor: colours.accentTint,
  },
  actions: { gap: 8, marginTop: 14 },
}));
