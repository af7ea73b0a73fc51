import sharp from "sharp";
import { SAMPLE_SERVICES, SAMPLE_STOPS } from "../../dev/sample/landmarks";
import { aFavourite } from "../support/records";
import { expect, riderOn, test } from "./tiba";

test("acceptance 10: with no network, a service is found and its route is drawn on the map", async ({
  page,
  context,
  tiba,
}) => {
  await tiba.open("/", { favourites: [aFavourite()] });
  await tiba.waitForPreload();
  await context.setOffline(true);

  await tiba.tab("Search").click();
  await page.getByRole("textbox").fill(SAMPLE_SERVICES.longest);
  await tiba.button(new RegExp(`^Service ${SAMPLE_SERVICES.longest}\\b`)).click();
  await expect(page.getByText(/Stop 1 of \d+/)).toBeVisible();
  await expect(page.getByText("Offline", { exact: true }).filter({ visible: true }).first()).toBeVisible();

  // A blank map is one colour. Land, water, roads and names are many.
  const tilesAlone = {
    clip: { x: 0, y: 110, width: 390, height: 220 },
    style: ".leaflet-overlay-pane, .leaflet-marker-pane { display: none }",
  };
  await expect.poll(async () => (await sharp(await page.screenshot(tilesAlone)).stats()).entropy).toBeGreaterThan(2);
});

test("acceptance 12: a truncated dataset gives an error and leaves the date as it was", async ({ page, tiba }) => {
  await tiba.open("/settings", { controls: { dataset: "truncated" } });
  await tiba.button("Update bus data").click();
  await expect(page.getByText("The download was cut short. Try again.")).toBeVisible();
  await page.reload();
  await expect(page.getByText("2 Mar 2026")).toHaveCount(2);
});

test("an update reaches an open Search, and outlasts a reload", async ({ page, tiba }) => {
  const result = tiba.button(new RegExp(`stop ${SAMPLE_STOPS.added.code}`));
  await tiba.open("/search");
  await page.getByRole("textbox").fill(SAMPLE_STOPS.added.name);
  await tiba.tab("Settings").click();
  await tiba.button("Update bus data").click();
  await expect(page.getByText("What changed")).toBeVisible({ timeout: 60_000 });
  await tiba.tab("Search").click();
  await expect(result).toBeVisible();

  await page.goto("/settings");
  await expect(page.getByText("7 Sep 2026")).toBeVisible();
});

test("the preview survives a reload at any moment, and a second tab", async ({ page, context, tiba }) => {
  const withDestination = /^Work,.*Service 14 to /;
  await tiba.open("/", { favourites: [aFavourite()] });
  for (const delay of [0, 150, 300, 600, 1200]) {
    await page.waitForTimeout(delay);
    await page.reload();
  }
  await expect(tiba.button(withDestination)).toBeVisible();

  const secondPage = await context.newPage();
  const second = riderOn(secondPage);
  await secondPage.goto("/");
  await expect(second.button(withDestination)).toBeVisible();
  expect(second.complaints).toEqual([]);
});
