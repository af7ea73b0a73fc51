import { joinParts } from "../../text";
import type { GlanceContent, StopContent } from "../content";
import { symbol } from "./glyphs";
import { HEADER_HEIGHT, NARROW, PADDING, TARGET_SIZE } from "./metrics";
import { type BoxPart, column, disc, row, text, type WidgetPaint, type WidgetPart } from "./parts";

const DISC = 28;

export function header(content: GlanceContent | StopContent, width: number, { colours }: WidgetPaint): BoxPart {
  const { title, status } = content;
  const isNarrow = width < NARROW;
  const statusText = isNarrow
    ? status.shortText
    : joinParts([content.kind === "stop" && !status.isWarning && content.stopCode, status.text]);
  const refresh = disc(DISC, colours.accentTint, symbol("refresh", 15, colours.accent));
  const open = disc(DISC, colours.field, symbol("open", 13, colours.muted));
  const controls =
    content.kind === "glance"
      ? [row({ width: TARGET_SIZE, justifyContent: "center" }, [refresh])]
      : [!isNarrow && refresh, stopTarget({ stopCode: content.stopCode, name: title }, TARGET_SIZE, open)];

  return row({ width, height: HEADER_HEIGHT, paddingLeft: PADDING, paddingRight: 2, paddingTop: 4 }, [
    column({ flex: 1 }, [
      text(title, 15, "bold", colours.accent),
      text(statusText, 11, "medium", status.isWarning ? colours.warning : colours.muted),
    ]),
    ...controls,
  ]);
}

/** Opens a stop in the app, where a tap anywhere else refreshes. */
export function stopTarget(
  { stopCode, name }: { stopCode: string; name: string },
  height: number,
  face: WidgetPart,
): BoxPart {
  return {
    ...row({ width: TARGET_SIZE, height, justifyContent: "center" }, [face]),
    tap: { link: { to: "stop", stopCode }, spokenLabel: `Open ${name}` },
  };
}
