import { useEffect, useRef } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** The iOS counterpart of `aria-live`, which only Android implements: announces `message` each time it changes. */
export function useVoiceOverAnnouncement(message: string | undefined): void {
  const previousMessage = useRef(message);
  useEffect(() => {
    const hasChanged = message !== previousMessage.current;
    previousMessage.current = message;
    if (Platform.OS === "ios" && hasChanged && message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
