import type { Direction } from "@/domain/network";
import type { LtaLists, LtaRouteStop, LtaService } from "../../../tools/dataset/ltaLists";
import { SAMPLE_DATES, SAMPLE_SERVICES, SAMPLE_STOPS } from "../landmarks";
import { itemAt, leastBy } from "../lists";
import { distance, toLatLon } from "../plane/point";
import { stemOf, type Stop } from "./placeStops";
import type { Call, SampleService } from "./runServices";
import { frequenciesOf, hoursAlong } from "./timetable";

type SampleDate = (typeof SAMPLE_DATES)[keyof typeof SAMPLE_DATES];

interface ListedRoute {
  service: SampleService;
  direction: Direction;
  calls: Call[];
}

type ServiceRow = LtaService & { OriginCode: string; DestinationCode: string };

/** The services, and the pair of stops, that each date lacks. */
const ABSENT: Record<SampleDate, { serviceNos: string[]; stem: number }> = {
  [SAMPLE_DATES.older]: {
    serviceNos: [SAMPLE_SERVICES.introduced, SAMPLE_SERVICES.alsoIntroduced],
    stem: stemOf(SAMPLE_STOPS.added.code),
  },
  [SAMPLE_DATES.newer]: {
    serviceNos: [SAMPLE_SERVICES.withdrawn, SAMPLE_SERVICES.alsoWithdrawn],
    stem: stemOf(SAMPLE_STOPS.removed.code),
  },
};

const CALLS_BETWEEN_SKIPS = 12;
const PARENT_ROUTE_METRES = 21_400;

/** DataMall's three lists as they stood on a date, with the faults that the real ones have. */
export function listsOn(date: SampleDate, services: readonly SampleService[]): LtaLists {
  const absent = ABSENT[date];
  const routes = services
    .filter(({ serviceNo }) => !absent.serviceNos.includes(serviceNo))
    .flatMap((service) =>
      service.routes.map(({ calls }, index): ListedRoute => ({
        service,
        direction: index === 0 ? 1 : 2,
        calls: calls.filter(({ stop }) => stemOf(stop.code) !== absent.stem),
      })),
    );
  const stops = new Set(routes.flatMap(({ calls }) => calls.map(({ stop }) => stop)));
  return {
    BusStops: [...stops].sort((left, right) => Number(left.code) - Number(right.code)).map(stopRow),
    BusServices: routes.flatMap(serviceRows),
    BusRoutes: routes.flatMap(routeRows),
  };
}

function stopRow(stop: Stop): LtaLists["BusStops"][number] {
  const { lat, lon } = toLatLon(stop);
  return { BusStopCode: stop.code, RoadName: stop.road, Description: stop.name, Latitude: lat, Longitude: lon };
}

function serviceRows({ service, direction, calls }: ListedRoute): ServiceRow[] {
  const [origin, destination] = [itemAt(calls, 0).stop, itemAt(calls, -1).stop];
  const row: ServiceRow = {
    ServiceNo: service.serviceNo,
    Operator: service.operator,
    Direction: direction,
    Category: service.category,
    OriginCode: origin.code,
    DestinationCode: destination.code,
    ...frequenciesOf(service, direction),
    LoopDesc: origin === destination ? leastBy(calls, ({ stop }) => -distance(stop, origin)).stop.road : "",
  };
  if (service.serviceNo !== SAMPLE_SERVICES.figureOfEight) return [row];
  return [row, { ...row, Direction: 2, OriginCode: "", DestinationCode: "" }];
}

function routeRows({ service, direction, calls }: ListedRoute): LtaRouteStop[] {
  const hoursAt = hoursAlong(service, direction);
  const skips = service.serviceNo === SAMPLE_SERVICES.skippedSequences;
  const startMetres = service.serviceNo === SAMPLE_SERVICES.distanceNotFromZero ? PARENT_ROUTE_METRES : 0;
  return calls.map(({ stop, metres }, index) => ({
    ServiceNo: service.serviceNo,
    Operator: service.operator,
    Direction: direction,
    StopSequence: index + 1 + (skips ? Math.floor(index / CALLS_BETWEEN_SKIPS) : 0),
    BusStopCode: stop.code,
    Distance: Math.round((startMetres + metres) / 100) / 10,
    ...hoursAt(metres),
  }));
}
