import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { TOAST_TYPE, type ToastContent } from "@/hooks/toast";
import { CONTENT_COLUMN, MARGIN } from "@/theme/metrics";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { useSurfaces } from "./surfaces";
import { Text } from "./Text";

/** Clears the tab bar, and the editor's Save button. */
const BOTTOM_CLEARANCE = 84;

const ICONS = {
  done: { name: "checkmark-circle", colour: "accent" },
  info: { name: "information-circle", colour: "accent" },
  error: { name: "alert-circle", colour: "danger" },
} as const;

const config: ToastConfig = {
  // A hidden toast stays mounted, where a screen reader would still find it.
  [TOAST_TYPE]: ({ props, isVisible }: ToastConfigParams<ToastContent>) => isVisible && <ToastCard {...props} />,
};

export function Toasts(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <Toast config={config} type={TOAST_TYPE} position="bottom" bottomOffset={bottom + BOTTOM_CLEARANCE} />;
}

function ToastCard({ kind, message, action }: ToastContent): ReactElement {
  const act = (): void => {
    Toast.hide();
    action?.onPress();
  };
  return (
    <View style={styles.column}>
      <View role="alert" style={[useSurfaces().floating, styles.toast]}>
        <Icon {...ICONS[kind]} size={22} />
        <Text variant="label" style={styles.message}>
          {message}
        </Text>
        {action && <Button shape="link" label={action.label} onPress={act} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN, paddingHorizontal: MARGIN },
  toast: { flexDirection: "row", alignItems: "center", gap: 10, minHeight: 52, paddingHorizontal: MARGIN },
  message: { flex: 1, paddingVertical: 10 },
});
