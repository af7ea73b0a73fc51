import { expect, type Page } from "@playwright/test";
import { PLACES } from "../../dev/controls/controls";
import { SAMPLE_STOPS, UNKNOWN_SERVICE_NO, UNKNOWN_STOP_CODE } from "../../dev/sample/landmarks";
import { aFavourite } from "../support/records";
import { seedBrowser, type Visit } from "../support/seedBrowser";

export interface ScreenState {
  name: string;
  path: string;
  seed?: Visit;
  /** The accessible names of the controls to click, in order. */
  clicks?: (string | RegExp)[];
  /** Typed into the screen's text field after the clicks. */
  input?: string;
  /** Visible once the state has been reached. */
  expectedText: string | RegExp;
}

const DEFAULT_SEED: Visit = {
  position: PLACES.Orchard,
  favourites: [aFavourite(), aFavourite({ label: "Grandmother’s place on Sunday afternoons", manualOrder: 1 })],
};
const OFFLINE: Visit = { controls: { network: "offline" } };
const PRO: Visit = { hasPro: true };

const STOP_PATH = `/stop/${SAMPLE_STOPS.orchard.code}`;
const ROUTE_PATH = `/service/14?stop=${SAMPLE_STOPS.orchard.code}`;
const MINUTES = /\d min/;

/** Every screen of the app on the sample network, with its main empty, offline and error states. */
export const SCREEN_STATES: ScreenState[] = [
  { name: "Glance", path: "/", expectedText: "to Clementi Int" },
  { name: "Glance, empty", path: "/", seed: { favourites: [] }, expectedText: "Nearest stops" },
  { name: "Glance, offline", path: "/", seed: OFFLINE, expectedText: "Offline" },
  { name: "Glance, failed", path: "/", seed: { controls: { api: "rubbish" } }, expectedText: "unavailable" },
  { name: "Glance, editing", path: "/", clicks: ["Edit"], expectedText: "Done" },
  { name: "Stop sheet", path: "/", clicks: [/^Work/], expectedText: "Ends here" },
  { name: "Stop sheet, over the map", path: STOP_PATH, expectedText: MINUTES },
  { name: "Stop sheet, first and last buses", path: STOP_PATH, clicks: ["First & last"], expectedText: /\d\d:\d\d/ },
  { name: "Stop sheet, offline", path: STOP_PATH, seed: OFFLINE, expectedText: "Ends here" },
  { name: "Stop sheet, not found", path: `/stop/${UNKNOWN_STOP_CODE}`, expectedText: "Stop not found" },
  { name: "Editor, with errors", path: STOP_PATH, clicks: ["Favourite", "Save"], expectedText: "Enter a label" },
  { name: "Route", path: ROUTE_PATH, expectedText: MINUTES },
  { name: "Route, all stops", path: ROUTE_PATH, clicks: ["Expand"], expectedText: "First bus" },
  { name: "Route, offline", path: ROUTE_PATH, seed: OFFLINE, expectedText: "Offline" },
  { name: "Route, not found", path: `/service/${UNKNOWN_SERVICE_NO}`, expectedText: "Service not found" },
  { name: "Map, style picker", path: "/map", clicks: ["Map style"], expectedText: "Satellite" },
  { name: "Map, incident", path: "/map", seed: { position: undefined }, clicks: [/^Accident:/], expectedText: "Since" },
  { name: "Search, nearby stops", path: "/search", expectedText: "Nearby stops" },
  { name: "Search, results", path: "/search", input: "14", expectedText: "Services" },
  { name: "Search, no results", path: "/search", input: "zzzz", expectedText: "No results" },
  { name: "Settings", path: "/settings", expectedText: "2 Mar 2026" },
  { name: "Settings, Pro", path: "/settings", seed: PRO, expectedText: "2 Mar 2026" },
  { name: "Map style", path: "/settings", clicks: [/^Map style/], expectedText: "Follow the theme" },
  { name: "About", path: "/settings", clicks: ["About"], expectedText: "Version" },
  { name: "Upgrade", path: "/pro", expectedText: "No subscription" },
  { name: "Widgets, locked", path: "/widgets", expectedText: "Requires Pro" },
  { name: "Widgets", path: "/settings", seed: PRO, clicks: ["Widgets"], expectedText: /Updated \d/ },
  {
    name: "Widgets, Stop in dark mode",
    path: "/widgets",
    seed: { ...PRO, settings: { theme: "dark", accent: "teal", widgetStopCode: SAMPLE_STOPS.orchard.code } },
    expectedText: /Updated \d/,
  },
  { name: "Widgets, stop search", path: "/widgets", seed: PRO, clicks: ["Choose a stop"], expectedText: "Nearby" },
  { name: "Link not found", path: "/unknown", expectedText: "Link not found" },
];

export async function openScreenState(page: Page, { path, seed, clicks = [], input, expectedText }: ScreenState) {
  await seedBrowser(page.context(), { ...DEFAULT_SEED, ...seed });
  await page.goto(path);
  for (const name of clicks) await page.getByLabel(name, { exact: true }).click();
  if (input) await page.getByRole("textbox").fill(input);
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
}
