import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { MARGIN, RADIUS } from "@/theme/metrics";
import { themedStyles } from "@/theme/theme";
import { Button, type ButtonProps } from "./Button";
import { useSurfaces } from "./surfaces";
import { Text } from "./Text";

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirm: ButtonProps;
  cancel: ButtonProps;
}

/** Covers its parent, so render it last. */
export function ConfirmDialog({ title, message, confirm, cancel }: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  const surfaces = useSurfaces();
  return (
    <ScrollView
      role="alertdialog"
      aria-modal
      aria-label={title}
      style={styles.scrim}
      contentContainerStyle={styles.centre}
    >
      <View style={[surfaces.floating, styles.dialog]}>
        <Text role="heading" variant="heading" centred>
          {title}
        </Text>
        <Text colour="muted" centred style={styles.message}>
          {message}
        </Text>
        <Button tone="primary" {...confirm} />
        <Button shape="link" {...cancel} />
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colours.scrim },
  centre: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: MARGIN },
  dialog: { width: "100%", maxWidth: 320, gap: 8, padding: 20, paddingBottom: 12, borderRadius: RADIUS.sheet },
  message: { marginBottom: 10 },
}));
