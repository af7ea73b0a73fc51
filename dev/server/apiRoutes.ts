import { Router, type RequestHandler } from "express";
import { SECOND } from "@/domain/time";
import type { Feed } from "./feed";
import { API_PATH, API_SCENARIOS, apiPath, type ApiScenario } from "./protocol";
import { arrivalAnswer, incidentAnswer, QUOTA_FAULT } from "./wire";

/** Past the 8 s that the app waits. */
const SLOW_DELAY = 10 * SECOND;

/** DataMall's two live endpoints, once for each scenario. */
export function apiRoutes(feed: Feed): Router {
  const normal = feedRoutes(feed);
  const scenarios: Record<ApiScenario, RequestHandler> = {
    normal,
    slow: Router().use(delay, normal),
    refuse: (_request, response) => response.status(401).end(),
    rubbish: (_request, response) => response.type("html").send("<h1>Sign in to use this Wi-Fi network</h1>"),
    quota: (_request, response) => response.status(500).json(QUOTA_FAULT),
    night: feedRoutes({ ...feed, answerFor: async (stopCode) => arrivalAnswer(stopCode, []) }),
  };

  const router = Router().use(API_PATH, normal);
  for (const scenario of API_SCENARIOS) router.use(apiPath(scenario), scenarios[scenario]);
  return router;
}

function feedRoutes(feed: Feed): Router {
  return Router()
    .get("/v3/BusArrival", async (request, response) => {
      const stopCode = request.query.BusStopCode;
      if (typeof stopCode === "string") response.json(await feed.answerFor(stopCode, Date.now()));
      else response.status(403).type("html").send("<h1>Give one BusStopCode</h1>");
    })
    .get("/TrafficIncidents", async (request, response) => {
      const skip = Number(request.query.$skip ?? 0);
      if (Number.isInteger(skip) && skip >= 0) response.json(incidentAnswer(await feed.incidentsAt(Date.now()), skip));
      else response.status(400).type("text").send("$skip must be a whole number.");
    })
    .use((_request, response) => response.status(404).type("text").send("The requested API was not found"));
}

const delay: RequestHandler = (_request, response, next) => {
  const timer = setTimeout(next, SLOW_DELAY);
  response.once("close", () => clearTimeout(timer));
};
