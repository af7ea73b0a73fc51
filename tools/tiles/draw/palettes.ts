import type { MapStyle } from "@/domain/map/mapStyle";
import { mix } from "./colour";

export type Ground =
  "land" | "water" | "park" | "wood" | "sand" | "campus" | "hospital" | "works" | "runway" | "building";
export type Paving = "expressway" | "main" | "street" | "tunnel";
export type Ink = "place" | "district" | "road" | "water" | "park" | "landmark" | "hospital" | "shield";
export type RailLine = "red" | "green" | "purple" | "yellow" | "blue" | "brown" | "grey";

/** Every colour is opaque, as #RRGGBB. */
export interface Palette {
  ground: Record<Ground, string>;
  paving: Record<Paving, string>;
  ink: Record<Ink, string>;
  rail: Record<RailLine, string>;
  /** Surrounds lettering, and letters the station codes. */
  halo: string;
  /** The outlines of those roads that have one. */
  edges: Partial<Record<Paving, string>>;
  /** Under 1, roads are drawn narrower and hide less of the ground. */
  roadScale: number;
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

const SLATE = "#5F656E";

export const PALETTES: Record<MapStyle, Palette> = {
  default: {
    ground: {
      land: "#F0EEE7",
      water: "#AED7F2",
      park: "#D5EAC8",
      wood: "#C2E0B6",
      sand: "#F3EBD5",
      campus: "#F3EBD5",
      hospital: "#F7E4E1",
      works: "#E7E5DF",
      runway: "#D5D7DE",
      building: "#DEDAD2",
    },
    paving: { expressway: "#FBE3A6", main: "#FFFFFF", street: "#FFFFFF", tunnel: "#F3EBD5" },
    ink: {
      place: "#404651",
      district: "#676D77",
      road: "#676D77",
      water: "#36699A",
      park: "#3C7340",
      landmark: "#7D674E",
      hospital: "#AD4F4A",
      shield: "#A98538",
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
    edges: { expressway: "#E8C77E", main: "#DEDAD2", street: "#DEDAD2" },
    roadScale: 1,
  },
  night: {
    ground: {
      land: "#212731",
      water: "#0B1829",
      park: "#1E332B",
      wood: "#1E332B",
      sand: "#212731",
      campus: "#212731",
      hospital: "#212731",
      works: "#212731",
      runway: "#38414E",
      building: "#2B323D",
    },
    paving: { expressway: "#5F6773", main: "#46505F", street: "#38414E", tunnel: "#2B323D" },
    ink: {
      place: "#D5DAE2",
      district: "#A5AEBA",
      road: "#A5AEBA",
      water: "#6E9CCB",
      park: "#7DB592",
      landmark: "#A5AEBA",
      hospital: "#D8908A",
      shield: "#8A93A0",
    },
    rail: RAIL_ON_DARK,
    halo: "#212731",
    edges: {},
    roadScale: 1,
  },
  grey: {
    ground: {
      land: "#EAEBED",
      water: "#BEC3CA",
      park: "#D6D9DA",
      wood: "#D6D9DA",
      sand: "#EAEBED",
      campus: "#EAEBED",
      hospital: "#EAEBED",
      works: "#EAEBED",
      runway: "#D6D9DA",
      building: "#DBDDE0",
    },
    paving: { expressway: "#FFFFFF", main: "#FFFFFF", street: "#FFFFFF", tunnel: "#F5F5F6" },
    ink: {
      place: "#3B4048",
      district: SLATE,
      road: SLATE,
      water: SLATE,
      park: SLATE,
      landmark: SLATE,
      hospital: SLATE,
      shield: "#7C8085",
    },
    rail: { red: SLATE, green: SLATE, purple: SLATE, yellow: SLATE, blue: SLATE, brown: SLATE, grey: SLATE },
    halo: "#FFFFFF",
    edges: { expressway: "#BEC3CA" },
    roadScale: 1,
  },
  satellite: {
    ground: {
      land: "#434D3A",
      water: "#10354E",
      park: "#3B5733",
      wood: "#223F24",
      sand: "#7A745C",
      campus: "#5A5B50",
      hospital: "#5A5B50",
      works: "#6A6A62",
      runway: "#55585A",
      building: "#B4B0A8",
    },
    paving: { expressway: "#CDB67C", main: "#A3A39A", street: "#8C8D86", tunnel: "#6C6A5B" },
    ink: {
      place: "#FFFFFF",
      district: "#E4E6E4",
      road: "#E4E6E4",
      water: "#B5DBFA",
      park: "#CBEFC4",
      landmark: "#E4E6E4",
      hospital: "#FFD2CC",
      shield: "#CDB67C",
    },
    rail: RAIL_ON_DARK,
    halo: "#262C2B",
    edges: {},
    roadScale: 0.65,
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
