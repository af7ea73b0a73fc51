import path from "node:path";
import * as z from "zod";
import { STOP_CODE } from "@/domain/network";
import { readSourceFile } from "../source/sourceFile";
import type { SourceFolder } from "../source/sourceFolder";

const text = z.string().trim();
const stopCode = text.regex(STOP_CODE);
const routeFields = { ServiceNo: text.min(1), Operator: text, Direction: z.literal([1, 2]) };

/** DataMall's three lists, by endpoint. */
export const LIST_SCHEMAS = {
  BusStops: z.array(
    z.object({ BusStopCode: stopCode, RoadName: text, Description: text, Latitude: z.number(), Longitude: z.number() }),
  ),
  BusServices: z.array(
    z.object({
      ...routeFields,
      Category: text,
      AM_Peak_Freq: text,
      AM_Offpeak_Freq: text,
      PM_Peak_Freq: text,
      PM_Offpeak_Freq: text,
      LoopDesc: text,
    }),
  ),
  BusRoutes: z.array(
    z.object({
      ...routeFields,
      StopSequence: z.int(),
      BusStopCode: text,
      Distance: z.number().nullable(),
      WD_FirstBus: text,
      WD_LastBus: text,
      SAT_FirstBus: text,
      SAT_LastBus: text,
      SUN_FirstBus: text,
      SUN_LastBus: text,
    }),
  ),
};

export type ListName = keyof typeof LIST_SCHEMAS;
export type LtaLists = { [Name in ListName]: z.infer<(typeof LIST_SCHEMAS)[Name]> };
export type LtaService = LtaLists["BusServices"][number];
export type LtaRouteStop = LtaLists["BusRoutes"][number];

export const LIST_NAMES: readonly ListName[] = ["BusStops", "BusServices", "BusRoutes"];

export function listsFolder(source: SourceFolder, date: string): string {
  return path.join(source.path, "bus", date);
}

export function listFile(folder: string, name: ListName): string {
  return path.join(folder, `${name}.json.gz`);
}

export function readLists(folder: string): LtaLists {
  return {
    BusStops: readSourceFile(listFile(folder, "BusStops"), LIST_SCHEMAS.BusStops),
    BusServices: readSourceFile(listFile(folder, "BusServices"), LIST_SCHEMAS.BusServices),
    BusRoutes: readSourceFile(listFile(folder, "BusRoutes"), LIST_SCHEMAS.BusRoutes),
  };
}
