import { type BundledVersion, bundledTakesOver } from "@/domain/dataset/bundledVersion";
import { versionOf } from "@/domain/dataset/dataset";
import type { BusData } from "./BusData";
import { isDamage } from "./damage";
import type { Connection, DatabaseFile } from "./DatabaseFile";
import { readCallsAt, readCatalogue, readSchemaVersion, readService, readVersion } from "./queries";
import { SCHEMA_VERSION } from "./schema";
import { writeDataset } from "./writeDataset";

type Task<Result> = (connection: Connection) => Promise<Result>;

/** Opens on first use. Tasks run one at a time, since a read on the swap's connection would see half of it. */
export function createSqliteBusData(file: DatabaseFile, bundled: BundledVersion | null): BusData {
  let connection: Connection | null = null;
  let queue: Promise<unknown> = Promise.resolve();

  async function close(): Promise<void> {
    await connection?.closeAsync().catch(() => undefined);
    connection = null;
  }

  async function restore(): Promise<Connection> {
    await close();
    connection = await file.restore();
    return connection;
  }

  async function open(): Promise<Connection> {
    connection = await file.open();
    const isReadable = (await readSchemaVersion(connection)) === SCHEMA_VERSION;
    return isReadable && !bundledTakesOver(bundled, await readVersion(connection)) ? connection : restore();
  }

  async function run<Result>(task: Task<Result>): Promise<Result> {
    try {
      return await task(connection ?? (await open()));
    } catch (error) {
      if (await isDamage(error, connection)) return task(await restore());
      // The next task starts afresh, whatever state this one left the connection in.
      await close();
      throw error;
    }
  }

  function enqueue<Result>(task: Task<Result>): Promise<Result> {
    const result = queue.then(() => run(task));
    queue = result.catch(() => undefined);
    return result;
  }

  return {
    getVersions: async () => ({ bundled, installed: await enqueue(readVersion) }),
    getCatalogue: () => enqueue(readCatalogue),
    getCallsAt: (stopCode) => enqueue((database) => readCallsAt(database, stopCode)),
    getService: (serviceNo) => enqueue((database) => readService(database, serviceNo)),
    install: (dataset, control) =>
      enqueue((database) => writeDataset(database, dataset, versionOf(dataset, "downloaded"), control)),
  };
}
