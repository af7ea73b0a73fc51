import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { PROJECT_ROOT } from "../paths";
import { runCommand } from "./runCommand";

const BUNDLES_DIR = path.join(PROJECT_ROOT, "dist/_expo/static/js");
const NOT_SHIPPED = /^\/?(dev|test|tools)\/|\/__tests__\//;

/** Reads what `expo export --source-maps` wrote. */
function checkBundle(platform: string): void {
  const folder = path.join(BUNDLES_DIR, platform);
  const bundles = readdirSync(folder)
    .filter((name) => name.endsWith(".hbc"))
    .map((name) => path.join(folder, name));
  const sources = bundles.flatMap((bundle): string[] => JSON.parse(readFileSync(`${bundle}.map`, "utf8")).sources);

  if (!sources.some((source) => /^\/?src\/app\/App\.tsx$/.test(source)))
    throw new Error(`The ${platform} bundle lacks the app.`);
  const strays = sources.filter((source) => NOT_SHIPPED.test(source));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(", ")}.`);

  const bytes = bundles.reduce((total, bundle) => total + statSync(bundle).size, 0);
  console.log(
    `${platform}: ${(bytes / 1e6).toFixed(2)} MB of Hermes bytecode, with nothing from dev/, test/ or tools/`,
  );
}

runCommand(async () => ["android", "ios"].forEach(checkBundle));
