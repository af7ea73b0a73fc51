import { createServer } from "node:http";
import express from "express";
import { CITY_CENTRE } from "@/domain/geo";
import { tileAt } from "@/domain/map/tile";
import { tinyIsland } from "../../../test/support/tinyIsland";
import { openTileSet } from "../../../tools/tiles/tileSet";
import { createTileStore } from "../../map/tileStore";
import { listen } from "../listen";
import { MAP_PATH } from "../protocol";
import { tileRoutes } from "../tileRoutes";

const STREET_TILE = tileAt(CITY_CENTRE, 16);
const source = tinyIsland();
let server;

beforeAll(async () => {
  server = await listen(createServer(express().use(MAP_PATH, tileRoutes(openTileSet(source)))), 0);
});
afterAll(() => server.close());
afterEach(() => jest.restoreAllMocks());

test.each([
  ["night", "image/png"],
  ["satellite", "image/jpeg"],
])("draws a %s tile on demand", async (style, type) => {
  const response = await fetch(`${server.url}/map/${style}/12/3229/2033`);
  expect([response.status, response.headers.get("content-type")]).toEqual([200, type]);
});

test.each([
  "sepia/12/3229/2033",
  "night/17/1/1",
  "night/8/1/1",
  "night/12/4096/1",
  "night/12/-1/1",
  "night/12/1/1.5",
  "sepia/overview.pack",
])("has no %s", async (path) => {
  expect((await fetch(`${server.url}/map/${path}`)).status).toBe(404);
});

describe("the browser's tile store", () => {
  test("credits the source's makers", async () => {
    const { credit } = await createTileStore(server.url, () => false).header("grey");
    expect(credit.text).toBe("© OpenStreetMap contributors · SLA");
  });

  test("covers any tile from the overview while offline, with no request, and sharpens it once online", async () => {
    let isOffline = false;
    const store = createTileStore(server.url, () => isOffline);
    await store.loadOverview("grey");

    isOffline = true;
    const request = jest.spyOn(globalThis, "fetch");
    await expect(store.loadTile("grey", STREET_TILE, () => true)).rejects.toThrow("offline");
    expect(request).not.toHaveBeenCalled();
    expect(store.bestCover("grey", STREET_TILE)).toMatchObject({
      address: tileAt(CITY_CENTRE, 13),
      scale: 8,
      column: STREET_TILE.x % 8,
      row: STREET_TILE.y % 8,
    });

    isOffline = false;
    await store.loadTile("grey", STREET_TILE, () => true);
    expect(store.bestCover("grey", STREET_TILE)).toMatchObject({ address: STREET_TILE, scale: 1 });
  });

  test("does not ask for a tile that has left the screen", async () => {
    const store = createTileStore(server.url, () => false);
    await store.loadTile("grey", STREET_TILE, () => false);
    expect(store.bestCover("grey", STREET_TILE)).toBeNull();
  });
});
