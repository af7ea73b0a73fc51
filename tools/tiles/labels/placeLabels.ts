import { CITY_CENTRE } from "@/domain/geo";
import { project } from "@/domain/map/mercator";
import { atZoom, type ByZoom } from "../draw/sheet";
import { type Feature, ofClass } from "../layers/feature";
import type { Layers } from "../layers/layers";
import { anchorOf, type Label } from "./label";
import type { Lettering } from "./lettering";
import { printableName, titleCase } from "./names";
import { nameLabel } from "./pointLabel";

const COUNTRY: Lettering = { face: "semibold", size: 12, ink: "district" };
const CITY: Lettering = { face: "bold", size: 14, ink: "place" };
const SEA: Lettering = { face: "italic", size: 11.5, ink: "water" };

/** Bearings for the whole-island view, which no layer has. */
const REGIONS = [
  { name: "Singapore", ...CITY_CENTRE, lettering: CITY },
  { name: "MALAYSIA", lat: 1.66, lon: 103.72, lettering: COUNTRY },
  { name: "INDONESIA", lat: 1.07, lon: 104.03, lettering: COUNTRY },
  { name: "Singapore Strait", lat: 1.235, lon: 103.97, lettering: SEA },
];
const REGIONS_TO_ZOOM = 12;

const TOWN_SIZES: ByZoom = [10, 10.5, 11.5, 12.5, 13.5, 14.5, 0, 0];
const TOWN_CLEARANCES: ByZoom = [4, 3, 7, 6, 3, 3, 0, 0];
const DISTRICT: Lettering = { face: "semibold", size: 9.5, ink: "district" };
const DISTRICT_CLEARANCE = 10;
const DISTRICT_ZOOMS: Record<string, number> = { suburb: 13, village: 13, island: 13, quarter: 15, neighbourhood: 15 };

/** Prominence counts the stretches of road named after a place. Numbered ones mark a housing town, and count extra. */
const NUMBERED_ROAD_WEIGHT = 4;
const CLASS_PROMINENCE: Record<string, number> = { city: 600, town: 50 };
const LEAST_PROMINENCE: ByZoom = [200, 120, 60, 40, 40, 40, 0, 0];

export function regionLabels(zoom: number): Label[] {
  if (zoom > REGIONS_TO_ZOOM) return [];
  return REGIONS.map((region) => nameLabel(region.name, project(region, zoom), region.lettering, 0));
}

/** The layer gives no populations, but Singapore names its roads after their town, so roads rank the towns. */
export function townLabels(layers: Layers, zoom: number): Label[] {
  const lettering: Lettering = { face: "semibold", size: atZoom(TOWN_SIZES, zoom), ink: "place" };
  if (lettering.size === 0) return [];
  const roadNames = layers("roads").all.flatMap(({ properties }) => properties.name || []);
  const prominenceOf = ({ properties }: Feature): number =>
    roadNames
      .filter((name) => name.includes(properties.name))
      .reduce(
        (sum, name) => sum + (/\d/.test(name) ? NUMBERED_ROAD_WEIGHT : 1),
        CLASS_PROMINENCE[properties.class] ?? 0,
      );

  return ofClass(namedPlaces(layers), ["city", "town", "suburb"])
    .map((place) => ({ place, prominence: prominenceOf(place) }))
    .filter(({ prominence }) => prominence >= atZoom(LEAST_PROMINENCE, zoom))
    .sort((one, other) => other.prominence - one.prominence)
    .map(({ place }) =>
      nameLabel(titleCase(place.properties.name), anchorOf(place, zoom), lettering, atZoom(TOWN_CLEARANCES, zoom)),
    );
}

export function districtLabels(layers: Layers, zoom: number): Label[] {
  return namedPlaces(layers)
    .filter(({ properties }) => zoom >= (DISTRICT_ZOOMS[properties.class] ?? Infinity))
    .map((place) => ({
      ...nameLabel(place.properties.name.toUpperCase(), anchorOf(place, zoom), DISTRICT, DISTRICT_CLEARANCE),
      subject: titleCase(place.properties.name),
    }));
}

function namedPlaces(layers: Layers): Feature[] {
  // Singapore itself is among the regions.
  return layers("places").all.filter(
    ({ properties }) => printableName(properties.name) && properties.name !== "Singapore",
  );
}
