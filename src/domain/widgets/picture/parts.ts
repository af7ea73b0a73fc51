import type { Load } from "../../arrivals/arrival";
import type { WidgetLink } from "../messages";

export type Ink = `#${string}`;

export interface WidgetPaint {
  colours: Record<"card" | "field" | "hairline" | "text" | "muted" | "accent" | "accentTint" | "warning" | Load, Ink>;
  operatorColour: (operator: string) => Ink;
}

/** The part of flexbox that Android's LinearLayout can do too. */
export interface BoxStyle {
  flexDirection?: "row" | "column";
  alignItems?: "flex-start" | "center" | "flex-end";
  justifyContent?: "center" | "flex-end";
  /** Takes the spare width of a row. */
  flex?: 1;
  width?: number;
  height?: number;
  gap?: number;
  paddingLeft?: number;
  paddingRight?: number;
  paddingTop?: number;
  borderRadius?: number;
  backgroundColor?: Ink;
}

export interface Tap {
  /** With none, the tap refreshes the widget. */
  link: WidgetLink | null;
  spokenLabel: string;
}

export interface BoxPart {
  type: "box";
  style: BoxStyle;
  children: WidgetPart[];
  tap?: Tap;
}

/** One line, cut short with an ellipsis. */
export interface TextPart {
  type: "text";
  text: string;
  size: number;
  weight: "medium" | "semibold" | "bold";
  colour: Ink;
}

export interface GlyphPart {
  type: "glyph";
  svg: string;
  width: number;
  height: number;
}

/** A laid-out widget as plain data. Android, the preview in the app and the picker's images all draw this. */
export type WidgetPart = BoxPart | TextPart | GlyphPart;

type Children = readonly (WidgetPart | false | null | undefined)[];

export function column(style: BoxStyle, children: Children = []): BoxPart {
  return {
    type: "box",
    style: { flexDirection: "column", ...style },
    children: children.flatMap((part) => part || []),
  };
}

export function row(style: BoxStyle, children: Children): BoxPart {
  return column({ flexDirection: "row", alignItems: "center", ...style }, children);
}

export function text(words: string, size: number, weight: TextPart["weight"], colour: Ink): TextPart {
  return { type: "text", text: words, size, weight, colour };
}

export function disc(size: number, backgroundColor: Ink, child?: WidgetPart): BoxPart {
  return row({ width: size, height: size, borderRadius: size / 2, justifyContent: "center", backgroundColor }, [child]);
}
