import type { Connection } from "./DatabaseFile";

const DAMAGE_REPORTS = /malformed|not a database|unsupported file format|no such (table|column)/i;

/** Whether a task failed on a damaged file. A passing fault, such as a lock, must not cost a downloaded dataset. */
export async function isDamage(error: unknown, connection: Connection | null): Promise<boolean> {
  if (error instanceof SyntaxError || DAMAGE_REPORTS.test(String(error))) return true;
  if (!connection) return false;
  try {
    // expo-sqlite may report a failure to tidy up in place of the cause, so SQLite is asked directly.
    const verdict = await connection.getFirstAsync<{ quick_check: string }>("PRAGMA quick_check(1)", []);
    return verdict?.quick_check !== "ok";
  } catch (checkError) {
    return isDamage(checkError, null);
  }
}
