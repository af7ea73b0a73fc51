import { metroFrontEnd } from "../server/frontEnds";
import { startStandInServer } from "../server/startStandInServer";
import { announce, launch, prepareSource } from "./launch";
import { startMetro } from "./metro";

launch(async (settings) => {
  console.log("Bundling the app. The first time takes about a minute.");
  const metro = await startMetro();
  const frontEnd = metroFrontEnd(metro.url);
  const serverPromise = prepareSource().then((source) => startStandInServer({ ...settings, source, frontEnd }));
  const [server] = await Promise.all([serverPromise, metro.warmed]);
  announce(server);
  void server.warmUpTileWorkers();
  await metro.ended;
  await server.close();
});
