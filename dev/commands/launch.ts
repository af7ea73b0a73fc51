import getPort from "get-port";
import { runCommand } from "../../tools/commands/runCommand";
import { oldestAndNewest } from "../../tools/dataset/builtDataset";
import { describeSource, type SourceFolder } from "../../tools/source/sourceFolder";
import { resolveSource } from "../sample/sampleSource";
import { LOOPBACK } from "../server/listen";
import type { PreviewConfig } from "../server/protocol";
import type { StandInServer } from "../server/startStandInServer";
import { readSettings, type Settings } from "./settings";

/** Runs a launch command. Every way out passes through `process.exit`, which ends its children too. */
export function launch(command: (settings: Settings) => Promise<void>): void {
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.once(signal, () => process.exit());
  runCommand(async () => {
    const settings = readSettings(process.env);
    await requireFreePort(settings.port);
    try {
      await command(settings);
    } catch (error) {
      // Once the error has been printed: a server or a child would otherwise keep the process alive.
      setImmediate(() => process.exit());
      throw error;
    }
  });
}

/** Checked first, so that nobody waits for a build only to be refused. */
async function requireFreePort(port: number): Promise<void> {
  const free = await getPort({ port, host: LOOPBACK });
  if (port === 0 || free === port) return;
  throw new Error(`Port ${port} is in use. Stop what is using it, or choose another, such as PORT=${free}.`);
}

/** Finds the source folder, says which it is, and builds what the server needs from it. */
export async function prepareSource(): Promise<SourceFolder> {
  const source = await resolveSource();
  console.log(`Stops, routes and map: ${describeSource(source)}`);
  await oldestAndNewest(source);
  return source;
}

export function describeTimings({ isLive, isSample }: PreviewConfig): string {
  if (isLive) return "Timings and incidents: live from LTA DataMall";
  const needs = isSample ? "`npm run data:fetch` and DATAMALL_ACCOUNT_KEY" : "DATAMALL_ACCOUNT_KEY";
  return `Timings and incidents: simulated (live ones need ${needs})`;
}

export function announce({ url, config }: StandInServer): void {
  console.log(`${describeTimings(config)}\n\nTiba is ready at ${url}`);
}
