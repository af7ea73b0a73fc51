import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { enlargeText, findClippedText } from "../support/largeText";
import { openScreenState, SCREEN_STATES } from "./screenStates";
import { expect, test } from "./tiba";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"];

async function findViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test.use({ contextOptions: { reducedMotion: "reduce" } });

test.describe("axe finds no WCAG violation", () => {
  for (const state of SCREEN_STATES) {
    test(state.name, async ({ page }) => {
      await openScreenState(page, state);
      expect(await findViolations(page)).toEqual([]);
    });
  }

  test("Route, with 200% text at a width of 320 points", async ({ page }) => {
    const routeState = SCREEN_STATES.find(({ name }) => name === "Route");
    await page.setViewportSize({ width: 320, height: 568 });
    await openScreenState(page, routeState);
    await enlargeText(page);
    expect(await findViolations(page)).toEqual([]);
  });
});

test.describe("200% text is not clipped at a width of 320 points", () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const state of SCREEN_STATES) {
    test(state.name, async ({ page }) => {
      await openScreenState(page, state);
      await enlargeText(page);
      await expect.poll(() => findClippedText(page)).toEqual([]);
    });
  }
});
