import { mkdir } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import brand from "@/theme/brand.json";
import { PROJECT_ROOT } from "../paths";

const ICONS_DIR = path.join(PROJECT_ROOT, "assets/icons");

const MARK = `
  <path d="${brand.ring}" fill="none" stroke="${brand.ink}" stroke-width="${brand.ringWidth}" stroke-linecap="round"/>
  <path d="${brand.bus}" fill="${brand.ink}" fill-rule="evenodd"/>`;

const ground = (radius: number): string => `<rect width="100" height="100" rx="${radius}" fill="${brand.blue}"/>`;

const ICONS = [
  { name: "icon", size: 1024, viewBox: "0 0 100 100", drawing: ground(0) + MARK },
  // Android may crop an adaptive icon to the middle 61%.
  { name: "adaptive-icon", size: 1024, viewBox: "-25 -25 150 150", drawing: MARK },
  { name: "splash", size: 512, viewBox: "0 0 100 100", drawing: MARK },
  { name: "favicon", size: 96, viewBox: "0 0 100 100", drawing: ground(23) + MARK },
];

async function writeIcons(): Promise<void> {
  await mkdir(ICONS_DIR, { recursive: true });
  for (const { name, size, viewBox, drawing } of ICONS) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${drawing}</svg>`;
    await sharp(Buffer.from(svg)).toFile(path.join(ICONS_DIR, `${name}.png`));
  }
}

void writeIcons();
