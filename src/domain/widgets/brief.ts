import { isStopRemoved } from "../favourites/cardContent";
import type { Favourite } from "../favourites/favourite";
import type { Catalogue, StopCall } from "../network";
import type { Settings } from "../settings";
import { HOUR, type Instant } from "../time";

export const WIDGET_KINDS = ["glance", "stop"] as const;
export type WidgetKind = (typeof WIDGET_KINDS)[number];

export const FAVOURITES_SHOWN = 3;

export interface WidgetStop {
  code: string;
  name: string;
  isRemoved: boolean;
  calls: StopCall[];
}

/** All that the widgets need from the app, so that they never open its database or learn where the rider is. */
export interface WidgetBrief extends Pick<Settings, "theme" | "accent" | "showBusType" | "showCrowd"> {
  /** When Pro lapses unless the store is heard from again. Null without Pro. */
  proUntil: Instant | null;
  favourites: { favourite: Favourite; stop: WidgetStop }[];
  stop: WidgetStop | null;
}

export interface BriefFacts {
  /** In Glance's order. */
  favourites: readonly Favourite[];
  settings: Settings;
  proUntil: Instant | null;
  catalogue: Catalogue | undefined;
  callsAt: (stopCode: string) => StopCall[];
}

export function widgetBrief({ favourites, settings, proUntil, catalogue, callsAt }: BriefFacts): WidgetBrief {
  const { theme, accent, showBusType, showCrowd, widgetStopCode } = settings;
  const stopAt = (code: string, lastKnownName: string): WidgetStop => ({
    code,
    name: catalogue?.stopsByCode.get(code)?.name ?? lastKnownName,
    isRemoved: isStopRemoved(code, catalogue),
    calls: callsAt(code),
  });
  return {
    theme,
    accent,
    showBusType,
    showCrowd,
    // Rounded down, so that not every word from the store counts as a change.
    proUntil: proUntil && proUntil - (proUntil % HOUR),
    favourites: favourites
      .slice(0, FAVOURITES_SHOWN)
      .map((favourite) => ({ favourite, stop: stopAt(favourite.stopCode, favourite.stopName) })),
    stop: widgetStopCode ? stopAt(widgetStopCode, `Stop ${widgetStopCode}`) : null,
  };
}

/** The stops whose timings a widget shows, each once. */
export function stopsToAsk(kind: WidgetKind, brief: WidgetBrief): string[] {
  const stops = kind === "glance" ? brief.favourites.map(({ stop }) => stop) : [brief.stop];
  return [...new Set(stops.flatMap((stop) => (stop && !stop.isRemoved ? stop.code : [])))];
}
