import TinyQueue from "tinyqueue";
import { leastBy } from "../lists";
import { distance, type Point } from "../plane/point";
import { stepsAlong, type Junction, type Step, type Stretch } from "../roads/graph";

/** Somewhere that a route must go: into a terminus, or along a stretch of road. */
export type Waypoint = Junction | Stretch;

/** How much a route dislikes each metre of a stretch. At least 1. */
export type Reluctance = (stretch: Stretch) => number;

const RETRACING_PENALTY = 6;
const U_TURN_PENALTY = 1000;

export function positionOf(waypoint: Waypoint): Point {
  return "road" in waypoint ? waypoint.middle : waypoint;
}

/** A way through the waypoints in turn, which doubles back only where it has to. */
export function findWay(waypoints: readonly Waypoint[], reluctance: Reluctance): Step[] {
  const way: Step[] = [];
  const used = new Set(waypoints);
  let reached: Junction | undefined;

  const costOf = (stretch: Stretch): number => {
    const cost = stretch.length * reluctance(stretch);
    if (stretch === way.at(-1)?.stretch) return cost * U_TURN_PENALTY;
    return used.has(stretch) ? cost * RETRACING_PENALTY : cost;
  };

  function goTo(junction: Junction): void {
    const leg = reached ? cheapestWay(reached, junction, costOf) : [];
    for (const step of leg) used.add(step.stretch);
    way.push(...leg);
    reached = junction;
  }

  waypoints.forEach((waypoint, index) => {
    if (waypoint === waypoints[index - 1]) return;
    if (!("road" in waypoint)) return goTo(waypoint);
    const next = waypoints[index + 1];
    const step = leastBy(
      stepsAlong(waypoint),
      ({ from, to }) => (reached ? distance(reached, from) : 0) + (next ? distance(to, positionOf(next)) : 0),
    );
    goTo(step.from);
    way.push(step);
    reached = step.to;
  });
  return way;
}

interface Trail {
  junction: Junction;
  cost: number;
  /** The cost so far, and the least that can remain. */
  outlook: number;
  last?: { step: Step; trail: Trail };
}

/** A* search. */
function cheapestWay(start: Junction, goal: Junction, costOf: (stretch: Stretch) => number): Step[] {
  const queue = new TinyQueue<Trail>([{ junction: start, cost: 0, outlook: 0 }], (a, b) => a.outlook - b.outlook);
  const settled = new Set<Junction>();

  for (let trail = queue.pop(); trail; trail = queue.pop()) {
    if (trail.junction === goal) return stepsOf(trail);
    if (settled.has(trail.junction)) continue;
    settled.add(trail.junction);
    for (const step of trail.junction.exits) {
      if (settled.has(step.to)) continue;
      const cost = trail.cost + costOf(step.stretch);
      queue.push({ junction: step.to, cost, outlook: cost + distance(step.to, goal), last: { step, trail } });
    }
  }
  throw new Error(`No road leads from ${start.exits[0]?.stretch.road.name} to ${goal.exits[0]?.stretch.road.name}.`);
}

function stepsOf(trail: Trail): Step[] {
  const steps: Step[] = [];
  for (let { last } = trail; last; { last } = last.trail) steps.push(last.step);
  return steps.reverse();
}
