import { once } from "node:events";
import { mkdtempSync, readdirSync, rmSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import sharp from "sharp";
import { contentHash } from "../../cache";
import { ltaRoute, ltaService, ltaStops } from "../../dataset/__tests__/ltaRows";
import { listDatasetDates } from "../../dataset/builtDataset";
import { type ListName, listsFolder, readLists } from "../../dataset/ltaLists";
import { readSourceLines } from "../../lines/sourceLines";
import type { SourceFolder } from "../../source/sourceFolder";
import { fetchSource } from "../fetchSource";

type Answer = [status: number, body: string | Buffer] | "reset";

const KEY = "secret-key";
const LISTS = {
  BusStops: ltaStops(4001),
  BusServices: ["14", "97e", "SWA"].map((serviceNo) => ltaService(serviceNo)),
  BusRoutes: ["14", "97e", "SWA"].flatMap((serviceNo) => ltaRoute(serviceNo, [1, 2, 3])),
};
const KML = `<kml><Point><coordinates>1,2</coordinates></Point>
  <LineString><coordinates>103.8,1.3,0\n103.9,1.4,0</coordinates></LineString>
  <LineString><tessellate>1</tessellate><coordinates> 103.9, 1.4 104,1.5 </coordinates></LineString></kml>`;
const QUOTA_FAULT: Answer = [500, JSON.stringify({ fault: { faultstring: `Rate limit quota violation: ${KEY}` } })];
const TILES = [
  { z: 10, x: 1, y: 1 },
  { z: 11, x: 2, y: 3 },
  { z: 11, x: 0, y: 0 },
];

let png: Buffer;
let source: SourceFolder;
let requests: string[];
let waits: number[];
let progress: Map<string, number>;
let interfere: (url: string) => Answer | false;

const page = (value: unknown[]): Answer => [200, JSON.stringify({ value })];

function answer(url: URL, key: unknown): Answer {
  const [, host, name] = url.pathname.split("/");
  const skip = Number(url.searchParams.get("$skip"));
  if (host === "datamall") return key === KEY ? page(LISTS[name as ListName].slice(skip, skip + 500)) : [401, ""];
  if (key) return [400, "The key is for DataMall alone"];
  if (host === "kml") return ["14-1.kml", "97E-1.kml"].includes(name) ? [200, KML] : [404, "Not found"];
  return [200, url.pathname.endsWith("/0/0.png") ? "" : png];
}

const server = createServer((request, response) => {
  const url = decodeURIComponent(request.url ?? "");
  requests.push(url);
  const reply = interfere(url) || answer(new URL(url, "http://127.0.0.1"), request.headers.accountkey);
  if (reply === "reset") request.socket.destroy();
  else response.writeHead(reply[0]).end(reply[1]);
});

function run(date = "2026-09-01", accountKey = KEY, tiles = TILES) {
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const addresses = {
    dataMall: `${origin}/datamall`,
    routeKml: `${origin}/kml`,
    oneMapTiles: `${origin}/tiles`,
    oneMapLogo: `${origin}/logo.png`,
  };
  [requests, waits, progress] = [[], [], new Map()];
  const wait = async (milliseconds: number) => void waits.push(milliseconds);
  return fetchSource(
    { addresses, accountKey, wait, onProgress: (label, done) => progress.set(label, done) },
    { folder: source.path, date, tilesFor: () => tiles },
  );
}

beforeAll(async () => {
  png = await sharp({ create: { width: 1, height: 1, channels: 3, background: "white" } })
    .png()
    .toBuffer();
  await once(server.listen(0, "127.0.0.1"), "listening");
});

afterAll(() => void server.close());

beforeEach(() => {
  source = { path: mkdtempSync(path.join(tmpdir(), "tiba-fetch-")), isSample: false };
  interfere = () => false;
});

afterEach(() => rmSync(source.path, { recursive: true }));

it("fills a source folder, pausing before every request", async () => {
  await run();
  expect(readdirSync(source.path)).toEqual(["bus", "map"]);
  expect(readLists(listsFolder(source, "2026-09-01"))).toEqual(LISTS);

  const lines = readSourceLines(source);
  expect([...lines.keys()]).toEqual(["14-1", "97E-1"]);
  expect(lines.get("14-1")?.map((part) => part.map(({ lat, lon }) => `${lat},${lon}`).join(" "))).toEqual([
    "1.3,103.8 1.4,103.9",
    "1.4,103.9 1.5,104",
  ]);

  const map = readdirSync(path.join(source.path, "map/onemap"), { recursive: true, encoding: "utf8" });
  expect(map.filter((name) => name.includes(".")).sort()).toEqual([
    "default/11/2/3.png",
    "grey/11/2/3.png",
    "logo.png",
    "night/11/2/3.png",
    "satellite/11/2/3.png",
  ]);
  expect(waits.filter((pause) => pause >= 100)).toHaveLength(requests.length);
  expect(Object.fromEntries(progress)).toMatchObject({ BusStops: 4001, "Route lines": 3, "OneMap night": 2 });
});

it("adds a later date beside the first, without asking for the map again", async () => {
  await run("2026-03-01");
  await run("2026-09-01");
  await run("2026-09-01");
  expect(listDatasetDates(source)).toEqual(["2026-03-01", "2026-09-01"]);
  expect(requests.filter((url) => url.endsWith(".png"))).toEqual([]);
});

it("leaves OneMap alone when no tiles are wanted", async () => {
  await run("2026-09-01", KEY, []);
  expect(readdirSync(source.path)).toEqual(["bus"]);
});

it("puts nothing in use when stopped, and carries on from there", async () => {
  interfere = (url) => url === "/tiles/Satellite/11/0/0.png" && [403, "Blocked"];
  await expect(run()).rejects.toThrow("answered 403");
  expect(readdirSync(source.path)).toEqual([".partial"]);

  interfere = () => false;
  await run();
  expect(requests.filter((url) => !url.endsWith("/0/0.png"))).toEqual(["/logo.png"]);
  expect(readdirSync(source.path)).toEqual(["bus", "map"]);
});

it.each<[string, string, Answer]>([
  ["a quota fault", "$skip=1000", QUOTA_FAULT],
  ["a reset connection", "$skip=1000", "reset"],
  ["an empty body", "$skip=1000", [200, ""]],
  ["a web page in place of a line", "14-1.kml", [200, "<html>Busy</html>"]],
  ["a web page in place of a tile", "Grey/11/2/3.png", [200, "<html>Busy</html>"]],
  ["too many requests", "Grey/11/2/3.png", [429, ""]],
])("asks again after %s", async (_, ending, fault) => {
  const tries = () => requests.filter((url) => url.endsWith(ending)).length;
  interfere = (url) => url.endsWith(ending) && tries() === 1 && fault;
  await run();
  expect(tries()).toBe(2);
  expect(readLists(listsFolder(source, "2026-09-01")).BusStops).toHaveLength(4001);
});

it("backs off further each time, then gives up without showing the error's body", async () => {
  interfere = (url) => url.endsWith("$skip=1000") && QUOTA_FAULT;
  await expect(run()).rejects.toThrow(/^DataMall's BusStops failed at row 1000 \(quota\)\.$/);
  expect(waits.slice(-4)).toEqual([2000, 8000, 30_000, 60_000]);
});

it.each<[string, typeof interfere, string]>([
  ["page 3 gives the quota fault", (url) => url.endsWith("$skip=1000") && QUOTA_FAULT, "quota"],
  ["every page repeats page 1", () => page(LISTS.BusStops.slice(0, 500)), "repeated an earlier page"],
  ["the stops end early", (url) => url.endsWith("$skip=1000") && page([]), "incomplete"],
  ["the routes end early", (url) => url.includes("BusRoutes") && page([]), "incomplete"],
  ["the lines have moved", (url) => url.endsWith(".kml") && [404, ""], "lines for only 0 of 3"],
])("keeps the old lists when %s, and succeeds later", async (_, fault, message) => {
  await run("2026-03-01");
  const before = contentHash([path.join(source.path, "bus")]);
  interfere = fault;
  await expect(run()).rejects.toThrow(message);
  expect(contentHash([path.join(source.path, "bus")])).toBe(before);

  interfere = () => false;
  await run();
  expect(listDatasetDates(source)).toHaveLength(2);
});

it.each([
  ["", "Set DATAMALL_ACCOUNT_KEY", 0],
  ["wrong", "refused the key", 1],
])("names the key %j as the cause, and does not try again", async (key, message, requestCount) => {
  await expect(run("2026-09-01", key)).rejects.toThrow(message);
  expect(requests).toHaveLength(requestCount);
});
