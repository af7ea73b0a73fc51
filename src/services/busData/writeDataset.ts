import type { StoredVersion } from "@/domain/dataset/bundledVersion";
import { type DatasetTables, TABLE_NAMES } from "@/domain/dataset/dataset";
import { compareServiceNos } from "@/domain/serviceNumber";
import type { TaskControl } from "./BusData";
import type { Connection } from "./DatabaseFile";
import { createPacer } from "./pacer";
import { SQL_TABLES } from "./schema";

const ROWS_PER_INSERT = 2000;

const STORE_CATALOGUE = `
  INSERT INTO documents VALUES ('catalogue', json_object(
    'stops', json((
      SELECT json_group_array(json_object(
        'code', code, 'name', name, 'road', road, 'lat', lat, 'lon', lon,
        'serviceNos', json((
          SELECT json_group_array(service_no ORDER BY rowid) FROM services
          WHERE service_no IN (SELECT service_no FROM route_stops WHERE stop_code = code)
        ))
      )) FROM stops
    )),
    'services', json((
      SELECT json_group_array(json_object(
        'serviceNo', service_no, 'operator', operator, 'category', category,
        'originName', (SELECT name FROM stops WHERE code = origin_code),
        'destinationName', (SELECT name FROM stops WHERE code = destination_code),
        'loopVia', loop_via,
        'runsBothWays', json((SELECT iif(count(*) > 1, 'true', 'false') FROM routes WHERE service_no = services.service_no))
      ) ORDER BY services.rowid)
      FROM services JOIN route_ends USING (service_no)
      WHERE direction = (SELECT min(direction) FROM routes WHERE service_no = services.service_no)
    ))
  ))`;

/** Replaces everything in the database, in one transaction. */
export async function writeDataset(
  connection: Connection,
  tables: DatasetTables,
  version: StoredVersion,
  { signal, onProgress }: TaskControl = {},
): Promise<void> {
  const pace = createPacer(signal);
  const ordered = {
    ...tables,
    services: [...tables.services].sort(([left], [right]) => compareServiceNos(left, right)),
  };
  const rowCount = TABLE_NAMES.reduce((count, table) => count + tables[table].length, 0);
  let rowsWritten = 0;

  await inTransaction(connection, async () => {
    for (const table of TABLE_NAMES) {
      await connection.execAsync(`DELETE FROM ${SQL_TABLES[table]}`);
      for (let start = 0; start < ordered[table].length; start += ROWS_PER_INSERT) {
        const rows = ordered[table].slice(start, start + ROWS_PER_INSERT);
        await insertRows(connection, SQL_TABLES[table], rows);
        rowsWritten += rows.length;
        onProgress?.(rowsWritten / rowCount);
        await pace();
      }
    }
    await connection.execAsync(`DELETE FROM documents; ${STORE_CATALOGUE}`);
    await insertRows(connection, "documents", [["version", version]]);
    await pace();
  });
}

/** One JSON parameter crosses to SQLite many times faster than a statement for each row. */
async function insertRows(connection: Connection, table: string, rows: readonly unknown[][]): Promise<void> {
  const columns = (rows[0] ?? []).map((_, index) => `value ->> ${index}`).join(", ");
  await connection.runAsync(`INSERT INTO ${table} SELECT ${columns} FROM json_each(?)`, [JSON.stringify(rows)]);
}

async function inTransaction(connection: Connection, work: () => Promise<void>): Promise<void> {
  await connection.execAsync("BEGIN IMMEDIATE");
  try {
    await work();
    await connection.execAsync("COMMIT");
  } catch (error) {
    // On a full disk SQLite has rolled back already, and its complaint at being asked again would hide the cause.
    await connection.execAsync("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
