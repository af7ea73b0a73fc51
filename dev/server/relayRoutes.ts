import { Router, type Request, type RequestHandler } from "express";
import { SECOND } from "@/domain/time";
import { API_PATH, apiPath } from "./protocol";

/** Where real timings come from. */
export interface Upstream {
  url: string;
  accountKey: string;
}

const ENDPOINTS = ["/v3/BusArrival", "/TrafficIncidents"];
const LOOPBACK_NAMES = ["localhost", "127.0.0.1"];
const UPSTREAM_TIMEOUT = 10 * SECOND;

/** Passes the normal scenario's calls to DataMall, which a browser cannot call itself. The key stays in this process. */
export function relayRoutes(upstream: Upstream): Router {
  const endpoints = Router();
  for (const endpoint of ENDPOINTS) endpoints.get(endpoint, ownPageOnly, relay(upstream, endpoint));
  return Router().use([API_PATH, apiPath("normal")], endpoints);
}

const ownPageOnly: RequestHandler = (request, response, next) => {
  if (isFromOwnPage(request)) next();
  else response.status(403).type("text").send("Only the preview's own page may use its DataMall key.");
};

/** The host is checked too, since another site can point a name of its own at this machine. */
function isFromOwnPage(request: Request): boolean {
  const ownOrigin = `http://${request.host}`;
  return (
    LOOPBACK_NAMES.includes(request.hostname) &&
    (request.get("Origin") ?? ownOrigin) === ownOrigin &&
    ["same-origin", "none"].includes(request.get("Sec-Fetch-Site") ?? "none")
  );
}

function relay({ url, accountKey }: Upstream, endpoint: string): RequestHandler {
  return async (request, response) => {
    try {
      const answer = await fetch(url + endpoint + new URL(request.url, url).search, {
        headers: { AccountKey: accountKey },
        // A redirect would carry the key to wherever it leads.
        redirect: "error",
        signal: AbortSignal.timeout(UPSTREAM_TIMEOUT),
      });
      // The app needs an error's body to tell a quota fault, and that body can quote the key.
      const body = (await answer.text()).replaceAll(accountKey, "");
      response
        .status(answer.status)
        .type(answer.ok ? "json" : "text")
        .send(body);
    } catch {
      response.status(502).type("text").send("DataMall could not be reached.");
    }
  };
}
