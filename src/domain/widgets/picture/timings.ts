import type { Service } from "../../network";
import type { WidgetBus } from "../rows";
import { crowdBadge, symbol } from "./glyphs";
import { type BoxPart, disc, row, text, type TextPart, type WidgetPaint } from "./parts";

/** Android's widgets cannot give digits one width, so times are set in boxes that can hold the widest. */
const TIME_WIDTH = 45;
const BADGE_WIDTH = 14;

export function serviceNumber(service: Pick<Service, "serviceNo" | "operator">, paint: WidgetPaint): BoxPart {
  return row({ gap: 4 }, [
    disc(7, paint.operatorColour(service.operator)),
    text(service.serviceNo, service.serviceNo.length > 3 ? 12 : 14, "bold", paint.colours.text),
  ]);
}

export function clockTime(bus: WidgetBus, size: number, isStale: boolean, { colours }: WidgetPaint): TextPart {
  return text(bus.clock, size, "bold", isStale ? colours.muted : colours.text);
}

/** A time, then how full the bus is, or a clock face if it is timed from the timetable. */
export function timeWithBadge(bus: WidgetBus, isStale: boolean, paint: WidgetPaint): BoxPart {
  return row({}, [
    row({ width: TIME_WIDTH, justifyContent: "flex-end" }, [clockTime(bus, 14, isStale, paint)]),
    row({ width: BADGE_WIDTH, justifyContent: "flex-end" }, [
      bus.isScheduled && symbol("timetable", 11, paint.colours.muted),
      bus.load && crowdBadge(bus.load, isStale, paint),
    ]),
  ]);
}

export function noteText(note: string | null, { colours }: WidgetPaint): TextPart {
  return text(note ?? "–", 11, "medium", colours.muted);
}
