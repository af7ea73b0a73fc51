import { chromium } from "@playwright/test";
import { exportWebBuild } from "../../dev/commands/exportWebBuild";
import { prepareSource } from "../../dev/commands/launch";
import { exportedFrontEnd } from "../../dev/server/frontEnds";
import { startStandInServer } from "../../dev/server/startStandInServer";
import { openBusData } from "./busData";
import { LAUNCH_OPTIONS } from "./chromium";

/** Exports the optimised preview to `dev/dist/<buildName>`, serves it on a free port, and launches Chromium. */
export async function startPreview(buildName: string) {
  const source = await prepareSource();
  const frontEnd = exportedFrontEnd(await exportWebBuild(buildName));
  const server = await startStandInServer({ source, port: 0, frontEnd });
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  return {
    browser,
    url: server.url,
    source,
    warmUpTileWorkers: server.warmUpTileWorkers,
    busData: await openBusData(source),
    close: () => Promise.all([browser.close(), server.close()]),
  };
}
