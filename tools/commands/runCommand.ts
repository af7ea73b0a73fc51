import { existsSync } from "node:fs";
import path from "node:path";
import { PROJECT_ROOT } from "../paths";

const ENV_FILE = path.join(PROJECT_ROOT, ".env");

/** Runs a command with the settings in .env. A failure ends it with one message and no stack. */
export function runCommand(command: () => Promise<void>): void {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  command().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
