import type { SQLiteDatabase } from "expo-sqlite";
import type { DatabaseFile } from "./DatabaseFile";

const DATABASE_NAME = "bus-data.db";

/** On Android, expo-sqlite's shared connections fail after the JavaScript runtime restarts. */
const OWN_CONNECTION = { useNewConnection: true };

/** The database that expo-sqlite keeps. `readBundled` gives the bytes of the one to start from. */
export function createExpoDatabaseFile(readBundled: () => Promise<Uint8Array>): DatabaseFile {
  return {
    open,
    async restore() {
      const [sqlite, bytes] = await Promise.all([import("expo-sqlite"), readBundled()]);
      // Deleting a database that is not there is an error, and opening one makes it.
      await (await open()).closeAsync();
      await sqlite.deleteDatabaseAsync(DATABASE_NAME);
      const sourceDatabase = await sqlite.deserializeDatabaseAsync(bytes, OWN_CONNECTION);
      const destDatabase = await open();
      try {
        // Unlike a file copy, a backup is a transaction: an interrupted one leaves a blank database.
        await sqlite.backupDatabaseAsync({ sourceDatabase, destDatabase });
        return destDatabase;
      } catch (error) {
        await destDatabase.closeAsync();
        throw error;
      } finally {
        await sourceDatabase.closeAsync();
      }
    },
  };
}

async function open(): Promise<SQLiteDatabase> {
  const sqlite = await import("expo-sqlite");
  return sqlite.openDatabaseAsync(DATABASE_NAME, OWN_CONNECTION);
}
