import type { Locator, Page } from "@playwright/test";
import { SAMPLE_STOPS } from "../../dev/sample/landmarks";
import { openBusData, sampleStop } from "../support/busData";
import { aFavourite, MORNING } from "../support/records";
import { placeBrowser } from "../support/seedBrowser";
import { wireBus, wireService } from "../support/wire";
import { expect, test } from "./tiba";

const { threeServices, orchard, cityHall } = SAMPLE_STOPS;

async function dragBy(page: Page, handle: Locator, distance: number) {
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + distance, { steps: 20 });
  await page.mouse.up();
}

async function saveFavourite(page: Page, label: string, serviceNos: string[]) {
  await page.getByRole("button", { name: "Favourite", exact: true }).click();
  for (const serviceNo of serviceNos) await page.getByRole("checkbox", { name: `Service ${serviceNo} ` }).click();
  await page.getByRole("textbox", { name: "Label" }).fill(label);
  await page.getByRole("button", { name: "Save" }).click();
}

test("acceptance 1: a fresh install shows the empty state, whose button opens Search", async ({ tiba }) => {
  await tiba.open();
  await expect(tiba.heading("No favourites yet")).toBeVisible();
  await tiba.button("Add from map or search").click();
  await expect(tiba.heading("Search")).toBeVisible();
});

test("acceptance 2: a new favourite shows the sooner of its two services", async ({ page, tiba }) => {
  const Services = [wireService("160", wireBus(9)), wireService("170", wireBus(4)), wireService("950", wireBus(1))];
  await page.clock.setFixedTime(MORNING);
  // Animations are timed by the clock, which is stopped.
  await page.emulateMedia({ reducedMotion: "reduce" });
  await page.route("**/v3/BusArrival*", (route) => route.fulfill({ json: { Services } }));
  await tiba.open(`/stop/${threeServices.code}`);
  await saveFavourite(page, "Work", ["160", "170"]);

  await expect(tiba.heading("Glance")).toBeVisible();
  await expect(tiba.button(/^Work,/)).toHaveAccessibleName(
    /\. Service 170 to [^:]+: 4 minutes[^;]*; then Service 160[^;]*$/,
  );
});

test("acceptance 3: a second favourite at one stop gets its own card", async ({ page, tiba }) => {
  await tiba.open("/", { favourites: [aFavourite({ serviceNos: ["160"] }, await sampleStop(threeServices))] });
  await tiba.button(/^Work,/).click();
  await saveFavourite(page, "Gym", ["950"]);
  await expect(tiba.button(/^Gym,.*Service 950/)).toBeVisible();
  await expect(tiba.button(/^Work,.*Service 160/)).toBeVisible();
  await page.reload();
  await expect(tiba.button(/^(Work|Gym),/)).toHaveCount(2);
});

test("acceptance 4: the order swaps on moving next to the far stop", async ({ context, tiba }) => {
  const [near, far] = await Promise.all([orchard, cityHall].map(sampleStop));
  const favourites = [aFavourite({ label: "Far" }, far), aFavourite({ label: "Near", manualOrder: 1 }, near)];
  await tiba.open("/", { favourites, position: { lat: near.lat + 0.0018, lon: near.lon } });
  const cards = tiba.button(/^(Near|Far),/);
  await expect(cards).toHaveText([/^Near.*200\sm/, /^Far.*\d\.\d\skm/]);
  await placeBrowser(context, far);
  await expect(cards).toHaveText([/^Far/, /^Near/]);
});

test("acceptance 5: in 30 s the sheet fetches twice more, and the ring starts again each time", async ({
  page,
  tiba,
}) => {
  await page.clock.install();
  await tiba.open(`/stop/${threeServices.code}`);
  const arc = tiba.button(/^Service 160 .*(minute|arriving)/).locator("path[stroke-dasharray]");
  const ringFill = () =>
    arc.evaluate((path) => {
      const { strokeDashoffset, strokeDasharray } = getComputedStyle(path);
      return 1 - parseFloat(strokeDashoffset) / parseFloat(strokeDasharray);
    });
  const runUntilRing = async (isThere: (fill: number) => boolean) => {
    while (!isThere(await ringFill())) await page.clock.runFor(125);
  };
  const now = () => page.evaluate(() => Date.now());

  await expect(arc).toBeAttached();
  await page.clock.pauseAt((await now()) + 14_000);
  await runUntilRing((fill) => fill < 0.2);
  const [start, askedBefore] = [await now(), tiba.stopsAsked.length];

  for (const fetches of [1, 2]) {
    await runUntilRing((fill) => fill > 0.8);
    await runUntilRing((fill) => fill < 0.2);
    expect(tiba.stopsAsked).toHaveLength(askedBefore + fetches);
  }
  expect(Math.abs((await now()) - start - 30_000)).toBeLessThan(3000);
});

test("only the cards in view ask for timings", async ({ page, tiba }) => {
  const { stops } = await (await openBusData()).getCatalogue();
  const favourites = stops
    .slice(0, 50)
    .map((stop, manualOrder) =>
      aFavourite({ label: `No. ${manualOrder}`, serviceNos: stop.serviceNos, manualOrder }, stop),
    );
  await tiba.open("/", { favourites });
  await expect.poll(() => [...new Set(tiba.stopsAsked)]).toEqual(stops.slice(0, 4).map((stop) => stop.code));

  await tiba.button(/^No\. 1,/).hover();
  await page.mouse.wheel(0, 900);
  await expect.poll(() => tiba.stopsAsked).toContain(stops[7].code);
  expect(tiba.stopsAsked).not.toContain(stops[10].code);
});

test("Edit reorders by drag, and a long press opens the editor", async ({ page, tiba }) => {
  await tiba.open("/", {
    favourites: ["Work", "Gym", "Home"].map((label, manualOrder) => aFavourite({ label, manualOrder })),
  });
  await tiba.button("Edit").click();
  await dragBy(page, page.getByLabel("Drag to reorder Work"), 230);
  await tiba.button("Done").click();
  await expect(tiba.button(/^(Work|Gym|Home),/)).toHaveText([/^Gym/, /^Home/, /^Work/]);

  await tiba.button(/^Home,/).hover();
  await page.mouse.down();
  await expect(page.getByRole("textbox", { name: "Label" })).toHaveValue("Home");
});

test("the sheet drags between its heights, and away", async ({ page, tiba }) => {
  await tiba.open("/", { favourites: [aFavourite()] });
  await tiba.button(/^Work,/).click();
  const sheet = page.getByRole("dialog");
  await dragBy(page, tiba.button("Expand"), -250);
  await expect.poll(async () => (await sheet.boundingBox()).height).toBeGreaterThan(740);
  await tiba.button("Collapse").click();
  await expect.poll(async () => (await sheet.boundingBox()).height).toBeLessThan(480);
  await dragBy(page, tiba.heading(orchard.name), 350);
  await expect(sheet).toBeHidden();
});
