import path from "node:path";
import { DEV_PROJECT, runExpo } from "./expo";

/**
 * Makes the optimised web build of the dev entry, and gives its folder. An export first empties that folder, so each
 * use has a name of its own: tests then leave a running preview alone.
 */
export async function exportWebBuild(name: string): Promise<string> {
  const folder = path.join(DEV_PROJECT, "dist", name);
  await runExpo(["export", "--platform", "web", "--output-dir", folder], { stdio: ["ignore", "ignore", "inherit"] });
  return folder;
}
