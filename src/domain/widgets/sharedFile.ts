import * as z from "zod/mini";
import { buildBoard } from "../arrivals/board";
import type { RouteEnds } from "../arrivals/direction";
import type { Favourite } from "../favourites/favourite";
import { linkUrl } from "../links";
import { type Appearance, appearanceFor, type Scheme } from "../pro/appearance";
import { compareServiceNos, isSameService } from "../serviceNumber";
import type { WidgetBrief, WidgetStop } from "./brief";
import { disposableFormat } from "./disposableFormat";
import type { WidgetPaint } from "./picture/parts";
import { callsBothWays, destinationName } from "./rows";

const routeSchema = z.object({
  serviceNo: z.string(),
  operatorCode: z.string(),
  endsHere: z.boolean(),
  /** Set only where the service calls both ways, and one of them is meant. */
  way: z.nullable(z.object({ originCode: z.string(), destinationCode: z.string(), destination: z.string() })),
});

const placeSchema = z.object({
  title: z.string(),
  stopCode: z.string(),
  stopName: z.string(),
  link: z.string(),
  isRemoved: z.boolean(),
  routes: z.array(routeSchema),
});

/** By the colour's name, or by an operator's code. */
const coloursSchema = z.record(z.string(), z.string());

const sharedFileSchema = z.object({
  baseUrl: z.string(),
  accountKey: z.string(),
  proUntil: z.nullable(z.int()),
  showBusType: z.boolean(),
  showCrowd: z.boolean(),
  light: coloursSchema,
  dark: coloursSchema,
  withoutPro: coloursSchema,
  favourites: z.array(placeSchema),
  stop: z.nullable(placeSchema),
});

type Route = z.infer<typeof routeSchema>;
type Place = z.infer<typeof placeSchema>;
export type SharedFile = z.infer<typeof sharedFileSchema>;
export type DataMallAccess = Pick<SharedFile, "baseUrl" | "accountKey">;

/** What the app leaves in the App Group. Its key is the file's name, and SharedFile.swift is its reader. */
export const SHARED_FILE_FORMAT = disposableFormat<SharedFile | null>("widgets.json", sharedFileSchema, null);

/** Settles everything that the app's rules decide, so that the iOS extension only fetches, picks and draws. */
export function sharedFile(
  brief: WidgetBrief,
  { baseUrl, accountKey }: DataMallAccess,
  paintFor: (appearance: Appearance) => WidgetPaint,
): SharedFile {
  const { proUntil, showBusType, showCrowd } = brief;
  const favourites = brief.favourites.map(({ favourite, stop }) =>
    placeAt(stop, favourite.label, chosenRoutes(favourite, stop)),
  );
  const stop = brief.stop && placeAt(brief.stop, brief.stop.name, everyRoute(brief.stop));
  const operators = [...favourites, stop].flatMap((place) => place?.routes ?? []).map((route) => route.operatorCode);
  const colours = (isPro: boolean, systemScheme: Scheme): Record<string, string> => {
    const paint = paintFor(appearanceFor(brief, isPro, systemScheme));
    return { ...Object.fromEntries(operators.map((code) => [code, paint.operatorColour(code)])), ...paint.colours };
  };
  return {
    baseUrl,
    accountKey: accountKey.trim(),
    proUntil,
    showBusType,
    showCrowd,
    light: colours(true, "light"),
    dark: colours(true, "dark"),
    withoutPro: colours(false, "light"),
    favourites,
    stop,
  };
}

function placeAt({ code, name, isRemoved }: WidgetStop, title: string, routes: Route[]): Place {
  return { title, stopCode: code, stopName: name, link: linkUrl({ to: "stop", stopCode: code }), isRemoved, routes };
}

function chosenRoutes({ serviceNos, directions }: Favourite, stop: WidgetStop): Route[] {
  // In number order, by which the extension breaks a tie.
  return [...serviceNos].sort(compareServiceNos).map((serviceNo) => {
    const isThisService = (other: { serviceNo: string }): boolean => isSameService(other.serviceNo, serviceNo);
    const chosen = directions.find(isThisService);
    const operatorCode = stop.calls.find(isThisService)?.operator ?? "";
    return { serviceNo, operatorCode, endsHere: false, way: chosen ? wayOf(chosen, stop) : null };
  });
}

function everyRoute(stop: WidgetStop): Route[] {
  const board = buildBoard(stop.calls, []);
  return board.map((row) => ({
    serviceNo: row.serviceNo,
    operatorCode: row.operator,
    endsHere: row.endsHere,
    way: callsBothWays(row, board) ? wayOf(row, stop) : null,
  }));
}

function wayOf({ originCode, destinationCode }: RouteEnds, stop: WidgetStop): Route["way"] {
  return { originCode, destinationCode, destination: destinationName(stop, destinationCode) ?? "" };
}
