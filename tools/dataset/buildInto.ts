// Builds one date of a source folder into another folder. `builtDataset` runs this, and shows what it writes to stderr.
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { versionOf } from "@/domain/dataset/dataset";
import { runCommand } from "../commands/runCommand";
import { fitRoutes } from "../lines/fitRoutes";
import { measureLines } from "../lines/lineQuality";
import { readSourceLines } from "../lines/sourceLines";
import { type BuildOrder, BUILT_FILES } from "./builtDataset";
import { listsFolder, readLists } from "./ltaLists";
import { normalise } from "./normalise";
import { packDatabase, packZip } from "./packDataset";
import { toDataset } from "./toDataset";

runCommand(async () => {
  const { source, date, buildId, folder }: BuildOrder = JSON.parse(process.argv[2] ?? "");
  const network = normalise(readLists(listsFolder(source, date)));
  const routes = fitRoutes(network.routes, readSourceLines(source));
  const dataset = toDataset(date, network, routes);
  const version = { ...versionOf(dataset, "bundled"), buildId };
  const lineQuality = measureLines(routes);

  await writeFile(path.join(folder, BUILT_FILES.database), await packDatabase({ dataset, version }));
  await writeFile(path.join(folder, BUILT_FILES.zip), await packZip(dataset));
  await writeFile(path.join(folder, BUILT_FILES.summary), JSON.stringify({ version, lineQuality }));
});
