import type { Database } from "sql.js";
import type { Connection } from "@/services/busData/DatabaseFile";

/** Lets the app's database code run on sql.js. The database lives in memory, so it outlasts the connection. */
export function connectToSqlJs(database: Database): Connection {
  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      database.run(sql, parameters);
    },
    async getFirstAsync<Row>(sql: string, parameters: string[]) {
      const statement = database.prepare(sql, parameters);
      try {
        return statement.step() ? (statement.getAsObject() as Row) : null;
      } finally {
        statement.free();
      }
    },
    async closeAsync() {},
  };
}
