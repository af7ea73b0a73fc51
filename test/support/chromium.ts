import { existsSync } from "node:fs";
import path from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const candidates = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((folder) => NAMES.map((name) => path.join(folder, name)));
  const found = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!found) throw new Error("Chromium was not found. Put it on the PATH, or set CHROMIUM_PATH.");
  return found;
}

export const LAUNCH_OPTIONS = { executablePath: findChromium(), args: ["--disable-quic"] };

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
