import type { Page } from "@playwright/test";
import { SAMPLE_SERVICES, SAMPLE_STOPS, THREE_SERVICES } from "../../dev/sample/landmarks";
import { enlargeText } from "../support/largeText";
import { expect, test } from "./tiba";

const { orchard, threeServices } = SAMPLE_STOPS;
const TRUNK_AT_ORCHARD = `/service/${SAMPLE_SERVICES.trunk}?stop=${orchard.code}`;

const focusStop = (page: Page) => page.getByRole("button", { name: /, \d{5}, Stop \d+ of \d+$/ });
const timings = (page: Page) => page.getByRole("group", { name: /^Service \w+( to .+)?: / });
const map = (page: Page) => page.getByRole("group", { name: "Map", exact: true });

test("acceptance 6: from sequence 10, next twice and previous once shows the timings of sequence 11", async ({
  page,
  tiba,
}) => {
  await tiba.open(`/service/${SAMPLE_SERVICES.trunk}`);
  await tiba.button("Expand").click();
  await tiba.button(/, stop 10 of \d+, .* from the start$/).click();
  await tiba.button("Collapse").click();
  await expect(focusStop(page)).toHaveAccessibleName(/Stop 10 of/);

  for (const step of ["Next stop", "Next stop", "Previous stop"]) await tiba.button(step).click();
  await expect(focusStop(page)).toHaveAccessibleName(/Stop 11 of/);
  await expect(timings(page)).toHaveAccessibleName(/^Service 14 to Clementi Int: (arriving|\d+ minute)/);
  expect(tiba.stopsAsked).toContain((await focusStop(page).getAttribute("aria-label")).match(/\d{5}/)[0]);
});

test("acceptance 7: three taps on Next service come back to the first of three", async ({ page, tiba }) => {
  const [first, second, third] = THREE_SERVICES;
  await tiba.open(`/stop/${threeServices.code}`);
  await tiba.button(new RegExp(`^Service ${first}\\b`)).click();
  await expect(tiba.button("Previous service")).toContainText(third);
  await expect(tiba.button("Next service")).toContainText(second);

  for (const serviceNo of [second, third, first]) {
    await tiba.button("Next service").click();
    await expect(tiba.heading(`Service ${serviceNo}`)).toBeVisible();
    await expect(focusStop(page)).toContainText(threeServices.name);
    await expect(page).toHaveURL(`/service/${serviceNo}?stop=${threeServices.code}`);
  }
  await page.goBack();
  await expect(page).toHaveURL(`/stop/${threeServices.code}`);
});

test("a stop tapped on the map becomes the focus, which opens its Stop sheet", async ({ page, tiba }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  // At night no bus moves the camera.
  await tiba.open(TRUNK_AT_ORCHARD, { controls: { api: "night" }, settings: { showIncidents: false } });
  const sequence = Number((await focusStop(page).getAttribute("aria-label")).match(/Stop (\d+) of/)[1]);
  await map(page)
    .getByRole("button", { name: `, stop ${sequence - 1} of` })
    .click();
  await expect(focusStop(page)).toHaveAccessibleName(new RegExp(`Stop ${sequence - 1} of`));
  await tiba.button(/^All buses at /).click();
  await expect(tiba.button("Favourite")).toBeVisible();
});

test("a dragged map is the rider's until they ask for the stop again", async ({ page, tiba }) => {
  await tiba.open(TRUNK_AT_ORCHARD);
  await expect(tiba.button(/^All buses at /)).toBeVisible();
  await page.mouse.move(40, 200);
  await page.mouse.down();
  await page.mouse.move(380, 200, { steps: 6 });
  await page.mouse.up();
  await tiba.button("Show this stop").click();
  await expect(tiba.button(/^All buses at /)).toBeInViewport();
  await expect(tiba.button("Show this stop")).toBeHidden();
});

test("the ladder opens at the focus stop and follows it", async ({ page, tiba }) => {
  await tiba.open(TRUNK_AT_ORCHARD);
  await tiba.button("Expand").click();
  const selected = page.getByRole("group", { name: "All stops" }).getByRole("button", { name: /selected$/ });
  await expect(selected).toBeInViewport();
  for (let step = 0; step < 10; step++) await tiba.button("Previous stop").click();
  const [place] = (await focusStop(page).getAttribute("aria-label")).match(/ \d+ of \d+/);
  await expect(selected).toHaveAccessibleName(new RegExp(place));
  await expect(selected).toBeInViewport();
});

test("at 320 points with 200% text the timings and controls stay in the viewport", async ({ page, tiba }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await tiba.open(TRUNK_AT_ORCHARD);
  await expect(timings(page)).toHaveAccessibleName(/minute/);
  await enlargeText(page);
  await expect(timings(page)).toBeInViewport({ ratio: 0.5 });
  for (const name of ["Back", "Previous service", "Next service", "Previous stop", "Next stop"]) {
    await tiba.button(name).click({ trial: true });
  }
});
