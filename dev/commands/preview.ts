import { exportedFrontEnd } from "../server/frontEnds";
import { startStandInServer } from "../server/startStandInServer";
import { exportWebBuild } from "./exportWebBuild";
import { announce, launch, prepareSource } from "./launch";

launch(async (settings) => {
  console.log("Making the optimised build. The first time takes about a minute.");
  const [outputDirectory, source] = await Promise.all([exportWebBuild("preview"), prepareSource()]);
  const server = await startStandInServer({ ...settings, source, frontEnd: exportedFrontEnd(outputDirectory) });
  announce(server);
  await server.warmUpTileWorkers();
});
