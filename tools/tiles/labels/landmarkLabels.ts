import type { Ink } from "../draw/palettes";
import { centreOf, ringArea, ringContains } from "../geometry";
import { type Feature, ofClass } from "../layers/feature";
import type { LayerName, Layers } from "../layers/layers";
import { anchorOf, type Label } from "./label";
import type { Lettering } from "./lettering";
import { printableName } from "./names";
import { namedSymbolLabels, nameLabel } from "./pointLabel";
import { icon, type IconName } from "./symbols";

interface Landmark {
  layer: LayerName;
  class: string;
  /** The layer files clinics with hospitals and barbecue pits with parks, so the name must bear the class out. */
  name?: RegExp;
  fromZoom: number;
  /** It shows once an area of this layer that it stands in covers this many square points. */
  grounds?: [LayerName, number];
  icon: IconName | null;
  ink: Ink;
}

/** What riders steer by. These go on the map before minor roads' names. */
export const MAJOR_LANDMARKS: readonly Landmark[] = [
  { layer: "places", class: "airport", name: /Airport/, fromZoom: 11, icon: "airplane", ink: "water" },
  { layer: "places", class: "water", fromZoom: 12, grounds: ["water", 1200], icon: null, ink: "water" },
  {
    layer: "nature-reserves",
    class: "nature_reserve",
    fromZoom: 12,
    grounds: ["nature-reserves", 3000],
    icon: "leaf",
    ink: "park",
  },
  {
    layer: "pois",
    class: "park",
    name: /Park|Garden|Green|Hill/,
    fromZoom: 13,
    grounds: ["landcover", 1200],
    icon: "leaf",
    ink: "park",
  },
  {
    layer: "pois",
    class: "hospital",
    name: /Hospital/,
    fromZoom: 14,
    grounds: ["landuse", 300],
    icon: "medkit",
    ink: "hospital",
  },
  {
    layer: "pois",
    class: "college",
    name: /University( of|$)|Polytechnic$|^ITE/,
    fromZoom: 14,
    grounds: ["landuse", 1000],
    icon: "school",
    ink: "landmark",
  },
];

export const MINOR_LANDMARKS: readonly Landmark[] = [
  { layer: "pois", class: "mall", fromZoom: 15, grounds: ["buildings", 350], icon: "bag-handle", ink: "landmark" },
  { layer: "pois", class: "stadium", name: /Stadium/, fromZoom: 15, icon: "football", ink: "park" },
  {
    layer: "pois",
    class: "attraction",
    name: /Museum|Gallery|Zoo$|Safari$|Studios|Flyer|Merlion|Aquarium|Dome$|Sands/,
    fromZoom: 15,
    icon: "camera",
    ink: "landmark",
  },
  { layer: "pois", class: "hospital", name: /Hospital|Polyclinic/, fromZoom: 16, icon: "medkit", ink: "hospital" },
  { layer: "pois", class: "mall", fromZoom: 16, icon: "bag-handle", ink: "landmark" },
  { layer: "pois", class: "school", name: /School$|Institution$/, fromZoom: 16, icon: "school", ink: "landmark" },
  {
    layer: "pois",
    class: "college",
    name: /(College|University|Polytechnic)$/,
    fromZoom: 16,
    icon: "school",
    ink: "landmark",
  },
  {
    layer: "pois",
    class: "library",
    name: /(Public|Regional|National) Library/,
    fromZoom: 16,
    icon: "book",
    ink: "landmark",
  },
  { layer: "pois", class: "town_hall", name: /Community C/, fromZoom: 16, icon: "people", ink: "landmark" },
  {
    layer: "pois",
    class: "sports_centre",
    name: /(Sports?|Swimming) (Complex|Centre|Hall)|Hub$/,
    fromZoom: 16,
    icon: "football",
    ink: "park",
  },
  {
    layer: "pois",
    class: "place_of_worship",
    name: /Mosque|Masjid|Temple|Church|Cathedral|Gurdwara|Synagogue/,
    fromZoom: 16,
    grounds: ["buildings", 200],
    icon: "flower",
    ink: "landmark",
  },
];

const NAME_SIZE = 9.5;
const WATER_NAME_SIZE = 10.5;
const WATER_CLEARANCE = 4;

export function landmarkLabels(landmarks: readonly Landmark[], layers: Layers, zoom: number): Label[] {
  return landmarks
    .filter(({ fromZoom }) => zoom >= fromZoom)
    .flatMap((landmark) =>
      ofClass(layers(landmark.layer).all, [landmark.class]).flatMap((place) =>
        labelsFor(place, landmark, layers, zoom),
      ),
    );
}

function labelsFor(place: Feature, landmark: Landmark, layers: Layers, zoom: number): Label[] {
  const { grounds, ink } = landmark;
  const name = printableName(place.properties.name);
  if (!name || landmark.name?.test(name) === false) return [];
  if (grounds && areaAround(place, layers(grounds[0]).within(place.box)) * 4 ** zoom < grounds[1]) return [];

  const anchor = anchorOf(place, zoom);
  if (!landmark.icon) return [nameLabel(name, anchor, { face: "italic", size: WATER_NAME_SIZE, ink }, WATER_CLEARANCE)];
  const lettering: Lettering = { face: "medium", size: NAME_SIZE, ink };
  return namedSymbolLabels(name, anchor, icon(landmark.icon, ink), lettering);
}

/** The size of the largest of the areas that the place stands in. */
function areaAround(place: Feature, areas: readonly Feature[]): number {
  const outlines = areas.flatMap(({ paths }) => paths.slice(0, 1));
  return Math.max(0, ...outlines.filter((outline) => ringContains(outline, centreOf(place.box))).map(ringArea));
}
