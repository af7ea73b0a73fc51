import { readFileSync } from "node:fs";
import { widgetPaint } from "@/theme/widgetPaint";
import { aBrief, aShownFavourite, BOTH_WAYS, WAY_BACK } from "../../../../test/support/widgets";
import { linkUrl } from "../../links";
import { decodeRecord, encodeRecord } from "../../storage/recordFormat";
import kinds from "../kinds.json";
import * as messages from "../messages";
import { SHARED_FILE_FORMAT, sharedFile } from "../sharedFile";

const fileFor = (brief = {}) =>
  sharedFile(aBrief(brief), { baseUrl: "https://lta.test", accountKey: " key\n" }, widgetPaint);

describe("the file shared with the iOS extension", () => {
  it("holds the key, the end of Pro, and each favourite's stop and services", () => {
    const file = fileFor({ favourites: [aShownFavourite({ serviceNos: ["65", "14"] })], stop: null });
    expect(file).toMatchObject({ accountKey: "key", proUntil: aBrief().proUntil, stop: null });
    expect(file.favourites).toEqual([
      {
        title: "Work",
        stopCode: "09041",
        stopName: "Orchard Stn",
        link: "tiba://stop/09041",
        isRemoved: false,
        routes: [
          { serviceNo: "14", operatorCode: "SBST", endsHere: false, way: null },
          { serviceNo: "65", operatorCode: "GAS", endsHere: false, way: null },
        ],
      },
    ]);
  });

  it("gives the ends of a route where its service calls both ways", () => {
    const favourites = [aShownFavourite({ directions: [{ serviceNo: "14", ...WAY_BACK }] }, BOTH_WAYS)];
    const file = fileFor({ favourites, stop: BOTH_WAYS });
    const back = { originCode: "84009", destinationCode: "17009", destination: "Clementi Int" };
    expect(file.favourites[0].routes).toMatchObject([{ way: back }]);
    expect(file.stop.routes).toMatchObject([{ way: { destination: "Bedok Int" } }, { way: back }]);
  });

  it.each([
    ["system", "#00747F", "#4FD1D9"],
    ["light", "#00747F", "#00747F"],
    ["dark", "#4FD1D9", "#4FD1D9"],
  ])("resolves the %s theme for a light phone, a dark one, and the end of Pro", (theme, light, dark) => {
    expect(fileFor({ theme, accent: "teal" })).toMatchObject({
      light: { accent: light },
      dark: { accent: dark },
      withoutPro: { accent: "#0163CF", card: "#FFFFFF", SBST: "#8B3FAE" },
    });
  });

  it("is a versioned record", () => {
    const text = encodeRecord(SHARED_FILE_FORMAT, fileFor());
    expect(decodeRecord(SHARED_FILE_FORMAT, text)).toEqual({ value: fileFor(), condition: "whole" });
  });
});

describe("the extension's Swift", () => {
  const swift = (name) => readFileSync(`plugins/widgetExtension/${name}.swift`, "utf8");
  const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match.slice(1));

  /** Checks a JSON value as Swift's decoder would, against the structs in SharedFile.swift. */
  function expectToDecode(value, type) {
    if (type.endsWith("?")) return value === null || expectToDecode(value, type.slice(0, -1));
    const [, element] = /^\[(?:String: )?(\w+)\]$/.exec(type) ?? [];
    if (element) return Object.values(value).forEach((item) => expectToDecode(item, element));
    const scalar = { String: "string", URL: "string", Bool: "boolean", Int: "number", Date: "number" }[type];
    if (scalar) return expect(typeof value).toBe(scalar);

    const [, body] = new RegExp(`struct ${type}: Decodable \\{(.*?)\\}`, "s").exec(swift("SharedFile"));
    const fields = captures(body, /let (\w+): (.+)/g);
    expect(Object.keys(value).sort()).toEqual(fields.map(([name]) => name).sort());
    fields.forEach(([name, fieldType]) => expectToDecode(value[name], fieldType));
  }

  it.each([{ stop: BOTH_WAYS }, { stop: null, proUntil: null }])("declares the fields of file %#", (brief) => {
    expectToDecode(JSON.parse(encodeRecord(SHARED_FILE_FORMAT, fileFor(brief))), "Envelope");
  });

  it("reads this file name and version", () => {
    expect(swift("SharedFile")).toContain(`"${SHARED_FILE_FORMAT.key}"`);
    expect(swift("SharedFile")).toContain(`version == ${SHARED_FILE_FORMAT.version}`);
  });

  it("asks for exactly the colours that it is given", () => {
    const asked = captures(swift("Look") + swift("Badges"), /colour(?:\(|Name: )"(\w+)"/g).flat();
    const { dark } = fileFor({ favourites: [], stop: null });
    expect(dark).toEqual(Object.fromEntries(asked.map((name) => [name, expect.stringMatching(/^#[0-9a-f]{6}$/i)])));
  });

  it.each(Object.values(messages))("words and links “$title” as Android does", ({ title, detail, action }) => {
    expect(swift("MessageView").replace(/\s+/g, " ")).toContain(
      `title: "${title}", detail: "${detail}", action: "${action.label}", link: "${linkUrl(action.link)}"`,
    );
  });

  it.each(Object.values(kinds))("describes $label as Android does", ({ description }) => {
    expect(swift("TibaWidgetBundle")).toContain(`.description("${description}")`);
  });
});
