import { Asset } from "expo-asset";
import sqlJsWasm from "sql.js/dist/sql-wasm-browser.wasm";
import type { BusData } from "@/services/busData/BusData";
import type { DatabaseFile } from "@/services/busData/DatabaseFile";
import { createSqliteBusData } from "@/services/busData/sqliteBusData";
import { createServedDatabaseFile, fetchDatabase, type ServedDatabase } from "./servedBusData";

const STORAGE_LOCK = "tiba-dev/database";

/** Bus data for the preview: the real expo-sqlite, or sql.js in memory where another page has its files. */
export function createBrowserBusData(served: ServedDatabase): BusData {
  let chosen: DatabaseFile | undefined;
  const choose = async (): Promise<DatabaseFile> =>
    (chosen ??= (await claimStorage()) ? createServedDatabaseFile(served) : await createFallbackFile(served));
  const file: DatabaseFile = {
    open: async () => (await choose()).open(),
    restore: async () => (await choose()).restore(),
  };
  return createSqliteBusData(file, served.version);
}

async function createFallbackFile({ databaseUrl }: ServedDatabase): Promise<DatabaseFile> {
  const { createMemoryDatabaseFile } = await import("./memoryBusData");
  return createMemoryDatabaseFile(() => fetchDatabase(databaseUrl), {
    locateFile: () => Asset.fromModule(sqlJsWasm).uri,
  });
}

/** Only one page can have expo-sqlite's files open, and a page that has failed to open them never succeeds. */
async function claimStorage(): Promise<boolean> {
  if (!(await holdLockUntilUnload())) return false;
  const sqlite = await import("expo-sqlite");
  try {
    // After a reload mid-query, the last page's worker keeps the files for a while after its lock has gone.
    const probe = await sqlite.openDatabaseAsync(":memory:", { useNewConnection: true });
    await probe.closeAsync();
    return true;
  } catch {
    return false;
  }
}

function holdLockUntilUnload(): Promise<boolean> {
  // A page on plain HTTP, other than at localhost, gets neither locks nor files.
  if (!isSecureContext) return Promise.resolve(false);
  return new Promise((resolve) => {
    void navigator.locks.request(STORAGE_LOCK, { ifAvailable: true }, (lock) => {
      resolve(lock !== null);
      return lock && new Promise(() => {});
    });
  });
}
