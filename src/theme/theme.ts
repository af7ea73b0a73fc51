import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import type { Appearance } from "@/domain/pro/appearance";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { type Palette, paletteFor } from "./palette";

const SHADOWS = {
  light: { card: "0 1px 3px #12151A14", floating: "0 2px 10px #12151A2E" },
  dark: { card: "0 1px 3px #00000040", floating: "0 2px 10px #00000080" },
};

export interface Theme extends Appearance {
  colours: Palette;
  shadows: { card: string; floating: string };
}

const themes = new Map<string, Theme>();

/** The same object for the same appearance, so that styles are made once for each. */
export function themeFor(appearance: Appearance): Theme {
  const key = `${appearance.scheme}/${appearance.accent}`;
  const theme = themes.get(key) ?? {
    ...appearance,
    colours: paletteFor(appearance),
    shadows: SHADOWS[appearance.scheme],
  };
  themes.set(key, theme);
  return theme;
}

export const ThemeContext = createContext(themeFor({ scheme: "light", accent: DEFAULT_SETTINGS.accent }));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** `StyleSheet.create` for styles that depend on the theme. Gives a hook. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
