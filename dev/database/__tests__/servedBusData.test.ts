import AsyncStorage from "@react-native-async-storage/async-storage";
import * as sqlite from "expo-sqlite";
import initSqlJs, { type Database } from "sql.js";
import { newerDataset, olderDataset } from "@/domain/dataset/__tests__/fixtures";
import { makeRelease, type Release } from "@/services/busData/__tests__/phone";
import { connectToSqlJs } from "../../../tools/dataset/sqlJsConnection";
import { createServedBusData } from "../servedBusData";

jest.mock("expo-sqlite", () => ({ __esModule: true }));

let release: Release;
let openConnections: number;

/** expo-sqlite's native half, which will not delete a database that is open or missing. */
async function fakeNativeSqlite() {
  const sqlJs = await initSqlJs();
  let stored: Database | null = null;
  Object.assign(sqlite, {
    async openDatabaseAsync() {
      openConnections++;
      return { ...connectToSqlJs((stored ??= new sqlJs.Database())), closeAsync: async () => void openConnections-- };
    },
    async deleteDatabaseAsync() {
      if (!stored || openConnections > 0) throw new Error("Unable to delete the database");
      stored = null;
    },
    deserializeDatabaseAsync: async (bytes: Uint8Array) => ({ bytes, closeAsync: async () => {} }),
    backupDatabaseAsync: jest.fn(async ({ sourceDatabase, destDatabase }) => {
      stored = new sqlJs.Database(sourceDatabase.bytes);
      Object.assign(destDatabase, { ...connectToSqlJs(stored), closeAsync: destDatabase.closeAsync });
    }),
  });
}

function launch({ bytes, version }: Release) {
  openConnections = 0;
  global.fetch = jest.fn().mockResolvedValue({ ok: true, arrayBuffer: async () => bytes });
  return createServedBusData({ databaseUrl: "http://127.0.0.1/bundled.db", version: version! });
}

const installedOnLaunch = async (served: Release) => (await launch(served).getVersions()).installed;

beforeEach(async () => {
  release = await makeRelease(olderDataset());
  await Promise.all([fakeNativeSqlite(), AsyncStorage.clear()]);
});

it("keeps an update from one launch to the next, until it is reset", async () => {
  await launch(release).install(newerDataset());
  expect(await installedOnLaunch(release)).toMatchObject({ source: "downloaded" });
  expect(fetch).not.toHaveBeenCalled();

  await AsyncStorage.clear();
  expect(await installedOnLaunch(release)).toEqual(release.version);
});

it("starts again when the server has another source, though its date is older", async () => {
  await launch(release).install(newerDataset());
  const other = await makeRelease(olderDataset(), "another source");
  expect(await installedOnLaunch(other)).toEqual(other.version);
});

it("tries the first copy again after a full disk", async () => {
  jest.mocked(sqlite.backupDatabaseAsync).mockRejectedValueOnce(new Error("database or disk is full"));
  const busData = launch(release);
  await expect(busData.getVersions()).rejects.toThrow("disk is full");
  expect((await busData.getVersions()).installed).toEqual(release.version);
});
