import type { TableName } from "@/domain/dataset/dataset";

/** Raise this with any change below. A database of another version gives way to the bundled one. */
export const SCHEMA_VERSION = 1;

/** The columns of the first four tables are in the order of the dataset's rows. */
export const SCHEMA = `
  -- The database is copied and its catalogue is read whole, so large pages save file operations.
  PRAGMA page_size = 32768;
  PRAGMA user_version = ${SCHEMA_VERSION};

  CREATE TABLE stops (
    code TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    road TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL
  ) WITHOUT ROWID;

  -- Written in natural order, so that rowid sorts by service number.
  CREATE TABLE services (
    service_no TEXT COLLATE NOCASE PRIMARY KEY,
    operator TEXT NOT NULL,
    category TEXT NOT NULL
  );

  CREATE TABLE routes (
    service_no TEXT COLLATE NOCASE NOT NULL,
    direction INTEGER NOT NULL,
    loop_via TEXT,
    headways TEXT NOT NULL,
    shape TEXT NOT NULL,
    PRIMARY KEY (service_no, direction)
  );

  CREATE TABLE route_stops (
    service_no TEXT COLLATE NOCASE,
    direction INTEGER,
    sequence INTEGER,
    stop_code TEXT NOT NULL,
    distance_km REAL NOT NULL,
    shape_index INTEGER NOT NULL,
    hours TEXT NOT NULL,
    PRIMARY KEY (service_no, direction, sequence)
  ) WITHOUT ROWID;

  CREATE INDEX route_stops_by_stop ON route_stops (stop_code);

  -- JSON made once for each dataset: its 'version' and its 'catalogue'.
  CREATE TABLE documents (
    name TEXT PRIMARY KEY,
    json TEXT NOT NULL
  );

  CREATE VIEW route_ends AS
  SELECT
    route.service_no,
    route.direction,
    route.loop_via,
    origin.stop_code AS origin_code,
    destination.stop_code AS destination_code,
    destination.sequence AS last_sequence
  FROM routes AS route
  CROSS JOIN route_stops AS origin USING (service_no, direction)
  CROSS JOIN route_stops AS destination USING (service_no, direction)
  WHERE origin.sequence = 1 AND destination.sequence = (
    SELECT max(sequence) FROM route_stops WHERE service_no = route.service_no AND direction = route.direction
  );
`;

export const SQL_TABLES: Record<TableName, string> = {
  stops: "stops",
  services: "services",
  routes: "routes",
  routeStops: "route_stops",
};
