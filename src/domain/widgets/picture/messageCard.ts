import type { Size } from "../../map/camera";
import type { WidgetMessage } from "../messages";
import { symbol } from "./glyphs";
import { NARROW, PADDING, TARGET_SIZE } from "./metrics";
import { type BoxPart, column, disc, row, text, type WidgetPaint } from "./parts";

const HEIGHT_FOR_SYMBOL = 150;

export function messageCard(message: WidgetMessage, size: Size, { colours }: WidgetPaint): BoxPart {
  const { label, link } = message.action;
  const pill = row(
    { height: 30, borderRadius: 15, paddingLeft: PADDING, paddingRight: PADDING, backgroundColor: colours.accentTint },
    [text(label, 13, "semibold", colours.accent)],
  );
  return column({ ...size, alignItems: "center", justifyContent: "center", gap: 3, paddingTop: 6 }, [
    size.height >= HEIGHT_FOR_SYMBOL && disc(40, colours.accentTint, symbol(message.symbol, 20, colours.accent)),
    text(message.title, 16, "bold", colours.text),
    size.width >= NARROW && text(message.detail, 12, "medium", colours.muted),
    { ...row({ height: TARGET_SIZE }, [pill]), tap: { link, spokenLabel: label } },
  ]);
}
