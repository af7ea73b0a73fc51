import { test as base, expect, type Page } from "@playwright/test";
import { PRELOAD_TIMEOUT_MS, waitForPreload } from "../support/preload";
import { seedBrowser, type Visit } from "../support/seedBrowser";

export function riderOn(page: Page) {
  const named = (role) => (name: string | RegExp) => page.getByRole(role, { name, exact: true });
  const rider = {
    /** What the browser's console complained of. A test that expects a complaint takes it out. */
    complaints: [] as string[],
    /** The stop of each arrival request so far. */
    stopsAsked: [] as string[],
    button: named("button"),
    tab: named("tab"),
    radio: named("radio"),
    switch: named("switch"),
    heading: named("heading"),
    async open(path = "/", visit: Visit = {}) {
      await seedBrowser(page.context(), visit);
      await page.goto(path);
    },
    /** Also extends the test's timeout by `PRELOAD_TIMEOUT_MS`. */
    async waitForPreload() {
      base.info().setTimeout(base.info().timeout + PRELOAD_TIMEOUT_MS);
      await waitForPreload(page);
    },
    /** Picks an option in the preview's control panel. */
    async setControl(option: string) {
      await rider.button("Preview controls").click();
      await rider.radio(option).click();
      await rider.button("Preview controls").click();
    },
  };
  page.on("pageerror", (error) => rider.complaints.push(error.message));
  page.on(
    "console",
    (message) => ["error", "warning"].includes(message.type()) && rider.complaints.push(message.text()),
  );
  page.on("request", (request) => rider.stopsAsked.push(...new URL(request.url()).searchParams.getAll("BusStopCode")));
  return rider;
}

/** Every test also checks that the console stayed clean. */
export const test = base.extend<{ tiba: ReturnType<typeof riderOn> }>({
  tiba: [
    async ({ page }, provide) => {
      const rider = riderOn(page);
      await provide(rider);
      expect(rider.complaints).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
