import type { LtaLists, LtaRouteStop, LtaService } from "../ltaLists";

const codeOf = (stop: number) => String(stop).padStart(5, "0");

/** In rows of a hundred, about 400 m apart. */
export function ltaStops(count: number): LtaLists["BusStops"] {
  return Array.from({ length: count }, (_, stop) => ({
    BusStopCode: codeOf(stop),
    RoadName: `Road ${stop}`,
    Description: `Blk ${stop}`,
    Latitude: 1.25 + Math.floor(stop / 100) * 0.0036,
    Longitude: 103.62 + (stop % 100) * 0.0036,
  }));
}

export function ltaService(ServiceNo: string, fields: Partial<LtaService> = {}): LtaService {
  return {
    ServiceNo,
    Operator: "SBST",
    Direction: 1,
    Category: "TRUNK",
    AM_Peak_Freq: "08-10",
    AM_Offpeak_Freq: "12",
    PM_Peak_Freq: "-",
    PM_Offpeak_Freq: "00-00",
    LoopDesc: "",
    ...fields,
  };
}

export function ltaRoute(ServiceNo: string, stops: number[], distances?: (number | null)[]): LtaRouteStop[] {
  return stops.map((stop, index) => ({
    ServiceNo,
    Operator: "SBST",
    Direction: 1,
    StopSequence: 2 * index + 1,
    BusStopCode: codeOf(stop),
    Distance: distances ? distances[index] : index * 0.4,
    WD_FirstBus: "0530",
    WD_LastBus: "0041",
    SAT_FirstBus: "0600",
    SAT_LastBus: "2400",
    SUN_FirstBus: "-",
    SUN_LastBus: "-",
  }));
}
