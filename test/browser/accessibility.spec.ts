import { AxeBuilder } from "@axe-core/playwright";
import { enlargeText, findClippedText } from "../support/largeText";
import { openScreenState, SCREEN_STATES } from "./screenStates";
import { expect, test } from "./tiba";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"];

test.use({ contextOptions: { reducedMotion: "reduce" } });

test.describe("axe finds no WCAG violation", () => {
  for (const state of SCREEN_STATES) {
    test(state.name, async ({ page }) => {
      await openScreenState(page, state);
      const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
      expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
    });
  }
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
