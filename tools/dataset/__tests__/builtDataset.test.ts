import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createMemoryBusData } from "../../../dev/database/memoryBusData";
import { writeSourceFile } from "../../fetch/files";
import type { SourceFolder } from "../../source/sourceFolder";
import { listDatasetDates, newestDataset } from "../builtDataset";
import { listFile, listsFolder } from "../ltaLists";
import { writePhoneDatabase } from "../phoneDatabase";
import { publishZip } from "../publishZip";
import { ltaRoute, ltaService, ltaStops } from "./ltaRows";

let source: SourceFolder;
let output: string;

async function addLists(date: string, stopCount = 4001) {
  const folder = listsFolder(source, date);
  await writeSourceFile(listFile(folder, "BusStops"), ltaStops(stopCount));
  await writeSourceFile(listFile(folder, "BusServices"), [ltaService("14")]);
  await writeSourceFile(listFile(folder, "BusRoutes"), ltaRoute("14", [1, 2, 3]));
}

function openPhoneDatabase() {
  const { version } = JSON.parse(readFileSync(path.join(output, "bus-data.json"), "utf8"));
  return createMemoryBusData(readFileSync(path.join(output, "bus-data.db")), version);
}

beforeEach(() => {
  source = { path: mkdtempSync(path.join(tmpdir(), "tiba-source-")), isSample: false };
  output = path.join(source.path, "output");
});

afterEach(() => rmSync(source.path, { recursive: true }));

it("bundles the newest date, with sequences from 1 to n", async () => {
  await addLists("2020-09-01");
  await addLists("2020-03-01");
  await addLists("2020-10-01 copy");
  expect(listDatasetDates(source)).toEqual(["2020-03-01", "2020-09-01"]);

  await writePhoneDatabase(await newestDataset(source), output);
  const busData = openPhoneDatabase();
  const { bundled, installed } = await busData.getVersions();
  expect(bundled).toMatchObject({ datasetDate: "2020-09-01", source: "bundled", stopCount: 4001, serviceCount: 1 });
  expect(installed).toEqual(bundled);
  expect((await busData.getService("14"))?.routes[0].calls.map(({ sequence }) => sequence)).toEqual([1, 2, 3]);
});

it("bundles an empty database where there is no source", async () => {
  await writePhoneDatabase(null, output);
  expect(await openPhoneDatabase().getVersions()).toEqual({ bundled: null, installed: null });
});

it("never gives a sample's zip the name of one to publish", async () => {
  await addLists("2020-09-01");
  const { zipFile } = await newestDataset(source);
  await publishZip({ ...source, isSample: true }, zipFile, output);
  expect(readdirSync(output)).toEqual(["sample-do-not-publish.zip"]);
  expect(await publishZip(source, zipFile, output)).toBe(path.join(output, "dataset.zip"));
});

it("does not publish a zip that the app would refuse", async () => {
  await addLists("2020-09-01", 50);
  await expect(publishZip(source, (await newestDataset(source)).zipFile, output)).rejects.toThrow("50 stops");
});

it("says what is wrong with a source folder", async () => {
  await expect(newestDataset(source)).rejects.toThrow("npm run data:fetch");
  await addLists("2020-09-01");
  const file = listFile(listsFolder(source, "2020-09-01"), "BusRoutes");
  await writeSourceFile(file, [{ ...ltaRoute("14", [1])[0], Direction: 3 }]);
  await expect(newestDataset(source)).rejects.toThrow(/BusRoutes.*Direction/s);
  writeFileSync(file, "not gzip");
  await expect(newestDataset(source)).rejects.toThrow(file);
});
