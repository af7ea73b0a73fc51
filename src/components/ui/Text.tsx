import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";
import { FONTS, TYPE } from "@/theme/metrics";
import type { ColourName } from "@/theme/palette";
import { themedStyles } from "@/theme/theme";

/** Layouts are made to hold text of twice its size. */
export const LARGEST_TEXT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  weight?: keyof typeof FONTS;
  colour?: ColourName;
  /** Gives digits one width, so that a changing number moves nothing. */
  tabular?: boolean;
  centred?: boolean;
}

export function Text({
  variant = "body",
  weight,
  colour = "text",
  tabular,
  centred,
  style,
  ...rest
}: TextProps): ReactElement {
  const colourStyles = useColourStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[
        styles[variant],
        weight && styles[weight],
        tabular && styles.tabular,
        centred && styles.centred,
        colourStyles[colour],
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  regular: { fontFamily: FONTS.regular },
  medium: { fontFamily: FONTS.medium },
  semibold: { fontFamily: FONTS.semibold },
  bold: { fontFamily: FONTS.bold },
  tabular: { fontVariant: ["tabular-nums"] },
  centred: { textAlign: "center" },
});

const useColourStyles = themedStyles(({ colours }) =>
  Object.fromEntries(Object.entries(colours).map(([name, color]) => [name, { color }])),
);
