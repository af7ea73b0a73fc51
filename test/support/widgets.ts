import type { Favourite } from "@/domain/favourites/favourite";
import { DAY } from "@/domain/time";
import type { WidgetBrief, WidgetStop } from "@/domain/widgets/brief";
import { aCall, aFavourite, MORNING } from "./records";

export function aWidgetStop(fields: Partial<WidgetStop> = {}): WidgetStop {
  const calls = [aCall(), aCall({ serviceNo: "65", operator: "GAS" })];
  return { code: "09041", name: "Orchard Stn", isRemoved: false, calls, ...fields };
}

export function aShownFavourite(fields: Partial<Favourite> = {}, stop = aWidgetStop()) {
  return { favourite: aFavourite({ stopCode: stop.code, stopName: stop.name, ...fields }), stop };
}

/** Service 14 calls here on its way to Bedok Int, and on its way back. */
export const WAY_BACK = { direction: 2, originCode: "84009", destinationCode: "17009" } as const;
export const BOTH_WAYS = aWidgetStop({ calls: [aCall(), aCall({ ...WAY_BACK, destinationName: "Clementi Int" })] });

export function aBrief(fields: Partial<WidgetBrief> = {}): WidgetBrief {
  return {
    theme: "system",
    accent: "blue",
    showBusType: true,
    showCrowd: true,
    proUntil: MORNING + 7 * DAY,
    favourites: [aShownFavourite({ serviceNos: ["14", "65"] })],
    stop: aWidgetStop(),
    ...fields,
  };
}
