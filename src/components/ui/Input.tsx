import type { ReactElement, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { TOUCH_TARGET, TYPE } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";
import { LARGEST_TEXT_SCALE } from "./Text";

/** A bare, themed text input that fills a row. The row draws the field. */
export function Input(props: Omit<TextInputProps, "style"> & { ref?: Ref<TextInput> }): ReactElement {
  const { colours, scheme } = useTheme();
  return (
    <TextInput
      keyboardAppearance={scheme}
      placeholderTextColor={colours.muted}
      selectionColor={colours.accent}
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[styles.input, { color: colours.text }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPE.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
