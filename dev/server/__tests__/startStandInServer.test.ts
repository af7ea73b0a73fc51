import { readFileSync } from "node:fs";
import JSZip from "jszip";
import { createArrivalSource } from "@/services/arrivals/dataMallArrivals";
import { createDataMall } from "@/services/datamall/dataMall";
import { oldestAndNewest } from "../../../tools/dataset/builtDataset";
import { SAMPLE_DATES, SAMPLE_SERVICES, SAMPLE_STOPS, THREE_SERVICES } from "../../sample/landmarks";
import { sampleSource } from "../../sample/sampleSource";
import { API_PATH, apiPath, BUNDLED_DATABASE_PATH, DATASET_PATH, datasetPath } from "../protocol";
import { startStandInServer, type StandInServer } from "../startStandInServer";

let server: StandInServer;

beforeAll(async () => {
  server = await startStandInServer({ source: await sampleSource(), port: 0 });
});
afterAll(() => server.close());

const get = (path: string, init?: RequestInit) => fetch(server.url + path, init);
const bytesOf = async (path: string) => Buffer.from(await (await get(path)).arrayBuffer());

function arrivalsThrough(path: string, stopCode: string = SAMPLE_STOPS.threeServices.code) {
  const dataMall = createDataMall({ baseUrl: server.url + path, accountKey: "any", fetch });
  return createArrivalSource(dataMall).getArrivals(stopCode);
}

describe("the app's own DataMall client", () => {
  it.each([API_PATH, apiPath("normal")])("gets every service's buses from %s", async (path) => {
    expect(new Set((await arrivalsThrough(path)).map((arrival) => arrival.serviceNo))).toEqual(new Set(THREE_SERVICES));
  });

  it.each(["removed", "added", "orchard"] as const)("gets one entry for a service at the %s stop", async (stop) => {
    const arrivals = await arrivalsThrough(API_PATH, SAMPLE_STOPS[stop].code);
    expect(arrivals.filter(({ serviceNo, slot }) => serviceNo === SAMPLE_SERVICES.trunk && slot === 1)).toHaveLength(1);
  });

  it("gets no buses at night", async () => {
    expect(await arrivalsThrough(apiPath("night"))).toEqual([]);
  });

  it.each([
    ["refuse", "refusedKey"],
    ["rubbish", "badAnswer"],
    ["quota", "quota"],
  ] as const)("takes %s to be %s", async (scenario, reason) => {
    await expect(arrivalsThrough(apiPath(scenario))).rejects.toMatchObject({ reason });
  });
});

it("answers others while a slow call waits", async () => {
  const caller = new AbortController();
  const slow = get(`${apiPath("slow")}/TrafficIncidents`, { signal: caller.signal });
  expect((await get(`${API_PATH}/TrafficIncidents`)).ok).toBe(true);
  caller.abort();
  await expect(slow).rejects.toMatchObject({ name: "AbortError" });
});

it("pages incidents with $skip", async () => {
  const page = async (skip: number) => (await (await get(`${API_PATH}/TrafficIncidents?$skip=${skip}`)).json()).value;
  const { length } = await page(0);
  expect(await page(3)).toHaveLength(length - 3);
  expect(await page(length)).toEqual([]);
});

it.each([
  ["/v3/BusArrival", 403],
  ["/v3/BusArrival?BusStopCode=1&BusStopCode=2", 403],
  ["/TrafficIncidents?$skip=-1", 400],
  ["/BusArrivalv2", 404],
])("refuses %s with %i", async (path, status) => {
  expect((await get(API_PATH + path)).status).toBe(status);
});

it("lets a page on any origin call it with a key", async () => {
  const headers = { "Access-Control-Request-Method": "GET", "Access-Control-Request-Headers": "accountkey" };
  const answer = await get(`${apiPath("quota")}/v3/BusArrival`, { method: "OPTIONS", headers });
  expect(answer.headers.get("Access-Control-Allow-Origin")).toBe("*");
  expect(answer.headers.get("Access-Control-Allow-Headers")).toBe("accountkey");
});

it("bundles the oldest date and offers the newest", async () => {
  const [bundled, update] = await oldestAndNewest(await sampleSource());
  expect(server.config).toMatchObject({ isSample: true, isLive: false, bundled: { datasetDate: SAMPLE_DATES.older } });
  expect((await bytesOf(BUNDLED_DATABASE_PATH)).equals(readFileSync(bundled.databaseFile))).toBe(true);

  expect(update.version.datasetDate).toBe(SAMPLE_DATES.newer);
  for (const path of [DATASET_PATH, datasetPath("good")]) {
    expect((await bytesOf(path)).equals(readFileSync(update.zipFile))).toBe(true);
  }
});

it("can cut the update short, or refuse it", async () => {
  await expect(JSZip.loadAsync(await bytesOf(datasetPath("truncated")))).rejects.toThrow("end of central directory");
  expect((await get(datasetPath("refused"))).status).toBe(403);
});
