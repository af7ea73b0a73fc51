// `npm run data:fetch`: downloads LTA's lists and route lines, and OneMap's tiles, into a source folder.
import path from "node:path";
import { setTimeout } from "node:timers/promises";
import { parseArgs } from "node:util";
import { Presets, SingleBar } from "cli-progress";
import { singaporeWallClock } from "@/domain/time";
import { DATAMALL_URL } from "@/services/datamall/dataMall";
import type { Addresses, FetchJob } from "../fetch/fetchJob";
import { fetchSource } from "../fetch/fetchSource";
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

  const bars = new Map<string, SingleBar>();
  const stopBars = (): void => bars.forEach((bar) => bar.stop());
  const onProgress: FetchJob["onProgress"] = (label, done, total) => {
    if (!bars.has(label)) {
      stopBars();
      bars.set(label, startBar(label, total));
    }
    bars.get(label)?.update(done);
  };

  await fetchSource(
    { addresses: ADDRESSES, accountKey: process.env.DATAMALL_ACCOUNT_KEY, wait: setTimeout, onProgress },
    {
      folder,
      date: singaporeWallClock(Date.now()).toISOString().slice(0, "yyyy-MM-dd".length),
      tilesFor: (stops) => (flags["bus-only"] ? [] : packCoverage(stops, "full")),
    },
  ).finally(stopBars);
  console.log('Done. "npm run data" builds from it.');
});

function startBar(label: string, total: number | null): SingleBar {
  const format = total === null ? `${label}: {value} rows` : `${label} {bar} {value}/{total}, {eta_formatted} left`;
  const bar = new SingleBar({ format, noTTYOutput: true, notTTYSchedule: 30_000 }, Presets.shades_classic);
  bar.start(total ?? Infinity, 0);
  return bar;
}
