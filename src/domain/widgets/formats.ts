import * as z from "zod/mini";
import type { Arrival } from "../arrivals/arrival";
import type { Favourite } from "../favourites/favourite";
import type { Answer } from "../feed/feed";
import { DAY_TYPES } from "../network";
import { ACCENTS, THEME_CHOICES } from "../settings";
import { FAVOURITES_FORMAT } from "../storage/formats";
import type { RecordFormat } from "../storage/recordFormat";
import type { WidgetBrief, WidgetKind } from "./brief";
import { disposableFormat } from "./disposableFormat";

const route = { serviceNo: z.string(), operator: z.string(), originCode: z.string(), destinationCode: z.string() };

const callSchema = z.object({
  ...route,
  direction: z.literal([1, 2]),
  sequence: z.int(),
  isLast: z.boolean(),
  destinationName: z.string(),
  loopVia: z.nullable(z.string()),
  hours: z.record(z.enum(DAY_TYPES), z.nullable(z.object({ first: z.int(), last: z.int() }))),
});

const stopSchema = z.object({ code: z.string(), name: z.string(), isRemoved: z.boolean(), calls: z.array(callSchema) });

const favouriteSchema = z.custom<Favourite>((entry) => FAVOURITES_FORMAT.salvage([entry]).isWhole);

const briefSchema = z.object({
  theme: z.enum(THEME_CHOICES),
  accent: z.enum(ACCENTS),
  showBusType: z.boolean(),
  showCrowd: z.boolean(),
  proUntil: z.nullable(z.int()),
  favourites: z.array(z.object({ favourite: favouriteSchema, stop: stopSchema })),
  stop: z.nullable(stopSchema),
});

export const BRIEF_FORMAT = disposableFormat<WidgetBrief | null>("tiba.widgets.brief", briefSchema, null);

const arrivalSchema = z.object({
  ...route,
  stopCode: z.string(),
  slot: z.int(),
  estimatedAt: z.int(),
  fetchedAt: z.int(),
  position: z.nullable(z.object({ lat: z.number(), lon: z.number() })),
  busType: z.nullable(z.enum(["single", "double", "bendy"])),
  load: z.nullable(z.enum(["seats", "standing", "limited"])),
  visit: z.int(),
  isScheduled: z.boolean(),
  hasWheelchairAccess: z.boolean(),
});

/** The last answer for each stop, by its code. */
export type HeldTimings = Record<string, Answer<Arrival[]>>;

const timingsSchema = z.record(z.string(), z.object({ value: z.array(arrivalSchema), fetchedAt: z.int() }));

/** One for each kind, since both kinds may refresh at once. */
export function timingsFormat(kind: WidgetKind): RecordFormat<HeldTimings> {
  return disposableFormat<HeldTimings>(`tiba.widgets.timings.${kind}`, timingsSchema, {});
}
