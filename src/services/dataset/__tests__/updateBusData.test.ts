import JSZip from "jszip";
import { newerDataset, olderDataset } from "@/domain/dataset/__tests__/fixtures";
import type { UpdateProgress } from "@/domain/dataset/update";
import { packZip } from "../../../../tools/dataset/packDataset";
import { contentsOf, makePhone, makeRelease, type Release } from "../../busData/__tests__/phone";
import type { BusData } from "../../busData/BusData";
import { updateBusData } from "../updateBusData";
import { serving } from "./serving";

let release: Release;
let zip: Uint8Array;
let busData: BusData;

beforeAll(async () => {
  release = await makeRelease(olderDataset());
  zip = await packZip(newerDataset());
});

beforeEach(() => {
  busData = makePhone().launch(release);
});

it("installs a newer dataset and says what changed", async () => {
  const version = { datasetDate: "2026-09-01", source: "downloaded", stopCount: 4010, serviceCount: 4 };
  expect(await updateBusData(serving(zip), busData)).toEqual({
    kind: "updated",
    version,
    changes: {
      servicesAdded: ["2"],
      servicesRemoved: ["175"],
      servicesRerouted: ["12"],
      stopsAdded: [{ code: "05000", name: "Blk 5000" }],
      stopsRemoved: [{ code: "00004", name: "Blk 4" }],
      stopsRenamed: [{ code: "00003", name: newerDataset().stops[2]?.[1] }],
    },
  });

  const asIfBundled = await contentsOf(makePhone().launch(await makeRelease(newerDataset())));
  expect(await contentsOf(busData)).toEqual({ ...asIfBundled, installed: version });
  expect(asIfBundled.stops[2]?.name).toBe(newerDataset().stops[2]?.[1]);
  expect((await busData.getVersions()).bundled).toEqual(release.version);
});

it("fills a build that has no data", async () => {
  const empty = makePhone().launch(await makeRelease(null));
  await updateBusData(serving(zip), empty);
  expect((await empty.getCatalogue()).stops).toHaveLength(4010);
});

it("takes a zip as other tools write it: stored, with a comment, extra files and Windows line ends", async () => {
  const other = await new JSZip().loadAsync(zip);
  const stops = (await other.file("stops.jsonl")?.async("string")) ?? "";
  other.file("stops.jsonl", `\uFEFF${stops.trimEnd().replaceAll("\n", "\r\n")}`).file("notes/LICENCE.txt", "Open");
  const bytes = await other.generateAsync({ type: "uint8array", comment: "Bus data", streamFiles: true });
  expect(await updateBusData(serving(bytes), busData)).toMatchObject({ version: { stopCount: 4010 } });
});

it.each(["2026-03-01", "2026-02-28"])("is already up to date when offered %s", async (datasetDate) => {
  const before = await contentsOf(busData);
  const source = serving(await packZip({ ...newerDataset(), datasetDate }));
  expect(await updateBusData(source, busData)).toEqual({ kind: "upToDate" });
  expect(await contentsOf(busData)).toEqual(before);
});

it("reports each stage in turn, with a fraction that rises from 0 to 1", async () => {
  const reports: UpdateProgress[] = [];
  await updateBusData(serving(zip), busData, { onProgress: (progress) => reports.push(progress) });

  const fractions = reports.map(({ fraction }) => fraction);
  expect([...new Set(reports.map(({ stage }) => stage))]).toEqual(["downloading", "checking", "installing"]);
  expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
  expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
});

it.each([0, 0.2, 0.5, 0.8, 1])("changes nothing when cancelled at %d, and can then be run again", async (at) => {
  const before = await contentsOf(busData);
  const controller = new AbortController();
  const onProgress = ({ fraction }: UpdateProgress) => fraction >= at && controller.abort();

  const outcome = await updateBusData(serving(zip), busData, { signal: controller.signal, onProgress });
  expect(outcome).toEqual({ kind: "cancelled" });
  expect(await contentsOf(busData)).toEqual(before);
  expect(await updateBusData(serving(zip), busData)).toMatchObject({ kind: "updated" });
});
