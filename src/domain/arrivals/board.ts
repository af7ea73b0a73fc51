import { groupBy } from "../collections";
import type { Direction, StopCall } from "../network";
import { compareServiceNos, serviceKey } from "../serviceNumber";
import type { Instant } from "../time";
import type { Arrival } from "./arrival";
import { type Queue, queuesOf, type RouteEnds, runsAlong, takesPassengers } from "./direction";
import { nextArrivals } from "./timing";

/** One service in one direction at one stop. */
export interface BoardRow extends RouteEnds {
  key: string;
  serviceNo: string;
  operator: string;
  /** Null for buses that the bus data does not know of. */
  direction: Direction | null;
  /** Set at the stop where a loop starts, since its destination there says nothing. */
  loopVia: string | null;
  /** The calls at which riders board. A route that comes back past the stop has several. */
  calls: StopCall[];
  endsHere: boolean;
  arrivals: Arrival[];
}

/** A stop's rows in natural number order: every service that calls there, and every bus that LTA reports. */
export function buildBoard(calls: readonly StopCall[], arrivals: readonly Arrival[]): BoardRow[] {
  const callsByService = groupBy(calls, (call) => serviceKey(call.serviceNo));
  const queuesByService = groupBy(queuesOf(arrivals.filter(takesPassengers)), ([bus]) => serviceKey(bus.serviceNo));
  return [...new Set([...callsByService.keys(), ...queuesByService.keys()])]
    .sort(compareServiceNos)
    .flatMap((service) =>
      serviceRows(callsByService.get(service) ?? [], queuesByService.get(service) ?? []).map((row, index) => ({
        ...row,
        key: `${service}/${index}`,
      })),
    );
}

/** Rows with no bus keep their order, at the end. */
export function sortBySoonest(rows: readonly BoardRow[], now: Instant): BoardRow[] {
  const dueAt = (row: BoardRow): Instant => nextArrivals(row.arrivals, now)[0]?.estimatedAt ?? Number.MAX_SAFE_INTEGER;
  return [...rows].sort((left, right) => dueAt(left) - dueAt(right));
}

export function endsElsewhere(bus: Arrival, row: RouteEnds): boolean {
  return bus.destinationCode !== "" && bus.destinationCode !== row.destinationCode;
}

type UnkeyedRow = Omit<BoardRow, "key">;

function serviceRows(calls: readonly StopCall[], queues: readonly Queue[]): UnkeyedRow[] {
  const boarding = calls.filter((call) => !call.isLast);
  const rows = [...groupBy(boarding, (call) => call.direction).values()].map((group) => routeRow(group[0], group));
  const onlyMatch = rows.length === 1 && queues.length === 1 ? rows[0] : undefined;

  for (const queue of queues) {
    const row = onlyMatch ?? rows.find((candidate) => candidate.arrivals.length === 0 && runsAlong(queue, candidate));
    if (row) row.arrivals = queue;
    else rows.push(unlistedRow(queue));
  }
  return rows.length > 0 ? rows : calls.slice(0, 1).map((call) => routeRow(call, []));
}

function routeRow(call: StopCall, boarding: StopCall[]): UnkeyedRow {
  const { serviceNo, operator, direction, originCode, destinationCode } = call;
  return {
    serviceNo,
    operator,
    direction,
    originCode,
    destinationCode,
    loopVia: call.sequence === 1 ? call.loopVia : null,
    calls: boarding,
    endsHere: boarding.length === 0,
    arrivals: [],
  };
}

function unlistedRow(queue: Queue): UnkeyedRow {
  const [{ serviceNo, operator, originCode, destinationCode }] = queue;
  const unknown = { direction: null, loopVia: null, calls: [], endsHere: false };
  return { serviceNo, operator, originCode, destinationCode, ...unknown, arrivals: queue };
}
