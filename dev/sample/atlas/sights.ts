import { pointAt, type Point } from "../plane/point";

/** The classes of the map's `pois` layer, with their ranks there. Lower ranks are labelled first. */
export const SIGHT_RANKS = {
  hospital: 1,
  attraction: 4,
  college: 6,
  school: 7,
  stadium: 8,
  town_hall: 10,
  park: 13,
  library: 14,
  mall: 25,
  place_of_worship: 25,
  sports_centre: 25,
};

export type SightClass = keyof typeof SIGHT_RANKS;

export interface Sight extends Point {
  name: string;
  class: SightClass;
}

const ROWS: [name: string, at: string, sightClass: SightClass][] = [
  ["Merlion", "287,854", "attraction"],
  ["Singapore Flyer", "290.5,863", "attraction"],
  ["National Gallery", "290,851.5", "attraction"],
  ["National Museum", "296.5,848", "attraction"],
  ["Singapore Zoo", "406,792", "attraction"],
  ["Science Centre", "333,736", "attraction"],
  ["National Library", "297.5,854.5", "library"],
  ["National Stadium", "303.5,874", "stadium"],
  ["Singapore General Hospital", "279.5,835", "hospital"],
  ["Tan Tock Seng Hospital", "321,846", "hospital"],
  ["Changi General Hospital", "341,950", "hospital"],
  ["National University of Singapore", "297,776", "college"],
  ["Nanyang Technological University", "347,683", "college"],
  ["Singapore Polytechnic", "309,779", "college"],
  ["Sultan Mosque", "302,859", "place_of_worship"],
  ["St Andrew's Cathedral", "292,852", "place_of_worship"],
  ["Sri Mariamman Temple", "282.5,845", "place_of_worship"],
];

export const FAMOUS_SIGHTS: Sight[] = ROWS.map(([name, at, sightClass]) => ({
  ...pointAt(at),
  name,
  class: sightClass,
}));
