import type { Appearance } from "@/domain/pro/appearance";
import type { WidgetPaint } from "@/domain/widgets/picture/parts";
import { operatorColour, paletteFor } from "./palette";

/** The part of the palette that widgets are drawn in. */
export function widgetPaint(appearance: Appearance): WidgetPaint {
  const { card, field, hairline, text, muted, accent, accentTint, warning, seats, standing, limited } =
    paletteFor(appearance);
  return {
    colours: { card, field, hairline, text, muted, accent, accentTint, warning, seats, standing, limited },
    operatorColour: (operator) => operatorColour(operator, appearance.scheme),
  };
}
