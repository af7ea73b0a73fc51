import type { Dataset, RouteStopRow } from "@/domain/dataset/dataset";
import type { FittedRoute } from "../lines/fitRoutes";
import type { Network } from "./normalise";

export function toDataset(datasetDate: string, { stops, services }: Network, routes: readonly FittedRoute[]): Dataset {
  return {
    datasetDate,
    stops: stops.map(({ code, name, road, lat, lon }) => [code, name, road, lat, lon]),
    services: services.map(({ serviceNo, operator, category }) => [serviceNo, operator, category]),
    routes: routes.map((route) => [route.serviceNo, route.direction, route.loopVia, route.headways, route.shape]),
    routeStops: routes.flatMap(({ serviceNo, direction, calls }) =>
      calls.map(({ stop, distanceKm, shapeIndex, hours }, index): RouteStopRow => {
        return [serviceNo, direction, index + 1, stop.code, distanceKm, shapeIndex, hours];
      }),
    ),
  };
}
