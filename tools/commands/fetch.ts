// `npm run data:fetch`: downloads LTA's lists and route lines, and OneMap's tiles, into a source folder.
import path from "node:path";
import { setTimeout } from "node:timers/promises";
import { parseArgs } from "node:util";
import { singaporeWallClock } from "@/domain/time";
import { DATAMALL_URL } from "@/services/datamall/dataMall";
import type { Addresses } from "../fetch/fetchJob";
import { fetchSource } from "../fetch/fetchSource";
import { createProgressBars } from "../fetch/progressBars";
import { FETCHED_SOURCE_DIR } from "../source/sourceFolder";
import { packCoverage } from "../tiles/coverage";
import { runCommand } from "./runCommand";

const ADDRESSES: Addresses = {
  dataMall: DATAMALL_URL,
  routeKml: "https://www.lta.gov.sg/map/busService/bus_route_kml",
  oneMapTiles: "https://www.onemap.gov.sg/maps/tiles",
  oneMapLogo: "https://www.onemap.gov.sg/web-assets/images/logo/om_logo.png",
};

runCommand(async () => {
  const { values: flags } = parseArgs({ options: { "bus-only": { type: "boolean" } } });
  const setting = process.env.TIBA_DATA;
  const folder = setting && setting !== "sample" ? path.resolve(setting) : FETCHED_SOURCE_DIR;
  console.log(`Downloading into ${folder}. If this stops, run it again to carry on.`);

  const { onProgress, stop } = createProgressBars();
  await fetchSource(
    { addresses: ADDRESSES, accountKey: process.env.DATAMALL_ACCOUNT_KEY, wait: setTimeout, onProgress },
    {
      folder,
      date: singaporeWallClock(Date.now()).toISOString().slice(0, "yyyy-MM-dd".length),
      tilesFor: (stops) => (flags["bus-only"] ? [] : packCoverage(stops, "full")),
    },
  ).finally(stop);
  console.log('Done. "npm run data" builds from it.');
});
