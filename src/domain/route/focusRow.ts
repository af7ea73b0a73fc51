import type { Arrival } from "../arrivals/arrival";
import { type BoardRow, buildBoard } from "../arrivals/board";
import type { ServiceDetails, StopCall } from "../network";
import { isSameService } from "../serviceNumber";
import type { Focus } from "./focus";
import type { Track } from "./track";

/** The row that a stop's own board has for this service and direction, unless the route only ends there. */
export function boardRowOf({ service, route }: Track, stopCode: string, arrivals: Arrival[]): BoardRow | undefined {
  const buses = arrivals.filter((bus) => isSameService(bus.serviceNo, service.serviceNo));
  return buildBoard(callsAt(service, stopCode), buses).find((row) => row.direction === route.direction);
}

/** That row, with only the buses that are coming for this visit. */
export function focusRow({ track, call }: Focus, arrivals: Arrival[]): BoardRow {
  const row = call === track.last ? undefined : boardRowOf(track, call.stop.code, arrivals);
  return row ? { ...row, arrivals: row.arrivals.filter((bus) => visitOf(bus, row) === call.visit) } : finalRow(track);
}

/** LTA may count more visits than the bus data knows of. */
export function visitOf(bus: Arrival, row: BoardRow): number {
  return Math.min(bus.visit, row.calls.length);
}

function callsAt({ serviceNo, operator, routes }: ServiceDetails, stopCode: string): StopCall[] {
  return routes.flatMap(({ direction, loopVia, calls }) =>
    calls
      .filter(({ stop }) => stop.code === stopCode)
      .map(({ stop, sequence, hours }) => {
        const destination = calls.at(-1)?.stop ?? stop;
        return {
          serviceNo,
          operator,
          direction,
          sequence,
          isLast: sequence === calls.length,
          originCode: calls[0]?.stop.code ?? stopCode,
          destinationCode: destination.code,
          destinationName: destination.name,
          loopVia,
          hours,
        };
      }),
  );
}

function finalRow({ service: { serviceNo, operator }, route, first, last }: Track): BoardRow {
  return {
    key: serviceNo,
    serviceNo,
    operator,
    direction: route.direction,
    originCode: first.stop.code,
    destinationCode: last.stop.code,
    loopVia: null,
    calls: [],
    endsHere: true,
    arrivals: [],
  };
}
