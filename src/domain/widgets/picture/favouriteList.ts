import type { Size } from "../../map/camera";
import type { FavouriteRow, WidgetBus } from "../rows";
import { busTypeBadge, crowdBadge, symbol } from "./glyphs";
import { stopTarget } from "./header";
import { NARROW, PADDING } from "./metrics";
import { type BoxPart, column, row, text, type WidgetPaint, type WidgetPart } from "./parts";
import { clockTime, noteText, serviceNumber, timeWithBadge } from "./timings";

const TALLEST_ROW = 72;
const TWO_LINE_HEIGHT = 41;
const RULE = 1;

/** The rows share the height, and drop to one line each before any is left out. */
export function favouriteList(rows: readonly FavouriteRow[], { width, height }: Size, paint: WidgetPaint): BoxPart {
  const { colours } = paint;
  const rowHeight = Math.min(TALLEST_ROW, Math.floor(height / rows.length)) - RULE;
  const layouts = width < NARROW ? { low: bare, tall: stacked } : { low: oneLine, tall: full };
  const layOut = rowHeight < TWO_LINE_HEIGHT ? layouts.low : layouts.tall;
  const rule = row({ paddingLeft: PADDING }, [
    column({ width: width - 2 * PADDING, height: RULE, backgroundColor: colours.hairline }),
  ]);
  const line = (favourite: FavouriteRow): BoxPart =>
    row({ width, height: rowHeight, paddingLeft: PADDING, paddingRight: 2 }, [
      layOut(favourite, paint),
      stopTarget(
        { stopCode: favourite.stopCode, name: `${favourite.label}, ${favourite.stopName}` },
        rowHeight,
        symbol("open", 13, colours.muted),
      ),
    ]);
  return column(
    {},
    rows.flatMap((favourite) => [rule, line(favourite)]),
  );
}

function full(favourite: FavouriteRow, paint: WidgetPaint): BoxPart {
  const { colours } = paint;
  const [bus] = favourite.buses;
  const chip = { width: 62, height: 28, borderRadius: 8, backgroundColor: colours.field };
  return row({ flex: 1, gap: 6 }, [
    column({ flex: 1 }, [label(favourite, paint), text(favourite.stopName, 11, "medium", colours.muted)]),
    bus && row({ ...chip, justifyContent: "center" }, [serviceNumber(bus, paint)]),
    bus ? timeOverBadges(bus, favourite.isStale, paint) : noteText(favourite.note, paint),
  ]);
}

function stacked(favourite: FavouriteRow, paint: WidgetPaint): BoxPart {
  return column({ flex: 1 }, [label(favourite, paint), firstBus(favourite, paint)]);
}

function oneLine(favourite: FavouriteRow, paint: WidgetPaint): BoxPart {
  return row({ flex: 1, gap: 4 }, [column({ flex: 1 }, [label(favourite, paint)]), firstBus(favourite, paint)]);
}

function bare(favourite: FavouriteRow, paint: WidgetPaint): BoxPart {
  const { colours } = paint;
  const [bus] = favourite.buses;
  return row({ flex: 1, gap: 5 }, [
    column({ flex: 1 }, [text(favourite.label, 12, "semibold", colours.text)]),
    bus && text(bus.serviceNo, 12, "bold", colours.accent),
    bus ? clockTime(bus, 12, favourite.isStale, paint) : noteText(favourite.note, paint),
  ]);
}

function label(favourite: FavouriteRow, { colours }: WidgetPaint): WidgetPart {
  return text(favourite.label, 14, "semibold", colours.text);
}

function firstBus({ buses: [bus], isStale, note }: FavouriteRow, paint: WidgetPaint): WidgetPart {
  return bus ? row({ gap: 4 }, [serviceNumber(bus, paint), timeWithBadge(bus, isStale, paint)]) : noteText(note, paint);
}

function timeOverBadges(bus: WidgetBus, isStale: boolean, paint: WidgetPaint): BoxPart {
  return column({ width: 58, alignItems: "flex-end" }, [
    clockTime(bus, 18, isStale, paint),
    row({ gap: 4 }, [
      bus.isScheduled && text("Sched.", 10, "medium", paint.colours.muted),
      bus.busType && busTypeBadge(bus.busType, paint),
      bus.load && crowdBadge(bus.load, isStale, paint),
    ]),
  ]);
}
