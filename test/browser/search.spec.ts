import type { Page } from "@playwright/test";
import { metresBetween } from "@/domain/geo";
import { FONTS } from "@/theme/metrics";
import { PLACES } from "../../dev/controls/controls";
import { SAMPLE_STOPS } from "../../dev/sample/landmarks";
import { openBusData, sampleStop } from "../support/busData";
import { expect, test } from "./tiba";

const stopRows = (page: Page) => page.getByRole("button", { name: /, stop \d+, .*service/ });

async function expectNearest(page: Page, point) {
  const { stops } = await (await openBusData()).getCatalogue();
  const byDistance = [...stops].sort((left, right) => metresBetween(point, left) - metresBetween(point, right));
  await expect(stopRows(page)).toHaveText(byDistance.slice(0, 20).map(({ code }) => new RegExp(`${code}.*\\d k?m$`)));
}

test("acceptance 8: an empty field lists the 20 stops nearest the map's centre", async ({ page, tiba }) => {
  const centre = await sampleStop(SAMPLE_STOPS.serangoonStation);
  await tiba.open(`/stop/${centre.code}`, { position: PLACES.Orchard });
  await expect(tiba.button(/selected$/)).toBeVisible();
  await tiba.tab("Search").click();
  await expectNearest(page, centre);
});

test("nearby stops follow the rider before the map has been opened", async ({ page, tiba }) => {
  await tiba.open("/search", { position: PLACES.Tampines });
  await expectNearest(page, PLACES.Tampines);
  await tiba.setControl("Jurong East");
  await expectNearest(page, PLACES["Jurong East"]);
});

test('acceptance 9: typing "orch" lists stop names with it in bold', async ({ page, tiba }) => {
  await tiba.open("/");
  await tiba.button("Add from map or search").click();
  await expect(page.getByRole("textbox")).toBeFocused();
  await page.keyboard.type("orch");

  const row = tiba.button(/^Orchard Stn,/);
  await expect(row.getByText("Orch", { exact: true }).first()).toHaveCSS("font-family", FONTS.bold);
  await expect(row.getByText("Orchard Stn")).toHaveCSS("font-family", FONTS.regular);
});

test("both the Back button and the browser's return from a stop to the same query", async ({ page, tiba }) => {
  await tiba.open("/map");
  await tiba.tab("Search").click();
  await page.getByRole("textbox").fill("bedok interchange");

  for (const goBack of [() => page.goBack(), () => tiba.button("Back").click(), () => page.goBack()]) {
    await stopRows(page).first().click();
    await expect(page).toHaveURL(`/stop/${SAMPLE_STOPS.bedokInterchange.code}`);
    await expect(tiba.button(/^Bedok Int, .*selected$/)).toBeInViewport();
    await goBack();
    await expect(page).toHaveURL("/search");
    await expect(page.getByRole("textbox")).toHaveValue("bedok interchange");
  }
});

test("a service opens its route, and Back returns to the same query", async ({ page, tiba }) => {
  await tiba.open("/search");
  await page.getByRole("textbox").fill("bus 14");
  await tiba.button("Service 14, Bedok Int to Clementi Int and back").click();
  await expect(page).toHaveURL(/\/service\/14/);
  await tiba.button("Back").click();
  await expect(page.getByRole("textbox")).toHaveValue("bus 14");
});

test("a new key returns a scrolled list to its top, and keeps the keyboard", async ({ page, tiba }) => {
  await tiba.open("/search");
  await page.getByRole("textbox").fill("bl");
  await stopRows(page).nth(49).scrollIntoViewIfNeeded();
  await page.keyboard.type("k");
  await expect(tiba.heading("Stops")).toBeInViewport();
  await expect(page.getByRole("textbox")).toBeFocused();
});
