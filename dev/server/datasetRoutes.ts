import { Router, type RequestHandler } from "express";
import { BUNDLED_DATABASE_PATH, DATASET_PATH, DATASET_SCENARIOS, datasetPath, type DatasetScenario } from "./protocol";

/** The database that the preview starts on, and the update that it can download. */
export function datasetRoutes(bundledDatabase: Buffer, updateZip: Buffer): Router {
  const scenarios: Record<DatasetScenario, RequestHandler> = {
    good: (_request, response) => response.type("zip").send(updateZip),
    truncated: (_request, response) => response.type("zip").send(updateZip.subarray(0, updateZip.length / 2)),
    refused: (_request, response) => response.sendStatus(403),
  };

  const router = Router()
    .get(BUNDLED_DATABASE_PATH, (_request, response) => response.send(bundledDatabase))
    .get(DATASET_PATH, scenarios.good);
  for (const scenario of DATASET_SCENARIOS) router.get(datasetPath(scenario), scenarios[scenario]);
  return router;
}
