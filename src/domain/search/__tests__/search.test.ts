import * as fc from "fast-check";
import { CITY_CENTRE } from "../../geo";
import { cleanQuery, MAX_QUERY_LENGTH } from "../query";
import { resultRows } from "../rows";
import { MAX_RESULTS, search } from "../search";
import { buildSearchIndex } from "../searchIndex";

/** From "name|road|code", each further from the city centre than the last. */
function networkOf(stops: string[], serviceNos: string[] = []) {
  const index = buildSearchIndex({
    stops: stops.map((line, place) => {
      const [name, road = "Quay Way", code = `${77700 + place}`] = line.split("|");
      return { name, road, code, serviceNos: [], lat: CITY_CENTRE.lat + place / 1000, lon: CITY_CENTRE.lon };
    }),
    services: serviceNos.map((serviceNo) => ({ serviceNo })),
  });
  const find = (typed: string, origin = CITY_CENTRE) => search(index, cleanQuery(typed), origin);
  return {
    find,
    stops: (typed: string, field = "name") => find(typed).stops.map((result) => marked(result.getHighlights()[field])),
    services: (typed: string) => find(typed).services.map(({ highlights }) => marked(highlights)),
  };
}

const marked = (segments) => segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join("");

const town = networkOf(
  [
    "Opp Blk 12|Ang Mo Kio Ave 3",
    "Opp Bedok Int",
    "Bedok Int|Bedok Nth Dr|84009",
    "Orchard Stn/Lucky Plaza|Orchard Rd|09048",
    "Bt Merah Town Ctr",
    "S'goon Gdn Circus",
    "Opp Blk 1",
    "Clementi Stn",
    "St. Joseph's Ch (Bt Timah)",
    "AMK Hub",
    "VivoCity",
    "Toa Payoh Int",
    "Blk 84009",
  ],
  ["2", "14", "14A", "14e", "97e", "114", "147", "SWA"],
);

describe("stops that hold the query", () => {
  test("rank by how well it fits their words, names before roads, whatever their distance", () => {
    const best = [
      "Park",
      "Park Mall",
      "Parkway",
      "Opp Park",
      "Opp Parkway",
      "A|Park Rd",
      "B|Parkway",
      "Spark",
      "C|Spark",
    ];
    const found = networkOf([...best].reverse()).find("park").stops;
    expect(found.map(({ stop }) => stop.name)).toEqual(best.map((line) => line.split("|")[0]));
  });

  test("put the nearer of equal matches first", () => {
    const { find } = networkOf(["Opp Blk 1|South Rd", "Opp Blk 1|North Rd"]);
    const roadsFrom = (lat: number) => find("opp blk 1", { ...CITY_CENTRE, lat }).stops.map(({ stop }) => stop.road);
    expect(roadsFrom(1.25)).toEqual(["South Rd", "North Rd"]);
    expect(roadsFrom(1.45)).toEqual(["North Rd", "South Rd"]);
  });

  test("put an exact code first", () => {
    expect(town.stops("84009")).toEqual(["Bedok Int", "Blk [84009]"]);
  });

  test("mark the match in each field, at a word's start where there is one", () => {
    expect(town.stops("orch")).toEqual(["[Orch]ard Stn/Lucky Plaza"]);
    expect(town.stops("orch", "road")).toEqual(["[Orch]ard Rd"]);
    expect(networkOf(["Changi Angsana"]).stops("ang")).toEqual(["Changi [Ang]sana"]);
  });

  test.each(["09048", "9048", "０９０４８", "B09048", "#09048", "bus stop 09048", "09048.", "Lucky Plaza (09048)"])(
    "%s names a code",
    (typed) => expect(town.stops(typed, "code")).toEqual(["[09048]"]),
  );

  test.each([" BEDOK   int ", "bedok\u00A0int", "\u202Abedok\u200B int\n", "Ｂｅｄｏｋ\u3000Ｉｎｔ", "bédok int"])(
    "%j is as good as clean text",
    (typed) => expect(town.stops(typed)).toEqual(["[Bedok Int]", "Opp [Bedok Int]"]),
  );
});

describe("stops that hold the words", () => {
  test.each([
    ["bedok interchange", ["[Bedok] [Int]", "Opp [Bedok] [Int]"]],
    ["bedok bus interch", ["Opp [Bedok] [Int]", "[Bedok] [Int]"]],
    ["orchard mrt station", ["[Orchard] [Stn]/Lucky Plaza"]],
    ["plaza, orchard.", ["[Orchard] Stn/Lucky [Plaza]"]],
    ["bukit merah", ["[Bt] [Merah] Town Ctr"]],
    ["serangoon", ["[S'goon] Gdn Circus"]],
    ["sgoo", ["[S'goo]n Gdn Circus"]],
    ["opposite block 1", ["[Opp] [Blk] [1]", "[Opp] [Blk] [1]2"]],
    ["Blk12", ["Opp [Blk] [12]"]],
    ["saint joseph’s church", ["[St]. [Joseph's] [Ch] (Bt Timah)"]],
    ["ang mo kio hub", ["[AMK] [Hub]"]],
  ])("%s", (typed, expected) => expect(town.stops(typed)).toEqual(expected));

  test("may hold them in the road", () => {
    expect(town.stops("amk avenue 3", "road")).toEqual(["[Ang Mo Kio] [Ave] [3]"]);
  });

  test("come below every literal match", () => {
    const { stops } = networkOf(["S'goon Stn", "Blk 1|Upp Serangoon Rd"]);
    expect(stops("serangoon")).toEqual(["Blk 1", "[S'goon] Stn"]);
  });

  test.each(["orchard mrt", "bedok interchange", "opposite block 1"])("stay listed at every key of %s", (query) => {
    for (let keys = 1; keys <= query.length; keys++) expect(town.find(query.slice(0, keys)).kind).toBe("matches");
  });
});

describe("services", () => {
  test("come exact first, then by prefix, then wherever the number is held", () => {
    expect(town.services("14")).toEqual(["[14]", "[14]A", "[14]e", "[14]7", "1[14]"]);
  });

  test.each(["97E", "bus 97e", "Service no. 97 e", "bus97e", "９７Ｅ"])("%s finds 97e", (typed) => {
    expect(town.services(typed)).toEqual(["[97e]"]);
  });

  test.each([
    [80, 80, 25, 25],
    [80, 3, 47, 3],
    [3, 80, 3, 47],
  ])("%i services and %i stops share the list as %i and %i", (services, stops, ...expected) => {
    const numbered = (length: number, prefix: string) => Array.from({ length }, (_, number) => `${prefix}1${number}`);
    const results = networkOf(numbered(stops, "Blk "), numbered(services, "")).find("1");
    expect([results.services.length, results.stops.length]).toEqual(expected);
  });

  test.each([
    ["4", ["Services", "Stops"]],
    ["s", ["Services", "Stops"]],
    ["a", ["Stops", "Services"]],
    ["orch", ["Stops"]],
  ])("%s is grouped as %j", (typed, titles) => {
    expect(resultRows(town.find(typed)).flatMap((row) => row.title ?? [])).toEqual(titles);
  });
});

describe("when nothing matches", () => {
  test.each([
    ["clemnti", "clementi"],
    ["klementi", "clementi"],
    ["lcementi", "clementi"],
    ["cleementi", "clementi"],
    ["clemn", "clementi"],
    ["bedok interchnage", "bedok interchange"],
    ["serangon", "serangoon"],
    ["toapayoh", "toa payoh"],
    ["angmokio", "ang mo kio"],
    ["vivo city", "vivocity"],
  ])("%s is taken for %s", (typed, query) => {
    expect(town.find(typed)).toMatchObject({ kind: "corrected", query });
    expect(town.stops(typed)).toEqual(town.stops(query));
  });

  test.each(["klemnti", "clemnti statoin", "84008", "148", "hospitel"])("%s is not guessed at", (typed) => {
    expect(town.find(typed).kind).toBe("none");
  });

  test.each(["%", "_", "b_dok", "bed%", ".*", "[a-z]", "\\", '"', "' OR 1=1 --", "__proto__", "constructor", "🚌"])(
    "%s is only text",
    (typed) => expect(town.find(typed)).toMatchObject({ kind: "none", stops: [], services: [] }),
  );
});

test("punctuation finds the names that hold it", () => {
  expect(town.stops("(")).toEqual(["St. Joseph's Ch [(]Bt Timah)"]);
});

test("refuses a query past the limit", () => {
  expect(town.find("a".repeat(MAX_QUERY_LENGTH)).kind).toBe("none");
  expect(town.find("a ".repeat(100_000)).kind).toBe("tooLong");
});

describe("for any names and query", () => {
  const text = fc.string({
    unit: fc.constantFrom(..."abE1 '/.(%", "Stn", "mrt ", "Blk", "opposite"),
    minLength: 1,
    maxLength: 8,
  });
  const names = fc.array(text, { maxLength: 70, size: "max" });
  const queries = fc.oneof(text, fc.string({ unit: "binary" })).filter((typed) => cleanQuery(typed) !== "");

  test("each result is listed once, keeps its text and shows what matched", () => {
    fc.assert(
      fc.property(names, queries, (stopNames, typed) => {
        const { kind, stops } = networkOf(stopNames).find(typed);
        expect(stops.length === 0).toBe(kind === "none");
        expect(new Set(stops.map(({ stop }) => stop)).size).toBe(Math.min(stops.length, MAX_RESULTS));
        for (const { stop, getHighlights } of stops) {
          const highlights = getHighlights();
          expect(highlights.name.map((segment) => segment.text).join("")).toBe(stop.name);
          expect(Object.values(highlights).map(marked).join()).toContain("[");
        }
      }),
      { seed: 1, numRuns: 400 },
    );
  });

  test("no name that holds the query is left out while there is room", () => {
    fc.assert(
      fc.property(names, queries, (stopNames, typed) => {
        const found = networkOf(stopNames)
          .find(typed)
          .stops.map(({ stop }) => stop.name);
        fc.pre(found.length < MAX_RESULTS);
        const holders = stopNames.filter((name) => name.toLowerCase().includes(cleanQuery(typed)));
        expect(found).toEqual(expect.arrayContaining(holders));
      }),
      { seed: 2, numRuns: 400 },
    );
  });
});
