import * as z from "zod/mini";
import { renumbered } from "../favourites/changes";
import { type Favourite, orderFavourites } from "../favourites/favourite";
import { MAP_STYLES } from "../map/mapStyle";
import { STOP_CODE } from "../network";
import type { Entitlement } from "../pro/entitlement";
import { ACCENTS, DEFAULT_SETTINGS, type Settings, THEME_CHOICES, TIME_FORMATS } from "../settings";
import type { RecordFormat } from "./recordFormat";

const text = z.string().check(z.minLength(1));
const stopCode = z.string().check(z.regex(STOP_CODE));
const timestamp = z.iso.datetime();
const toggle = z.boolean();

const favouriteSchema = z.object({
  id: text,
  label: text,
  stopCode,
  stopName: z.string(),
  stopPosition: z.object({ lat: z.number(), lon: z.number() }),
  serviceNos: z.array(text).check(z.minLength(1)),
  directions: z.array(
    z.object({ serviceNo: text, direction: z.literal([1, 2]), originCode: stopCode, destinationCode: stopCode }),
  ),
  manualOrder: z.int(),
  createdAt: timestamp,
});

export const FAVOURITES_FORMAT: RecordFormat<Favourite[]> = {
  key: "tiba.favourites",
  version: 1,
  empty: [],
  salvage(data) {
    if (!Array.isArray(data)) return { value: [], isWhole: false };
    const sound = data.flatMap((entry) => favouriteSchema.safeParse(entry).data ?? []);
    const distinct = [...new Map(sound.map((favourite) => [favourite.id, favourite])).values()];
    return { value: renumbered(orderFavourites(distinct, null)), isWhole: distinct.length === data.length };
  },
};

const settingSchemas: { [Name in keyof Settings]: z.ZodMiniType<Settings[Name]> } = {
  showBusType: toggle,
  showCrowd: toggle,
  timeFormat: z.enum(TIME_FORMATS),
  mapStyle: z.nullable(z.enum(MAP_STYLES)),
  showIncidents: toggle,
  sortBySoonest: toggle,
  theme: z.enum(THEME_CHOICES),
  accent: z.enum(ACCENTS),
  widgetStopCode: z.nullable(stopCode),
};

export const SETTINGS_FORMAT: RecordFormat<Settings> = {
  key: "tiba.settings",
  version: 1,
  empty: DEFAULT_SETTINGS,
  salvage(data) {
    const stored = z.record(z.string(), z.unknown()).safeParse(data).data;
    if (!stored) return { value: DEFAULT_SETTINGS, isWhole: false };
    const present = Object.entries(settingSchemas).filter(([name]) => name in stored);
    const sound = present.filter(([name, schema]) => schema.safeParse(stored[name]).success);
    return {
      value: { ...DEFAULT_SETTINGS, ...Object.fromEntries(sound.map(([name]) => [name, stored[name]])) },
      isWhole: sound.length === present.length,
    };
  },
};

const entitlementSchema = z.object({ isPro: toggle, productId: text, verifiedAt: timestamp, checkedAt: timestamp });

export const ENTITLEMENT_FORMAT: RecordFormat<Entitlement | null> = {
  key: "tiba.entitlement",
  version: 1,
  empty: null,
  salvage(data) {
    const parsed = entitlementSchema.safeParse(data);
    return { value: parsed.data ?? null, isWhole: parsed.success };
  },
};
