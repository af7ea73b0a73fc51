import { newerDataset, olderDataset } from "@/domain/dataset/__tests__/fixtures";
import { createSqliteBusData } from "../sqliteBusData";
import { contentsOf, makePhone, makeRelease, type Release } from "./phone";

let release: Release;
let phone: ReturnType<typeof makePhone>;
let bundledContents: unknown;

beforeAll(async () => {
  release = await makeRelease(olderDataset());
  bundledContents = await contentsOf(makePhone().launch(release));
});

beforeEach(() => {
  phone = makePhone();
});

it("opens the database once, and not until it is used", async () => {
  const open = jest.spyOn(phone.file, "open");
  const busData = phone.launch(release);
  expect(open).not.toHaveBeenCalled();
  await Promise.all([busData.getCatalogue(), busData.getCallsAt("00001")]);
  expect(open).toHaveBeenCalledTimes(1);
});

describe("a swap", () => {
  it("is never seen half done", async () => {
    const busData = phone.launch(release);
    const reads: Promise<unknown>[] = [];
    await busData.install(newerDataset(), { onProgress: () => reads.push(busData.getService("12")) });

    const swapped = await busData.getService("12");
    expect(reads.length).toBeGreaterThan(3);
    expect(await Promise.all(reads)).toEqual(reads.map(() => swapped));
  });

  it.each([0.1, 0.9, 1])("leaves the old dataset when the app is killed %d of the way through", async (fraction) => {
    await phone.store(release.bytes);
    const connection = await phone.file.open();
    const busData = createSqliteBusData({ ...phone.file, open: async () => connection }, release.version);
    await new Promise<void>((killed) => {
      void busData.install(newerDataset(), {
        onProgress(done) {
          if (done < fraction) return;
          connection.execAsync = connection.runAsync = () => new Promise<never>(() => killed());
        },
      });
    });

    // What SQLite does with the journal of a process that has died.
    await phone.runSql("ROLLBACK");
    const restore = jest.spyOn(phone.file, "restore");
    expect(await contentsOf(phone.launch(release))).toEqual(bundledContents);
    expect(restore).not.toHaveBeenCalled();
  });
});

describe("a new release", () => {
  const installedAfter = async (next: Release) => (await phone.launch(next).getVersions()).installed;

  it.each([
    ["2026-08-31", { datasetDate: "2026-09-01", source: "downloaded" }],
    ["2026-09-01", { datasetDate: "2026-09-01", source: "downloaded" }],
    ["2026-09-02", { datasetDate: "2026-09-02", source: "bundled" }],
  ])("with data of %s leaves the newer of it and the download", async (datasetDate, expected) => {
    await phone.launch(release).install(newerDataset());
    expect(await installedAfter(await makeRelease({ ...olderDataset(), datasetDate }))).toMatchObject(expected);
  });

  it("replaces an earlier build of the same date", async () => {
    await installedAfter(release);
    expect(await installedAfter(await makeRelease(olderDataset(), "second"))).toMatchObject({ buildId: "second" });
  });

  it("with no data keeps what is installed", async () => {
    await installedAfter(release);
    expect(await installedAfter(await makeRelease(null))).toEqual(release.version);
  });

  it("replaces a database of another schema", async () => {
    await phone.launch(release).install(newerDataset());
    await phone.runSql("PRAGMA user_version = 999");
    expect(await installedAfter(release)).toEqual(release.version);
  });
});

describe("a damaged database", () => {
  it.each<[string, (bytes: Uint8Array) => Uint8Array]>([
    ["is empty", () => new Uint8Array()],
    ["is cut short", (bytes) => bytes.slice(0, bytes.length / 2)],
    ["has lost its header", (bytes) => bytes.slice().fill(7, 0, 100)],
    ["has lost its pages", (bytes) => bytes.slice().fill(7, 8192)],
  ])("that %s is restored from the bundled one", async (_, damage) => {
    await phone.store(damage(release.bytes));
    expect(await contentsOf(phone.launch(release))).toEqual(bundledContents);
  });

  it.each(["DROP TABLE route_stops", "UPDATE route_stops SET hours = '[['", "UPDATE documents SET json = '{'"])(
    "is restored when a later query meets it: %s",
    async (sql) => {
      const busData = phone.launch(release);
      await busData.getVersions();
      await phone.runSql(sql);
      expect(await contentsOf(busData)).toEqual(bundledContents);
    },
  );

  it("is not blamed for a passing fault", async () => {
    await phone.launch(release).install(newerDataset());
    const connection = await phone.file.open();
    jest.spyOn(connection, "getFirstAsync").mockRejectedValueOnce(new Error("database is locked"));
    jest.spyOn(phone.file, "open").mockResolvedValueOnce(connection);

    const busData = phone.launch(release);
    await expect(busData.getCatalogue()).rejects.toThrow("locked");
    expect((await busData.getVersions()).installed).toMatchObject({ source: "downloaded" });
  });
});
