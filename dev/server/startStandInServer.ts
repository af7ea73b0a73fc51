import { readFile } from "node:fs/promises";
import { createServer } from "node:http";
import path from "node:path";
import cors from "cors";
import express, { static as serveStatic } from "express";
import type { BuiltDataset } from "../../tools/dataset/builtDataset";
import { oldestAndNewest } from "../../tools/dataset/builtDataset";
import type { SourceFolder } from "../../tools/source/sourceFolder";
import { openTileSet, type TileSet } from "../../tools/tiles/tileSet";
import { createMemoryBusData } from "../database/memoryBusData";
import { apiRoutes } from "./apiRoutes";
import { datasetRoutes } from "./datasetRoutes";
import { feedForBothDates, type Feed } from "./feed";
import type { FrontEnd } from "./frontEnds";
import { listen, type Listening } from "./listen";
import { API_PATH, BUNDLED_DATABASE_PATH, DATASET_PATH, MAP_PATH, type PreviewConfig } from "./protocol";
import { relayRoutes, type Upstream } from "./relayRoutes";
import { createSimulator } from "./simulator/createSimulator";
import { tileRoutes } from "./tileRoutes";

export interface StandInOptions {
  source: SourceFolder;
  /** 0 takes any free port. */
  port: number;
  /** Loopback unless given. */
  host?: string;
  /** Answers the normal scenario in place of the simulator. */
  upstream?: Upstream;
  frontEnd?: FrontEnd;
}

export interface StandInServer extends Listening {
  config: PreviewConfig;
  warmUpTileWorkers: TileSet["warmUpWorkers"];
}

/** Any page may read these. The front end is not among them, since Metro serves the project's files. */
const STAND_IN_PATHS = [`{/:scenario}${API_PATH}`, `{/:scenario}${DATASET_PATH}`, BUNDLED_DATABASE_PATH, MAP_PATH];

export async function startStandInServer(options: StandInOptions): Promise<StandInServer> {
  const { source, port, host, frontEnd } = options;
  const upstream = liveUpstream(source, options.upstream);
  // The preview starts on the oldest date, so that an update has something to do.
  const [bundled, update] = await oldestAndNewest(source);
  const config = { isSample: source.isSample, isLive: upstream !== undefined, bundled: bundled.version };

  const feed = feedForBothDates(await simulate(bundled), await simulate(update));
  const tileSet = openTileSet(source);

  const app = express();
  const server = createServer(app);
  // Before CORS, so that no other origin is invited to use the key.
  if (upstream) app.use(relayRoutes(upstream));
  app.use(STAND_IN_PATHS, cors());
  app.use(apiRoutes(feed));
  app.use(datasetRoutes(await readFile(bundled.databaseFile), await readFile(update.zipFile)));
  app.use(MAP_PATH, tileRoutes(tileSet));
  // Metro cannot bundle the images that Leaflet's style sheet references, so index.html links to it here.
  app.use("/leaflet", serveStatic(path.dirname(require.resolve("leaflet")), { maxAge: "1d" }));
  if (frontEnd) app.use(frontEnd(config, server));

  return { ...(await listen(server, port, host)), config, warmUpTileWorkers: tileSet.warmUpWorkers };
}

async function simulate({ databaseFile, version }: BuiltDataset): Promise<Feed> {
  return createSimulator(createMemoryBusData(await readFile(databaseFile), version));
}

/** The sample's stop codes are invented, so they never go to LTA. */
export function liveUpstream(source: SourceFolder, upstream: Upstream | undefined): Upstream | undefined {
  return source.isSample ? undefined : upstream;
}
