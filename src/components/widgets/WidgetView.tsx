import type { ReactElement } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { SvgXml } from "react-native-svg";
import type { Tap, WidgetPart } from "@/domain/widgets/picture/parts";
import { FONTS, RADIUS } from "@/theme/metrics";
import { themedStyles } from "@/theme/theme";

interface WidgetViewProps {
  part: WidgetPart;
  /** With none, the widget is only a picture. */
  onTap?: (link: Tap["link"]) => void;
}

/** Draws a widget as Android does: a picture that touches pass through, and a labelled area for each tap. */
export function WidgetView({ part, onTap }: WidgetViewProps): ReactElement {
  const styles = useStyles();
  if (part.type === "text") {
    const font = { fontSize: part.size, fontFamily: FONTS[part.weight], color: part.colour };
    return (
      // Android applies pointerEvents only to a View, so a bare Text would intercept the tap.
      <View aria-hidden style={styles.nonInteractive}>
        <Text numberOfLines={1} allowFontScaling={false} style={font}>
          {part.text}
        </Text>
      </View>
    );
  }
  if (part.type === "glyph") {
    return (
      <View aria-hidden style={styles.nonInteractive}>
        <SvgXml xml={part.svg} width={part.width} height={part.height} />
      </View>
    );
  }

  const { style, tap, children } = part;
  const corners = { borderRadius: style.borderRadius ?? RADIUS.chip };
  return (
    <View style={[styles.box, style]}>
      {tap && onTap && (
        <Pressable
          role="button"
          aria-label={tap.spokenLabel}
          onPress={() => onTap(tap.link)}
          style={({ pressed }) => [StyleSheet.absoluteFill, corners, pressed && styles.pressed]}
        />
      )}
      {children.map((child, index) => (
        <WidgetView key={index} part={child} onTap={onTap} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  box: { pointerEvents: "box-none" },
  nonInteractive: { maxWidth: "100%", pointerEvents: "none" },
  pressed: { backgroundColor: colours.field },
}));
