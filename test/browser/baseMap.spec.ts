import type { Page } from "@playwright/test";
import sharp from "sharp";
import { MAP_STYLE_NAMES } from "@/domain/map/mapStyle";
import { expect, test } from "./tiba";

/** A cold server draws every overview pack first. */
const DRAWING = { timeout: 150_000 };

test.setTimeout(2 * DRAWING.timeout);

const mapOn = (page: Page) => page.getByRole("group", { name: "Map", exact: true });

/** How many pixels change with the colour behind the tiles: any hole or seam. */
async function uncoveredPixels(page: Page) {
  const over = async (colour: string) => {
    const style = `body * { visibility: hidden } .leaflet-tile-loaded, .leaflet-tile-loaded * { visibility: visible }
      div.map-surface { visibility: visible; outline: none; background: ${colour} }`;
    return sharp(await mapOn(page).screenshot({ style }))
      .greyscale()
      .raw()
      .toBuffer();
  };
  const [black, white] = [await over("black"), await over("white")];
  return white.filter((shade, pixel) => Math.abs(shade - black[pixel]) > 32).length;
}

test("offline before it was ever opened, the map draws in every style", async ({ page, context, tiba }) => {
  await tiba.open("/");
  await tiba.waitForPreload();
  await context.setOffline(true);

  await tiba.tab("Map").click();
  await tiba.button("Map style").click();
  for (const style of Object.values(MAP_STYLE_NAMES)) {
    await tiba.radio(style).click();
    await expect.poll(() => uncoveredPixels(page)).toBe(0);
  }
});

test("zoomed right out on a narrow phone, the map has no blank margin or seam", async ({ page, tiba }) => {
  await page.setViewportSize({ width: 320, height: 844 });
  await page.emulateMedia({ reducedMotion: "reduce" });
  await tiba.open("/map");
  for (let step = 0; step < 8; step++) await mapOn(page).press("Minus");
  await expect.poll(() => uncoveredPixels(page), DRAWING).toBe(0);
});
