import { existsSync } from "node:fs";
import path from "node:path";
import { PROJECT_ROOT } from "../../tools/paths";
import type { Upstream } from "../server/relayRoutes";
import { DATAMALL_URL } from "../server/wire";

export interface Settings {
  port: number;
  /** Undefined without a DataMall key. */
  upstream: Upstream | undefined;
}

const DEFAULT_PORT = 8081;
const HIGHEST_PORT = 65_535;

/** Adds .env to the environment, where what is already set wins. */
export function loadEnvFile(): void {
  const file = path.join(PROJECT_ROOT, ".env");
  if (existsSync(file)) process.loadEnvFile(file);
}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const port = Number(environment.PORT?.trim() || DEFAULT_PORT);
  if (!Number.isInteger(port) || port < 0 || port > HIGHEST_PORT) {
    throw new Error(`PORT is "${environment.PORT}". Give a number up to ${HIGHEST_PORT}, or 0 for any free port.`);
  }
  const accountKey = environment.DATAMALL_ACCOUNT_KEY?.trim();
  return { port, upstream: accountKey ? { url: DATAMALL_URL, accountKey } : undefined };
}
