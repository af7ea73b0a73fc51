import { itemAt } from "../lists";
import { pathThrough, pointsBetween } from "../plane/path";
import type { Point } from "../plane/point";
import { lineOf, reversed, type Junction, type Step, type Stretch } from "../roads/graph";
import type { RoadClass } from "../roads/road";
import { everydayPlans } from "./everydayPlans";
import { findWay, type Reluctance } from "./findWay";
import { createGazetteer } from "./gazetteer";
import { landmarkPlans } from "./landmarkPlans";
import type { Stop, Stops } from "./placeStops";
import { isExpress, type Plan } from "./plan";

export interface Call {
  stop: Stop;
  /** From the route's first stop. */
  metres: number;
}

export interface SampleRoute {
  calls: Call[];
  line: Point[];
}

export interface SampleService extends Pick<Plan, "serviceNo" | "operator" | "category"> {
  /** In direction order. */
  routes: SampleRoute[];
}

const STOPPING_RELUCTANCE: Partial<Record<RoadClass, number>> = { motorway: 8, secondary: 1.15, tertiary: 1.35 };

const EXPRESS_STREET_RELUCTANCE = 2.2;

/** Finds every service its way along the roads, and the stops on that way. */
export function runServices(stops: Stops, isAbroad: (point: Point) => boolean): SampleService[] {
  const served = new Set<Stretch>();
  const gazetteer = createGazetteer(stops, served, isAbroad);
  const express: Reluctance = ({ road }) => (road.class === "motorway" ? 1 : EXPRESS_STREET_RELUCTANCE);
  const stopping: Reluctance = ({ road }) => STOPPING_RELUCTANCE[road.class] ?? 1;

  function run({ via, runsBothWays, ...service }: Plan): SampleService {
    const way = findWay(via, isExpress(service.category) ? express : stopping);
    if (!runsBothWays) return { ...service, routes: [routeAlong(way, stops)] };
    for (const { stretch } of way) served.add(stretch);
    return { ...service, routes: [routeAlong(way, stops), routeAlong(way.map(reversed).reverse(), stops)] };
  }

  return [...landmarkPlans(gazetteer).map(run), ...Array.from(everydayPlans(gazetteer), run)];
}

function routeAlong(way: readonly Step[], { pairsOn, terminusAt }: Stops): SampleRoute {
  const calls: Call[] = [];
  let metres = 0;
  const callAtTerminus = (junction: Junction): void => {
    const stop = terminusAt.get(junction);
    if (stop) calls.push({ stop, metres });
  };

  callAtTerminus(itemAt(way, 0).from);
  for (const { stretch, isForward, to } of way) {
    const passed = (pairsOn.get(stretch) ?? []).map(({ along, forward, backward }) =>
      isForward
        ? { stop: forward, metres: metres + along }
        : { stop: backward, metres: metres + stretch.length - along },
    );
    calls.push(...(isForward ? passed : passed.reverse()));
    metres += stretch.length;
    callAtTerminus(to);
  }

  const [start, end] = [itemAt(calls, 0).metres, itemAt(calls, -1).metres];
  return {
    calls: calls.map((call) => ({ ...call, metres: call.metres - start })),
    line: pointsBetween(pathThrough(lineOf(way)), start, end),
  };
}
