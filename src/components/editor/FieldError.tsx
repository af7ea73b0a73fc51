import type { ReactElement } from "react";
import { View } from "react-native";
import { useVoiceOverAnnouncement } from "@/hooks/useVoiceOverAnnouncement";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useVoiceOverAnnouncement(message);
  if (message === undefined) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={layout.row}>
      <Icon name="alert-circle" size={18} colour="danger" />
      <Text variant="label" colour="danger" style={layout.fill}>
        {message}
      </Text>
    </View>
  );
}
