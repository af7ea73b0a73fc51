import type { MapStyle } from "@/domain/map/mapStyle";
import { mix } from "./colour";

export type Ground =
  "land" | "water" | "park" | "wood" | "sand" | "campus" | "hospital" | "works" | "runway" | "building";
export type Paving = "expressway" | "expresswayEdge" | "main" | "street" | "edge" | "tunnel";
export type Ink = "place" | "district" | "road" | "water" | "park" | "landmark" | "hospital";
export type RailLine = "red" | "green" | "purple" | "yellow" | "blue" | "brown" | "grey";

/** Every colour is opaque, as #RRGGBB. */
export interface Palette {
  ground: Record<Ground, string>;
  paving: Record<Paving, string>;
  ink: Record<Ink, string>;
  rail: Record<RailLine, string>;
  /** Surrounds lettering, and letters the station codes. */
  halo: string;
  /** Whether roads are outlined. */
  hasEdges: boolean;
}

const RAIL_ON_DARK: Palette["rail"] = {
  red: "#F0776A",
  green: "#4FC284",
  purple: "#C784DD",
  yellow: "#EDB04F",
  blue: "#6BA5F5",
  brown: "#C99668",
  grey: "#9AA79C",
};

const RAIL_GREY = "#646A73";

export const PALETTES: Record<MapStyle, Palette> = {
  default: {
    ground: {
      land: "#F3F1EC",
      water: "#AED7F2",
      park: "#D5EAC8",
      wood: "#C2E0B6",
      sand: "#F4ECD3",
      campus: "#F4ECD3",
      hospital: "#F7E4E1",
      works: "#EAE9E9",
      runway: "#D5D7DE",
      building: "#E1DDD5",
    },
    paving: {
      expressway: "#FBE3A6",
      expresswayEdge: "#E8C77E",
      main: "#FFFFFF",
      street: "#FFFFFF",
      edge: "#E1DDD5",
      tunnel: "#F4ECD3",
    },
    ink: {
      place: "#363C46",
      district: "#676D77",
      road: "#676D77",
      water: "#36699A",
      park: "#3C7340",
      landmark: "#7D674E",
      hospital: "#AD4F4A",
    },
    rail: {
      red: "#D42E12",
      green: "#00873E",
      purple: "#9900AA",
      yellow: "#DB8200",
      blue: "#005EC4",
      brown: "#9D5B25",
      grey: "#687A6B",
    },
    halo: "#FFFFFF",
    hasEdges: true,
  },
  night: {
    ground: {
      land: "#1A1F27",
      water: "#0C1A2B",
      park: "#192B25",
      wood: "#192B25",
      sand: "#1A1F27",
      campus: "#1A1F27",
      hospital: "#1A1F27",
      works: "#1A1F27",
      runway: "#313946",
      building: "#242A34",
    },
    paving: {
      expressway: "#58606E",
      expresswayEdge: "#1A1F27",
      main: "#3F4857",
      street: "#313946",
      edge: "#1A1F27",
      tunnel: "#242A34",
    },
    ink: {
      place: "#D5DAE2",
      district: "#9EA7B4",
      road: "#9EA7B4",
      water: "#6E9CCB",
      park: "#76AE8B",
      landmark: "#9EA7B4",
      hospital: "#D8908A",
    },
    rail: RAIL_ON_DARK,
    halo: "#1A1F27",
    hasEdges: false,
  },
  grey: {
    ground: {
      land: "#EDEEF0",
      water: "#C8CCD2",
      park: "#E2E4E6",
      wood: "#E2E4E6",
      sand: "#EDEEF0",
      campus: "#EDEEF0",
      hospital: "#EDEEF0",
      works: "#EDEEF0",
      runway: "#D9DBDF",
      building: "#D9DBDF",
    },
    paving: {
      expressway: "#FFFFFF",
      expresswayEdge: "#EDEEF0",
      main: "#FFFFFF",
      street: "#FFFFFF",
      edge: "#EDEEF0",
      tunnel: "#E2E4E6",
    },
    ink: {
      place: "#3B4048",
      district: RAIL_GREY,
      road: RAIL_GREY,
      water: RAIL_GREY,
      park: RAIL_GREY,
      landmark: RAIL_GREY,
      hospital: RAIL_GREY,
    },
    rail: {
      red: RAIL_GREY,
      green: RAIL_GREY,
      purple: RAIL_GREY,
      yellow: RAIL_GREY,
      blue: RAIL_GREY,
      brown: RAIL_GREY,
      grey: RAIL_GREY,
    },
    halo: "#FFFFFF",
    hasEdges: false,
  },
  satellite: {
    ground: {
      land: "#39452F",
      water: "#0F3550",
      park: "#3B5733",
      wood: "#223F24",
      sand: "#7A745C",
      campus: "#5A5B50",
      hospital: "#5A5B50",
      works: "#6A6A62",
      runway: "#55585A",
      building: "#A8A59D",
    },
    paving: {
      expressway: "#CDB67C",
      expresswayEdge: "#39452F",
      main: "#A9A89F",
      street: "#8C8D86",
      edge: "#39452F",
      tunnel: "#6C6A5B",
    },
    ink: {
      place: "#FFFFFF",
      district: "#FFFFFF",
      road: "#FFFFFF",
      water: "#B5DBFA",
      park: "#CBEFC4",
      landmark: "#FFFFFF",
      hospital: "#FFD2CC",
    },
    rail: RAIL_ON_DARK,
    halo: "#22272A",
    hasEdges: false,
  },
};

/** The rail layer names each line's colour in two ways: one for its stations and one for its track. */
const RAIL_LINES: Record<string, RailLine> = {
  red: "red",
  orangered: "red",
  green: "green",
  mediumseagreen: "green",
  purple: "purple",
  darkmagenta: "purple",
  yellow: "yellow",
  orange: "yellow",
  blue: "blue",
  darkslateblue: "blue",
  brown: "brown",
  saddlebrown: "brown",
};

export function railColour(palette: Palette, colourName: string): string {
  return palette.rail[RAIL_LINES[colourName] ?? "grey"];
}

/** Track is paler than its stations, so that it never competes with a bus route. */
export function trackColour(palette: Palette, lineColour: string): string {
  return mix(palette.ground.land, lineColour, 0.42);
}
