export const MAP_STYLES = ["default", "night", "grey", "satellite"] as const;
export type MapStyle = (typeof MAP_STYLES)[number];

export const MAP_STYLE_NAMES: Record<MapStyle, string> = {
  default: "Default",
  night: "Night",
  grey: "Grey",
  satellite: "Satellite",
};
