import initSqlJs, { type Database, type SqlJsConfig } from "sql.js";
import type { BundledVersion } from "@/domain/dataset/bundledVersion";
import type { BusData } from "@/services/busData/BusData";
import type { Connection, DatabaseFile } from "@/services/busData/DatabaseFile";
import { createSqliteBusData } from "@/services/busData/sqliteBusData";
import { connectToSqlJs } from "../../tools/dataset/sqlJsConnection";

/** The app's own database code on sql.js, starting from the bytes of a built database. */
export function createMemoryBusData(bytes: Uint8Array, version: BundledVersion | null): BusData {
  const file = createMemoryDatabaseFile(async () => bytes);
  return createSqliteBusData(file, version);
}

export function createMemoryDatabaseFile(readBundled: () => Promise<Uint8Array>, config?: SqlJsConfig): DatabaseFile {
  let database: Database | null = null;

  async function restore(): Promise<Connection> {
    const [sqlJs, bytes] = await Promise.all([initSqlJs(config), readBundled()]);
    database?.close();
    // sql.js writes into a Node Buffer that it is given, so it gets a copy.
    database = new sqlJs.Database(new Uint8Array(bytes));
    return connectToSqlJs(database);
  }

  return { open: async () => (database ? connectToSqlJs(database) : restore()), restore };
}
