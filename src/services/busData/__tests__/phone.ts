import { bundledVersionOf } from "@/domain/dataset/__tests__/fixtures";
import type { Dataset } from "@/domain/dataset/dataset";
import { createMemoryDatabaseFile } from "../../../../dev/database/memoryBusData";
import { packDatabase } from "../../../../tools/dataset/packDataset";
import type { BusData } from "../BusData";
import { createSqliteBusData } from "../sqliteBusData";

export async function makeRelease(dataset: Dataset | null, buildId?: string) {
  if (!dataset) return { bytes: await packDatabase(), version: null };
  const version = bundledVersionOf(dataset, buildId);
  return { bytes: await packDatabase({ dataset, version }), version };
}

export type Release = Awaited<ReturnType<typeof makeRelease>>;

/** A phone whose stored database outlasts launches and releases of the app. */
export function makePhone() {
  let bundled: Uint8Array;
  const file = createMemoryDatabaseFile(async () => bundled);
  return {
    file,
    launch(release: Release) {
      bundled = release.bytes;
      return createSqliteBusData(file, release.version);
    },
    async store(bytes: Uint8Array) {
      bundled = bytes;
      await file.restore();
    },
    runSql: async (sql: string) => (await file.open()).execAsync(sql),
  };
}

/** Enough of each table to show that a dataset has, or has not, changed. */
export async function contentsOf(busData: BusData) {
  const { stops, services } = await busData.getCatalogue();
  return {
    installed: (await busData.getVersions()).installed,
    stops: stops.slice(0, 10),
    services,
    calls: await busData.getCallsAt("00001"),
    service: await busData.getService("12"),
  };
}
