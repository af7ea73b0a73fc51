import { leastBy } from "../lists";
import { distance, pointAt, type Point } from "../plane/point";

/** What a town is mostly made of: public housing, offices and shops, private houses, or factories. */
export type TownKind = "estate" | "city" | "houses" | "industry";

export interface Town extends Point {
  name: string;
  kind: TownKind;
  /** The first two digits of its stops' codes. */
  district: number;
  /** Who runs its interchange, if it has one. */
  operator: string | undefined;
}

const ROWS: [name: string, at: string, kind: TownKind, district: number, operator?: string][] = [
  ["Bugis", "301,856", "city", 1],
  ["Marina South", "275,860", "city", 2],
  ["Raffles Place", "282,850", "city", 3],
  ["Bras Basah", "294,851", "city", 4],
  ["Chinatown", "281,841", "city", 5],
  ["Little India", "310,853", "city", 7],
  ["Orchard", "303,834", "city", 9],
  ["Bukit Merah", "283,818", "estate", 10, "SBST"],
  ["Queenstown", "297,803", "estate", 11],
  ["Holland", "314,797", "houses", 12],
  ["Tanglin", "305,820", "houses", 13],
  ["HarbourFront", "267,819", "estate", 14, "SBST"],
  ["Pasir Panjang", "280,787", "houses", 15],
  ["West Coast", "301,765", "houses", 16],
  ["Clementi", "315,765", "estate", 17, "TTS"],
  ["Buona Vista", "307,789", "estate", 18, "SBST"],
  ["Penjuru", "310,730", "industry", 20],
  ["Taman Jurong", "335,720", "estate", 21],
  ["Boon Lay", "340,705", "estate", 22, "SMRT"],
  ["Joo Koon", "326,679", "industry", 23, "SMRT"],
  ["Tuas", "322,646", "industry", 24, "SMRT"],
  ["Tuas South", "285,629", "industry", 25],
  ["Pioneer", "312,697", "industry", 26],
  ["Nanyang", "347,691", "estate", 27],
  ["Jurong East", "334,742", "estate", 28, "TTS"],
  ["Sakra", "264,695", "industry", 30],
  ["Tengah", "361,727", "estate", 40, "TTS"],
  ["Bukit Timah", "329,800", "houses", 41],
  ["Beauty World", "338,774", "houses", 42],
  ["Bukit Batok", "350,751", "estate", 43, "TTS"],
  ["Choa Chu Kang", "385,744", "estate", 44, "SMRT"],
  ["Bukit Panjang", "379,765", "estate", 45, "SMRT"],
  ["Woodlands", "437,787", "estate", 46, "SMRT"],
  ["Senoko", "458,802", "industry", 47],
  ["Johor Bahru", "474,762", "houses", 48],
  ["Kranji", "420,754", "industry", 49],
  ["Novena", "319,841", "houses", 50],
  ["Toa Payoh", "334,849", "estate", 52, "SBST"],
  ["Bishan", "351,848", "estate", 53, "SBST"],
  ["Ang Mo Kio", "370,848", "estate", 54, "SBST"],
  ["Lentor", "387,833", "houses", 56],
  ["Sembawang", "449,820", "estate", 58, "TTS"],
  ["Yishun", "428,836", "estate", 59, "TTS"],
  ["Kallang", "318,866", "estate", 60],
  ["Kovan", "358,885", "houses", 63],
  ["Hougang", "371,892", "estate", 64, "SBST"],
  ["Punggol", "404,904", "estate", 65, "GAS"],
  ["Serangoon", "351,871", "estate", 66, "SBST"],
  ["Sengkang", "391,894", "estate", 67, "SBST"],
  ["Seletar", "393,868", "houses", 68],
  ["Ubi", "333,892", "industry", 70],
  ["Tampines", "354,944", "estate", 75, "SBST"],
  ["Pasir Ris", "373,949", "estate", 77, "GAS"],
  ["Geylang", "313,884", "houses", 80],
  ["Eunos", "321,904", "estate", 82, "SBST"],
  ["Bedok", "325,930", "estate", 84, "SBST"],
  ["Marine Parade", "305,905", "houses", 92],
  ["Siglap", "314,930", "houses", 93],
  ["Simei", "338,955", "estate", 96],
  ["Loyang", "368,971", "industry", 97],
  ["Changi Village", "387,985", "houses", 98, "GAS"],
];

export const TOWNS: Town[] = ROWS.map(([name, at, kind, district, operator]) => ({
  ...pointAt(at),
  name,
  kind,
  district,
  operator,
}));

export function townAt(point: Point): Town {
  return leastBy(TOWNS, (town) => distance(town, point));
}
