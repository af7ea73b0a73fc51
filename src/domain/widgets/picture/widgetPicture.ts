import type { Size } from "../../map/camera";
import { joinParts } from "../../text";
import type { WidgetContent } from "../content";
import { favouriteList } from "./favouriteList";
import { header } from "./header";
import { messageCard } from "./messageCard";
import { CORNER_RADIUS, HEADER_HEIGHT } from "./metrics";
import { type BoxPart, column, type WidgetPaint } from "./parts";
import { fitGrid, serviceGrid } from "./serviceGrid";

const FOOT = 5;

/** Lays a widget's contents out at one size. */
export function widgetPicture(content: WidgetContent, size: Size, paint: WidgetPaint): BoxPart {
  // Android shows a widget as one image, so its one label has to say all that the image shows.
  const card = (parts: BoxPart[], sentences: (string | false)[]): BoxPart => ({
    ...column({ ...size, borderRadius: CORNER_RADIUS, backgroundColor: paint.colours.card }, parts),
    tap: { link: null, spokenLabel: joinParts([...sentences, "Refresh"], ". ") },
  });
  if (content.kind === "message") return card([messageCard(content, size, paint)], [content.title]);

  const top = header(content, size.width, paint);
  const body = { width: size.width, height: size.height - HEADER_HEIGHT - FOOT };
  const speak = (rows: readonly { spokenLabel: string }[]): string[] => [
    content.title,
    content.status.text,
    ...rows.map(({ spokenLabel }) => spokenLabel),
  ];
  if (content.kind === "glance") return card([top, favouriteList(content.rows, body, paint)], speak(content.rows));

  const grid = fitGrid(content.rows, body);
  return card([top, serviceGrid(grid, paint)], [...speak(grid.shown), grid.leftOut > 0 && `${grid.leftOut} more`]);
}
