import type { MapStyle } from "./map/mapStyle";

export const TIME_FORMATS = ["relative", "clock"] as const;
export type TimeFormat = (typeof TIME_FORMATS)[number];

export const THEME_CHOICES = ["system", "light", "dark"] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export const ACCENTS = ["blue", "indigo", "orchid", "rose", "red", "amber", "green", "teal"] as const;
export type Accent = (typeof ACCENTS)[number];

export const ACCENT_NAMES: Record<Accent, string> = {
  blue: "Blue",
  indigo: "Indigo",
  orchid: "Orchid",
  rose: "Rose",
  red: "Red",
  amber: "Amber",
  green: "Green",
  teal: "Teal",
};

/** How a timing is shown, wherever it is shown. */
export interface TimingDisplay {
  showBusType: boolean;
  showCrowd: boolean;
  timeFormat: TimeFormat;
}

export interface Settings extends TimingDisplay {
  /** Null until the rider picks one, and the map follows the theme. */
  mapStyle: MapStyle | null;
  showIncidents: boolean;
  /** The Stop sheet's order, which is otherwise by number. */
  sortBySoonest: boolean;
  theme: ThemeChoice;
  accent: Accent;
  widgetStopCode: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  showBusType: true,
  showCrowd: true,
  timeFormat: "relative",
  mapStyle: null,
  showIncidents: true,
  sortBySoonest: false,
  theme: "system",
  accent: "blue",
  widgetStopCode: null,
};
