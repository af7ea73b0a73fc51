import type { Page } from "@playwright/test";
import { MAX_MARKERS } from "@/domain/map/arrangeMarkers";
import { PLACES } from "../../dev/controls/controls";
import { SAMPLE_STOPS } from "../../dev/sample/landmarks";
import { placeBrowser } from "../support/seedBrowser";
import { expect, test } from "./tiba";

// With no glide, a drag moves the map by exactly its length.
test.use({ contextOptions: { reducedMotion: "reduce" } });

const CLUSTER = /^\d+ stops near/;
const surface = (page: Page) => page.getByRole("group", { name: "Map" });

async function dragDown(page: Page, points: number, midway = async () => {}) {
  await page.mouse.move(150, 200);
  await page.mouse.down();
  await page.mouse.move(150, 200 + points, { steps: 4 });
  await midway();
  await page.mouse.up();
}

test("two stops across a road can each be tapped, and stay in view above the sheet", async ({ tiba }) => {
  await tiba.open("/map", { position: PLACES.Orchard });
  for (const { name, code } of [SAMPLE_STOPS.orchard, SAMPLE_STOPS.oppositeOrchard]) {
    await tiba.button(`${name}, stop ${code}`).click();
    await expect(tiba.heading(name)).toBeVisible();
    await tiba.button(`${name}, stop ${code}, selected`).click({ trial: true });
  }
});

test("names show close up; further out stops are clustered, and a cluster zooms in", async ({ page, tiba }) => {
  await tiba.open("/map", { position: PLACES.Orchard });
  await surface(page).press("Equal");
  await expect(surface(page).getByText(SAMPLE_STOPS.oppositeOrchard.name)).toBeVisible();

  await surface(page).press("Minus");
  await surface(page).press("Minus");
  await surface(page).press("Minus");
  await expect(tiba.button(CLUSTER).first()).toBeAttached();
  expect(await surface(page).getByRole("button").count()).toBeLessThanOrEqual(MAX_MARKERS);
  await tiba.button(CLUSTER).first().press("Enter");
  await expect(tiba.button(CLUSTER)).toHaveCount(0);
});

test("a new fix never pulls the map from the rider, even in the middle of a drag", async ({ page, context, tiba }) => {
  await tiba.open("/map", { position: PLACES.Orchard });
  const stop = tiba.button(/^Orchard Stn,/);
  const rider = page.getByRole("img", { name: "You are here" });
  await stop.click({ trial: true });
  const before = await stop.boundingBox();

  await dragDown(page, 120, async () => {
    await placeBrowser(context, PLACES.Tampines);
    await expect(rider).not.toBeInViewport();
  });
  await expect.poll(async () => (await stop.boundingBox()).y - before.y).toBeCloseTo(120, -1);

  await tiba.button("My location").click();
  await expect(rider).toBeInViewport();
});

test("an incident shows its type, message and time, and the toggle hides them all", async ({ page, tiba }) => {
  await tiba.open("/map");
  await tiba.button(/^Accident:/).click();
  await expect(page.getByRole("dialog", { name: "Accident" })).toHaveText(
    /Since \d\d:\d\d · .* ago.*Avoid the left lane/,
  );

  await tiba.switch("Incidents").click();
  await expect(tiba.button(/^(Accident|Roadworks|Breakdown|Other incident):/)).toHaveCount(0);
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a style picked on the map outlasts a restart", async ({ page, tiba }) => {
  await tiba.open("/map");
  await tiba.button("Map style").click();
  await tiba.radio("Night").click();
  await page.reload();
  await tiba.button("Map style").click();
  await expect(tiba.radio("Night")).toBeChecked();
});

test("offline, a banner gives the time of the last fetch and stops still open", async ({ page, tiba }) => {
  await tiba.open("/map");
  await expect(tiba.button(/^Accident:/)).toBeVisible();
  await tiba.setControl("Flight mode");
  await expect(page.getByRole("status")).toHaveText(/Offline.*Last updated \d\d:\d\d/);
  await tiba.button(/^City Hall Stn,/).click();
  await expect(page.getByText("Live timings unavailable")).toBeVisible();
});
