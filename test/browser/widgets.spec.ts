import { SAMPLE_STOPS } from "../../dev/sample/landmarks";
import { aFavourite } from "../support/records";
import { expect, test } from "./tiba";

const favourites = [aFavourite({ label: "Work" })];

test("Widget config is locked until Pro is bought", async ({ tiba }) => {
  await tiba.open("/widgets", { favourites });
  await expect(tiba.heading("Requires Pro")).toBeVisible();
  await expect(tiba.radio("Glance")).toBeHidden();

  await tiba.button("Upgrade to Pro").click();
  await expect(tiba.heading("Tiba Pro")).toBeVisible();
  await tiba.button("Upgrade to Pro").click();
  await tiba.button("Buy").click();

  await tiba.radio("Glance").click();
  await expect(tiba.button(/^Glance\. Updated \d\d:\d\d\. Work, .*Service 14 to .*: \d\d:\d\d/)).toBeVisible();
});

test("a stop found by search is previewed, kept, and opened from the preview", async ({ tiba, page }) => {
  const { code, name } = SAMPLE_STOPS.busiest;
  await tiba.open("/settings", { hasPro: true });
  await tiba.button("Widgets").click();
  await expect(tiba.button(/^No favourites yet/)).toBeVisible();

  await tiba.radio("Stop").click();
  await tiba.button("Choose a stop").click();
  await page.getByRole("textbox", { name: "Stop name, code or road" }).fill(` ${name.toUpperCase()}`);
  await tiba.button(new RegExp(`^${name}, stop ${code}`)).click();
  await expect(page.getByText(/^\+\d+ more$/)).toBeVisible();

  await page.reload();
  await expect(tiba.radio(new RegExp(`^${name}`))).toBeChecked();
  await tiba.button(`Open ${name}`).click();
  await expect(page).toHaveURL(`/stop/${code}`);
});

test("the preview keeps its timings offline", async ({ tiba, page }) => {
  await tiba.open("/widgets", { favourites, hasPro: true });
  await tiba.radio(/^Orchard Stn, stop \d+, Work$/).click();
  await expect(tiba.button(/^Orchard Stn\. Updated .*: \d\d:\d\d/)).toBeVisible();

  await tiba.setControl("Flight mode");
  await expect(tiba.button(/^Orchard Stn\. Offline · Updated .*: \d\d:\d\d/)).toBeVisible();
});
