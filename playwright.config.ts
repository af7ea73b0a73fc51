import { defineConfig } from "@playwright/test";
import { LAUNCH_OPTIONS, PHONE } from "./test/support/chromium";

export default defineConfig({
  testDir: "test/browser",
  tsconfig: "./tsconfig.json",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  // Far from Singapore, to show that clock times do not follow the phone.
  use: { ...PHONE, launchOptions: LAUNCH_OPTIONS, baseURL: process.env.TIBA_URL, timezoneId: "America/New_York" },
  // TIBA_URL names a preview of the sample network that is already running. Otherwise the server's own line sets it.
  webServer: process.env.TIBA_URL
    ? undefined
    : { command: "npx tsx test/browser/serve.ts", wait: { stdout: /ready at (?<tiba_url>\S+)/ }, timeout: 600_000 },
});
