// `npm run screenshots`: writes the README's images to docs/images/.
import path from "node:path";
import sharp from "sharp";
import { nearest } from "@/domain/geo";
import type { CatalogueStop } from "@/domain/network";
import { PLACES } from "../../dev/controls/controls";
import { PROJECT_ROOT } from "../../tools/paths";
import { openScreenState, type ScreenState } from "../browser/screenStates";
import { aFavourite } from "../support/records";
import { startPreview } from "../support/startPreview";

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, "docs/images");
const VIEWPORT = { width: 390, height: 844 };
const CLEMENTI = { lat: 1.3151, lon: 103.7652 };
const GAP_PIXELS = 40;
/** The server draws map tiles on demand, and the route screen spreads its requests over several seconds. */
const SETTLE_TIME_MS = 8000;

function createScreenStates(stops: CatalogueStop[]): Record<string, ScreenState[]> {
  const findStop = (position, serviceNo: string) =>
    nearest(
      stops.filter((stop) => stop.serviceNos.includes(serviceNo)),
      position,
      1,
    )[0].place;
  const workStop = findStop(PLACES.Orchard, "14");
  const favourites = [
    aFavourite({ label: "Work", serviceNos: ["7", "14"] }, workStop),
    aFavourite({ label: "Gym", serviceNos: ["10"] }, findStop(PLACES["Raffles Place"], "10")),
    aFavourite({ label: "Home", serviceNos: ["51"] }, findStop(CLEMENTI, "51")),
  ];

  const light = { favourites, position: PLACES.Orchard };
  const createDarkSeed = (accent) => ({ ...light, hasPro: true, settings: { theme: "dark", accent } as const });
  const routePath = `/service/14?stop=${workStop.code}`;
  return {
    light: [
      { name: "Glance", path: "/", seed: light, expectedText: "Work" },
      { name: "Stop sheet", path: `/stop/${workStop.code}`, seed: light, expectedText: workStop.name },
      { name: "Route", path: routePath, seed: { favourites }, expectedText: workStop.name },
      { name: "Search", path: "/search", seed: light, input: "orchard mrt", expectedText: workStop.name },
    ],
    dark: [
      { name: "Settings", path: "/settings", seed: createDarkSeed("teal"), expectedText: "Dark mode" },
      { name: "Map", path: "/map", seed: createDarkSeed("amber"), expectedText: "Map" },
      { name: "Stop ladder", path: routePath, seed: createDarkSeed("rose"), clicks: ["Expand"], expectedText: "km" },
      {
        name: "Widgets",
        path: "/settings",
        seed: createDarkSeed("indigo"),
        clicks: ["Widgets"],
        expectedText: "Updated",
      },
    ],
  };
}

async function captureScreen({ browser, url }, state: ScreenState): Promise<Buffer> {
  const page = await browser.newPage({ baseURL: url, viewport: VIEWPORT, deviceScaleFactor: 2 });
  await openScreenState(page, state);
  await page.waitForTimeout(SETTLE_TIME_MS);
  const screenshot = await page.getByRole("main").screenshot();
  await page.close();
  return screenshot;
}

async function writeScreenshots() {
  const preview = await startPreview("screenshots");
  await preview.warmUpTileWorkers();
  const { stops } = await preview.busData.getCatalogue();

  for (const [fileName, states] of Object.entries(createScreenStates(stops))) {
    const screenshots = [];
    for (const state of states) screenshots.push(await captureScreen(preview, state));
    const background = "#DDE2E9";
    await sharp(screenshots, { join: { across: screenshots.length, shim: GAP_PIXELS, background } })
      .extend({ top: GAP_PIXELS, right: GAP_PIXELS, bottom: GAP_PIXELS, left: GAP_PIXELS, background })
      .webp()
      .toFile(path.join(OUTPUT_DIRECTORY, `${fileName}.webp`));
    console.log(`${fileName}.webp: ${states.map((state) => state.name).join(", ")}`);
  }
  await preview.close();
  process.exit(0);
}

void writeScreenshots();
