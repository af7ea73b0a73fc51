import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { SECOND } from "@/domain/time";

export interface ToastContent {
  message: string;
  kind: "done" | "info" | "error";
  action?: { label: string; onPress: () => void };
}

export const TOAST_TYPE = "tiba";

export function showToast(content: ToastContent): void {
  const needsTime = content.kind !== "done" || content.action;
  Toast.show({ type: TOAST_TYPE, props: content, visibilityTime: (needsTime ? 6 : 3) * SECOND });
  AccessibilityInfo.announceForAccessibility(content.message);
}
