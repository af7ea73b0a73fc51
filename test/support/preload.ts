import { expect, type Page } from "@playwright/test";

/** With an empty cache, the server renders all four overview packs before the preview finishes loading. */
export const PRELOAD_TIMEOUT_MS = 300_000;

/** Waits until the preview has downloaded the code and data that a phone would already hold. */
export async function waitForPreload(page: Page) {
  await expect(page.getByLabel("Preview controls")).not.toContainText("Loading", { timeout: PRELOAD_TIMEOUT_MS });
}
