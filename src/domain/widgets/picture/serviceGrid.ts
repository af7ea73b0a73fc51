import type { Size } from "../../map/camera";
import type { ServiceRow } from "../rows";
import { PADDING } from "./metrics";
import { type BoxPart, column, row, text, type WidgetPaint } from "./parts";
import { noteText, serviceNumber, timeWithBadge } from "./timings";

const ROW_HEIGHT = { least: 22, most: 36 };
const GUTTER = 12;
const SERVICE_WIDTH = 47;
const LATER_TIME_WIDTH = { snug: 39, easy: 44 };

/** How wide a cell must be to hold each further detail. */
const WIDTH_FOR = { firstTime: 112, secondTime: 145, destination: 220, thirdTime: 280 };

export interface Grid {
  cell: Size;
  rowsPerColumn: number;
  shown: ServiceRow[];
  leftOut: number;
}

/** Takes the fewest columns that hold every service. Failing that, the last cell counts the rest. */
export function fitGrid(rows: readonly ServiceRow[], { width, height }: Size): Grid {
  const span = width - 2 * PADDING + GUTTER;
  const leastWidth = rows.some(({ callsBothWays }) => callsBothWays) ? WIDTH_FOR.secondTime : WIDTH_FOR.firstTime;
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
  const { laterWidths, hasDestination } = detailsFor(service, size.width);
  const number = row({ width: SERVICE_WIDTH }, [serviceNumber(service, paint)]);
  const destination = column({ flex: 1 }, [hasDestination && text(service.destination, 11, "medium", muted)]);
  if (!first) {
    const note = column({ flex: 1, alignItems: "flex-end" }, [noteText(service.note, paint)]);
    return row(size, [number, size.width >= WIDTH_FOR.destination && destination, note]);
  }
  const laterTimes = laterWidths.map((width, slot) =>
    row({ width, justifyContent: "flex-end" }, [text(later[slot]?.clock ?? "–", 12, "medium", muted)]),
  );
  return row(size, [number, destination, timeWithBadge(first, service.isStale, paint), ...laterTimes]);
}

function detailsFor({ callsBothWays }: ServiceRow, width: number): { laterWidths: number[]; hasDestination: boolean } {
  const { snug, easy } = LATER_TIME_WIDTH;
  if (width >= WIDTH_FOR.thirdTime) return { laterWidths: [easy, easy], hasDestination: true };
  if (width >= WIDTH_FOR.destination) return { laterWidths: [easy], hasDestination: true };
  // Telling two directions apart matters more than a second time.
  if (callsBothWays) return { laterWidths: [], hasDestination: true };
  return { laterWidths: width >= WIDTH_FOR.secondTime ? [snug] : [], hasDestination: false };
}
