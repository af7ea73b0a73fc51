import { metroFrontEnd } from "../server/frontEnds";
import { startStandInServer } from "../server/startStandInServer";
import { announce, launch, prepareSource } from "./launch";
import { startMetro } from "./metro";

launch(async (settings) => {
  console.log("Bundling the app. The first time takes about a minute.");
  const metro = await startMetro();
  const [source] = await Promise.all([prepareSource(), metro.warmed]);
  const server = await startStandInServer({ ...settings, source, frontEnd: metroFrontEnd(metro.url) });
  announce(server);
  void server.warmUpTileWorkers();
  await metro.ended;
  await server.close();
});
