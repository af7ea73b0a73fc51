/** As on bus stop signs. */
const ROAD_WORDS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    Avenue: "Ave",
    Boulevard: "Blvd",
    Crescent: "Cres",
    Drive: "Dr",
    Expressway: "Expwy",
    Highway: "Hwy",
    Jalan: "Jln",
    Lorong: "Lor",
    Road: "Rd",
    Street: "St",
    Terrace: "Ter",
    Upper: "Upp",
  }),
);

const LONGEST_NAME = 44;
const LONGEST_LINE = 15;
const LATIN_NAME = /^[\p{Lu}\d][\p{Script=Latin}\d\p{P} ]+$/u;

/** A name as the map prints it, or "" for one that is too long, is not a proper name or needs letters Inter lacks. */
export function printableName(name: string): string {
  const plain = name.replace(/\s*\(.*\)/, "").trim();
  return plain.length <= LONGEST_NAME && LATIN_NAME.test(plain) ? plain : "";
}

/** Mends names such as "ROCHOR" and "Holland road". */
export function titleCase(name: string): string {
  return name.toLowerCase().replace(/(?<=^|[ -])\p{Ll}/gu, (letter) => letter.toUpperCase());
}

export function shortRoadName(name: string): string {
  return printableName(name).replace(/\w+/g, (word) => ROAD_WORDS.get(word) ?? word);
}

/** A long name goes on two lines, as even as its words allow. */
export function wrapName(name: string): string[] {
  const offCentre = (position: number): number => Math.abs(position - (name.length - 1) / 2);
  const spaces = [...name.matchAll(/ /g)].map(({ index }) => index);
  const [split] = spaces.sort((one, other) => offCentre(one) - offCentre(other));
  return name.length <= LONGEST_LINE || split === undefined ? [name] : [name.slice(0, split), name.slice(split + 1)];
}
