import { DATAMALL_URL } from "@/services/datamall/dataMall";
import type { Upstream } from "../server/relayRoutes";

export interface Settings {
  port: number;
  /** Undefined without a DataMall key. */
  upstream: Upstream | undefined;
}

const DEFAULT_PORT = 8081;
const HIGHEST_PORT = 65_535;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const port = Number(environment.PORT?.trim() || DEFAULT_PORT);
  if (!Number.isInteger(port) || port < 0 || port > HIGHEST_PORT) {
    throw new Error(`PORT is "${environment.PORT}". Give a number up to ${HIGHEST_PORT}, or 0 for any free port.`);
  }
  const accountKey = environment.DATAMALL_ACCOUNT_KEY?.trim();
  return { port, upstream: accountKey ? { url: DATAMALL_URL, accountKey } : undefined };
}
