/** The part of expo-sqlite's database that the app uses. */
export interface Connection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: string[]): Promise<unknown>;
  getFirstAsync<Row>(sql: string, parameters: string[]): Promise<Row | null>;
  closeAsync(): Promise<void>;
}

/** Where the bus database is kept. Close one connection before asking for another. */
export interface DatabaseFile {
  /** The database as it was left, or a blank one. */
  open(): Promise<Connection>;
  /** Discards the database for a copy of the bundled one. */
  restore(): Promise<Connection>;
}
