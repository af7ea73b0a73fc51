import { ARRIVALS_SHOWN } from "../../arrivals/timing";
import type { Size } from "../../map/camera";
import type { ServiceRow } from "../rows";
import { PADDING } from "./metrics";
import { type BoxPart, column, row, text, type WidgetPaint } from "./parts";
import { BADGE_WIDTH, noteText, serviceNumber, TIME_WIDTH, timeWithBadge } from "./timings";

const ROW_HEIGHT = { least: 24, most: 36 };
const GUTTER = 12;
const SERVICE_WIDTH = 47;
const LATER_TIME_WIDTH = 39;
const DESTINATION_WIDTH = 60;
const LEAST_CELL_WIDTH = SERVICE_WIDTH + TIME_WIDTH + BADGE_WIDTH;

export interface Grid {
  cell: Size;
  rowsPerColumn: number;
  shown: ServiceRow[];
  leftOut: number;
}

/** Takes the fewest columns that hold every service. Failing that, the last cell counts the rest. */
export function fitGrid(rows: readonly ServiceRow[], { width, height }: Size): Grid {
  const span = width - 2 * PADDING + GUTTER;
  // A note, or the destination that tells two directions apart, needs the room of a second time.
  const needsWords = rows.some(({ callsBothWays, note }) => callsBothWays || note);
  const leastWidth = LEAST_CELL_WIDTH + (needsWords ? LATER_TIME_WIDTH - GUTTER : 0);
  const mostColumns = Math.max(1, Math.floor(span / (leastWidth + GUTTER)));
  const mostRows = Math.max(1, Math.floor(height / ROW_HEIGHT.least));

  const wanted = Math.max(1, rows.length);
  const columns = Math.min(mostColumns, Math.ceil(wanted / mostRows));
  const rowsPerColumn = Math.min(mostRows, Math.ceil(wanted / columns));
  const cells = columns * rowsPerColumn;
  const shown = rows.slice(0, rows.length > cells ? cells - 1 : cells);
  const cell = {
    width: Math.floor(span / columns) - GUTTER,
    height: Math.min(ROW_HEIGHT.most, Math.floor(height / rowsPerColumn)),
  };
  return { cell, rowsPerColumn, shown, leftOut: rows.length - shown.length };
}

export function serviceGrid({ cell, rowsPerColumn, shown, leftOut }: Grid, paint: WidgetPaint): BoxPart {
  const { colours } = paint;
  const face = { width: cell.width, height: cell.height - 1 };
  const faces = shown.map((service) => serviceCell(service, face, paint));
  if (leftOut > 0) faces.push(row(face, [text(`+${leftOut} more`, 12, "semibold", colours.accent)]));

  const rule = column({ width: cell.width, height: 1, backgroundColor: colours.hairline });
  const columns = Array.from({ length: Math.ceil(faces.length / rowsPerColumn) }, (_, index) =>
    faces.slice(index * rowsPerColumn, (index + 1) * rowsPerColumn).flatMap((part) => [rule, part]),
  );
  return row(
    { paddingLeft: PADDING, gap: GUTTER, alignItems: "flex-start" },
    columns.map((parts) => column({}, parts)),
  );
}

function serviceCell(service: ServiceRow, size: Size, paint: WidgetPaint): BoxPart {
  const { muted } = paint.colours;
  const [first, ...later] = service.buses;
  const spare = size.width - LEAST_CELL_WIDTH;
  const forTimes = spare - (service.callsBothWays ? DESTINATION_WIDTH : 0);
  const laterSlots = Math.max(0, Math.min(ARRIVALS_SHOWN - 1, Math.floor(forTimes / LATER_TIME_WIDTH)));
  const hasDestination = service.callsBothWays || spare - laterSlots * LATER_TIME_WIDTH >= DESTINATION_WIDTH;
  const laterTimes = Array.from({ length: laterSlots }, (_, slot) =>
    row({ width: LATER_TIME_WIDTH, justifyContent: "flex-end" }, [
      text(later[slot]?.clock ?? "–", 12, "medium", muted),
    ]),
  );
  return row(size, [
    row({ width: SERVICE_WIDTH }, [serviceNumber(service, paint)]),
    column({ flex: 1 }, [hasDestination && text(service.destination, 11, "medium", muted)]),
    ...(first ? [timeWithBadge(first, service.isStale, paint), ...laterTimes] : [noteText(service.note, paint)]),
  ]);
}
