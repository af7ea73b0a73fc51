import type { MapStyle } from "../map/mapStyle";
import { type Accent, DEFAULT_SETTINGS, type Settings } from "../settings";

export type Scheme = "light" | "dark";

export interface Appearance {
  scheme: Scheme;
  accent: Accent;
}

/** Without Pro the rider's choices are passed over, not erased, so they return with it. */
export function appearanceFor(
  { theme, accent }: Pick<Settings, "theme" | "accent">,
  isPro: boolean,
  systemScheme: Scheme,
): Appearance {
  if (!isPro) return { scheme: "light", accent: DEFAULT_SETTINGS.accent };
  return { scheme: theme === "system" ? systemScheme : theme, accent };
}

export function mapStyleFor(chosen: MapStyle | null, scheme: Scheme): MapStyle {
  return chosen ?? (scheme === "dark" ? "night" : "default");
}
