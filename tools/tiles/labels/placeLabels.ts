import { project } from "@/domain/map/mercator";
import { atZoom, type ByZoom } from "../draw/sheet";
import { type Feature, ofClass } from "../layers/feature";
import type { Layers } from "../layers/layers";
import { anchorOf, type Label } from "./label";
import type { Lettering } from "./lettering";
import { printableName, titleCase } from "./names";
import { nameLabel } from "./pointLabel";

const COUNTRY: Lettering = { face: "semibold", size: 12, ink: "district" };
const SEA: Lettering = { face: "italic", size: 11.5, ink: "water" };

/** Bearings for the whole-island view, which no layer has. */
const REGIONS = [
  { name: "MALAYSIA", lat: 1.66, lon: 103.72, lettering: COUNTRY },
  { name: "INDONESIA", lat: 1.07, lon: 104.03, lettering: COUNTRY },
  { name: "Singapore Strait", lat: 1.235, lon: 103.97, lettering: SEA },
];
const REGIONS_TO_ZOOM = 12;

const TOWN_SIZES: ByZoom = [10, 10.5, 11.5, 12.5, 13.5, 14.5, 0, 0];
const TOWN_CLEARANCES: ByZoom = [6, 6, 8, 6, 3, 3, 0, 0];
const DISTRICT: Lettering = { face: "semibold", size: 9.5, ink: "district" };
const DISTRICT_CLEARANCE = 10;
const DISTRICT_ZOOMS: Record<string, number> = { suburb: 13, village: 13, island: 13, quarter: 15, neighbourhood: 15 };

/** A suburb counts as a town when this many stretches of road are named after it. */
const TOWN_ROADS = 40;
const CITY_PROMINENCE = 1000;

export function regionLabels(zoom: number): Label[] {
  if (zoom > REGIONS_TO_ZOOM) return [];
  return REGIONS.map((region) => nameLabel(region.name, project(region, zoom), region.lettering, 0));
}

/** The layer gives no populations, but Singapore names its roads after their town, so roads rank the towns. */
export function townLabels(layers: Layers, zoom: number): Label[] {
  const lettering: Lettering = { face: "semibold", size: atZoom(TOWN_SIZES, zoom), ink: "place" };
  if (lettering.size === 0) return [];
  const roadNames = layers("roads").all.flatMap(({ properties }) => properties.name || []);
  const prominenceOf = ({ properties }: Feature): number => {
    if (properties.class === "city") return CITY_PROMINENCE;
    const roads = roadNames.filter((name) => name.startsWith(properties.name)).length;
    return properties.class === "town" ? TOWN_ROADS + roads : roads;
  };

  return ofClass(namedPlaces(layers), ["city", "town", "suburb"])
    .map((place) => ({ place, prominence: prominenceOf(place) }))
    .filter(({ prominence }) => prominence >= TOWN_ROADS)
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
  // The whole map is Singapore, so a point of that name says nothing.
  return layers("places").all.filter(
    ({ properties }) => printableName(properties.name) && properties.name !== "Singapore",
  );
}
