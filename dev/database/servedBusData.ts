import AsyncStorage from "@react-native-async-storage/async-storage";
import type { BundledVersion } from "@/domain/dataset/bundledVersion";
import type { BusData } from "@/services/busData/BusData";
import type { DatabaseFile } from "@/services/busData/DatabaseFile";
import { createExpoDatabaseFile } from "@/services/busData/expoDatabaseFile";
import { createSqliteBusData } from "@/services/busData/sqliteBusData";

/** A built database that the stand-in server serves in place of the bundled one. */
export interface ServedDatabase {
  databaseUrl: string;
  version: BundledVersion;
}

/** Holds the build that the stored database began as. One day's may be the sample, and the next day's real. */
const STARTED_FROM_KEY = "tiba-dev/database-build";

/** Bus data for the dev entry on a phone. */
export function createServedBusData(served: ServedDatabase): BusData {
  return createSqliteBusData(createServedDatabaseFile(served), served.version);
}

export function createServedDatabaseFile({ databaseUrl, version }: ServedDatabase): DatabaseFile {
  const file = createExpoDatabaseFile(() => fetchDatabase(databaseUrl));
  return {
    restore: file.restore,
    async open() {
      if ((await AsyncStorage.getItem(STARTED_FROM_KEY)) === version.buildId) return file.open();
      const connection = await file.restore();
      await AsyncStorage.setItem(STARTED_FROM_KEY, version.buildId);
      return connection;
    },
  };
}

export async function fetchDatabase(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`${url} answered ${response.status}.`);
  return new Uint8Array(await response.arrayBuffer());
}
