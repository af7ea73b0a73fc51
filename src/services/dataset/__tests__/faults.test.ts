import * as fc from "fast-check";
import JSZip from "jszip";
import { newerDataset, olderDataset } from "@/domain/dataset/__tests__/fixtures";
import { type Dataset, TABLE_NAMES } from "@/domain/dataset/dataset";
import { DatasetError, type DatasetFault } from "@/domain/dataset/datasetError";
import { MANIFEST_FILE, MAX_UNPACKED_BYTES, MAX_ZIPPED_BYTES, TABLE_FILES } from "@/domain/dataset/zipFormat";
import { packZip } from "../../../../tools/dataset/packDataset";
import { contentsOf, makePhone, makeRelease, type Release } from "../../busData/__tests__/phone";
import type { DatasetSource } from "../DatasetSource";
import { type Download, STALL_TIMEOUT } from "../download";
import { updateBusData } from "../updateBusData";
import { createZipDatasetSource } from "../zipDatasetSource";
import { ADDRESS, serving } from "./serving";

let release: Release;
let zip: Uint8Array;

beforeAll(async () => {
  release = await makeRelease(olderDataset());
  zip = await packZip(newerDataset());
});

afterEach(() => jest.useRealTimers());

/** The fault that an update fails with, having checked that it left the dataset and its date alone. */
async function faultOf(source: DatasetSource, sqlBefore = "SELECT 1") {
  const phone = makePhone();
  const busData = phone.launch(release);
  const before = await contentsOf(busData);
  await phone.runSql(sqlBefore);
  const restore = jest.spyOn(phone.file, "restore");

  const error = await updateBusData(source, busData).catch((reason) => reason);
  expect(error).toBeInstanceOf(DatasetError);
  expect(await contentsOf(busData)).toEqual(before);
  expect(restore).not.toHaveBeenCalled();
  return error.fault;
}

describe("a download", () => {
  const faultOfDownload = (download: Download) => faultOf(createZipDatasetSource(ADDRESS, download));
  const untilAborted = (signal: AbortSignal) =>
    new Promise<never>((_, reject) => signal.addEventListener("abort", () => reject(new Error("Aborted"))));

  it.each([undefined, ""])("with the address %j is not tried", async (address) => {
    const download = jest.fn();
    expect(await faultOf(createZipDatasetSource(address, download))).toBe("noAddress");
    expect(download).not.toHaveBeenCalled();
  });

  it("that cannot connect is unreachable", async () => {
    expect(await faultOfDownload(() => Promise.reject(new Error("Unable to resolve host")))).toBe("unreachable");
  });

  it("that loses its connection is truncated", async () => {
    const fault = await faultOfDownload(async (_, { onBytes }) => {
      onBytes(100, 1000);
      throw new Error("unexpected end of stream");
    });
    expect(fault).toBe("truncated");
  });

  it("may be slow, but is stopped once it stalls", async () => {
    jest.useFakeTimers();
    let survivedSlowness = false;
    const fault = await faultOfDownload((_, { signal, onBytes }) => {
      const aborted = untilAborted(signal);
      for (const received of [1, 2, 3]) {
        jest.advanceTimersByTime(STALL_TIMEOUT - 1);
        onBytes(received, 1000);
      }
      survivedSlowness = !signal.aborted;
      jest.advanceTimersByTime(STALL_TIMEOUT);
      return aborted;
    });
    expect({ fault, survivedSlowness }).toEqual({ fault: "stalled", survivedSlowness: true });
  });

  it.each([
    ["is said to be", 1, MAX_ZIPPED_BYTES + 1],
    ["turns out", MAX_ZIPPED_BYTES + 1, -1],
  ])("that %s too large is stopped there", async (_, received, total) => {
    const fault = await faultOfDownload((_url, { signal, onBytes }) => {
      const aborted = untilAborted(signal);
      onBytes(received, total);
      return aborted;
    });
    expect(fault).toBe("tooLarge");
  });
});

describe("a zip", () => {
  const faultWhenEdited = async (edit: (files: JSZip) => JSZip) => {
    const files = edit(await new JSZip().loadAsync(zip));
    return faultOf(serving(await files.generateAsync({ type: "uint8array", compression: "DEFLATE" })));
  };
  const declaringStopsAs = (size: number) => {
    const bytes = Buffer.from(zip);
    const SIZE_BEFORE_NAME = 22;
    bytes.writeUInt32LE(size, bytes.lastIndexOf("\0stops.jsonl") + 1 - SIZE_BEFORE_NAME);
    return serving(bytes);
  };

  it.each([0, 3, 1000, -1])("cut at byte %i is truncated", async (end) => {
    expect(await faultOf(serving(zip.slice(0, end)))).toBe("truncated");
  });

  it("that is a web page is not a zip", async () => {
    expect(await faultOf(serving(Buffer.from("<html>Sign in to the Wi-Fi</html>")))).toBe("notAZip");
  });

  it.each([MANIFEST_FILE, ...Object.values(TABLE_FILES)])("without %s has a missing file", async (name) => {
    expect(await faultWhenEdited((files) => files.remove(name))).toBe("missingFile");
  });

  it("of an unknown format asks for a newer app, whatever else it holds", async () => {
    expect(await faultWhenEdited(() => new JSZip().file(MANIFEST_FILE, '{"formatVersion":2}'))).toBe("unknownFormat");
  });

  it.each([
    ["a manifest that is not JSON", MANIFEST_FILE, "{"],
    ["fewer rows than its manifest says", TABLE_FILES.routeStops, ""],
    ["an endless line", TABLE_FILES.stops, " ".repeat(200_000)],
  ])("with %s is damaged", async (_, name, text) => {
    expect(await faultWhenEdited((files) => files.file(name, text))).toBe("damaged");
  });

  it("is too large on the word of its directory, and damaged if that understates it", async () => {
    expect(await faultOf(declaringStopsAs(MAX_UNPACKED_BYTES))).toBe("tooLarge");
    await expect((await declaringStopsAs(10).fetchLatest()).unpack()).rejects.toMatchObject({
      fault: "damaged",
      cause: "stops.jsonl is larger than the zip says",
    });
  });

  it("with any one bit changed is refused, or still gives the same dataset", async () => {
    const expected = JSON.stringify(newerDataset());
    const position = fc.oneof(fc.nat(zip.length - 1), fc.integer({ min: zip.length - 400, max: zip.length - 1 }));
    await fc.assert(
      fc.asyncProperty(position, fc.nat(7), (at, bit) =>
        serving(zip.map((byte, index) => (index === at ? byte ^ (1 << bit) : byte)))
          .fetchLatest()
          .then((latest) => latest.unpack())
          .then(
            (dataset) => JSON.stringify(dataset) === expected,
            (error) => error instanceof DatasetError,
          ),
      ),
      { seed: 1, numRuns: 30 },
    );
  });
});

describe("a dataset", () => {
  const faultWhenEdited = async (edit: (dataset: Dataset) => unknown) => {
    const dataset = newerDataset();
    edit(dataset);
    return faultOf(serving(await packZip(dataset)));
  };

  it.each<[string, DatasetFault, (dataset: Dataset) => unknown]>([
    ["exactly 4,000 stops", "tooFewStops", ({ stops }) => stops.splice(4000)],
    ["a route stop with no stop", "unknownStop", ({ stops }) => stops.shift()],
    ["numbers that differ only in case", "duplicateKey", ({ services }) => services.push(["12E", "", ""])],
    ["a service with no route", "damaged", ({ services }) => services.push(["99", "", ""])],
    ["a route with no stops", "damaged", ({ routeStops }) => routeStops.splice(0, 2)],
    ["a gap in a sequence", "damaged", ({ routeStops }) => (routeStops[1][2] = 3)],
    ["a distance that falls", "damaged", ({ routeStops }) => (routeStops[1][4] = -1)],
    ["a last bus before the first", "damaged", ({ routeStops }) => (routeStops[1][6] = [[600, 5], null, null])],
    ["a shape that stops short", "damaged", ({ routes }) => (routes[0][4] = "??")],
    ["a loop whose ends differ", "damaged", ({ routes }) => (routes[0][2] = "Bedok Rd")],
    ["a stop off the globe", "damaged", ({ stops }) => (stops[9][3] = 103.8)],
  ])("with %s fails as %s", async (_, fault, edit) => {
    expect(await faultWhenEdited(edit)).toBe(fault);
  });

  it.each(TABLE_NAMES)("with a row of %s twice has a duplicate key", async (table) => {
    expect(await faultWhenEdited((dataset) => dataset[table].push(dataset[table][0] as never))).toBe("duplicateKey");
  });

  it("that the disk has no room for says so", async () => {
    const larger = newerDataset();
    for (const stop of larger.stops) stop[2] = "Upper East Coast Road";
    expect(await faultOf(serving(await packZip(larger)), "PRAGMA max_page_count = 1")).toBe("diskFull");
  });

  it("that cannot be written for another reason is not saved", async () => {
    expect(await faultOf(serving(zip), "PRAGMA query_only = ON")).toBe("notSaved");
  });
});
