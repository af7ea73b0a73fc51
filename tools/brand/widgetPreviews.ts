import { mkdir, readFile } from "node:fs/promises";
import path from "node:path";
import { createElement, type ReactElement } from "react";
import satori, { type Font } from "satori";
import sharp from "sharp";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { WIDGET_KINDS } from "@/domain/widgets/brief";
import { exampleContent } from "@/domain/widgets/example";
import { USUAL_WIDGET } from "@/domain/widgets/picture/metrics";
import type { WidgetPart } from "@/domain/widgets/picture/parts";
import { widgetPicture } from "@/domain/widgets/picture/widgetPicture";
import { FONTS } from "@/theme/metrics";
import { widgetPaint } from "@/theme/widgetPaint";
import { PROJECT_ROOT } from "../paths";

const PREVIEWS_DIR = path.join(PROJECT_ROOT, "assets/widgets");
const PICTURED_AT = Date.parse("2026-09-16T08:14:00+08:00");

/** Three pixels to the point. */
const DOTS_PER_INCH = 3 * 72;

async function loadFont(name: string): Promise<Font> {
  const folder = name.replace("Inter_", "");
  return { name, data: await readFile(require.resolve(`@expo-google-fonts/inter/${folder}/${name}.ttf`)) };
}

function toElement(part: WidgetPart): ReactElement {
  switch (part.type) {
    case "box": {
      const style = { display: "flex", boxSizing: "border-box", ...part.style };
      return createElement("div", { style }, ...part.children.map(toElement));
    }
    case "text": {
      const style = { fontSize: part.size, fontFamily: FONTS[part.weight], color: part.colour };
      return createElement("div", { style }, part.text);
    }
    case "glyph": {
      const src = `data:image/svg+xml;base64,${btoa(part.svg)}`;
      return createElement("img", { src, width: part.width, height: part.height });
    }
  }
}

/** Draws the pictures for Android's widget picker, from the widgets' own layout. */
async function writePreviews(): Promise<void> {
  await mkdir(PREVIEWS_DIR, { recursive: true });
  const fonts = await Promise.all(Object.values(FONTS).map(loadFont));
  const paint = widgetPaint({ scheme: "light", accent: DEFAULT_SETTINGS.accent });
  for (const kind of WIDGET_KINDS) {
    const picture = widgetPicture(exampleContent(kind, PICTURED_AT), USUAL_WIDGET, paint);
    const svg = await satori(toElement(picture), { ...USUAL_WIDGET, fonts });
    await sharp(Buffer.from(svg), { density: DOTS_PER_INCH }).toFile(path.join(PREVIEWS_DIR, `${kind}.png`));
  }
}

void writePreviews();
