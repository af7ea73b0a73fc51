import { spawn, type StdioOptions } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { PROJECT_ROOT } from "../../tools/paths";

export const DEV_PROJECT = path.join(PROJECT_ROOT, "dev");

const EXPO_ENVIRONMENT = {
  // Expo's CLI calls no service of its own and opens no window.
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
  // The app's config would build the key into the bundle.
  DATAMALL_ACCOUNT_KEY: "",
};

interface ExpoOptions {
  environment?: Record<string, string>;
  stdio: StdioOptions;
}

/** Runs Expo's CLI on the dev entry until it ends, or this process does. Rejects if it fails. */
export async function runExpo(args: readonly string[], { environment, stdio }: ExpoOptions): Promise<void> {
  const child = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: DEV_PROJECT,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
    stdio,
  });
  process.once("exit", () => child.kill());
  await once(child, "exit");
  if (child.exitCode !== 0) throw new Error(`"expo ${args[0]}" ended with ${child.signalCode ?? child.exitCode}.`);
}
