import { lanNetwork } from "lan-network";
import type { PhonePreviewConfig } from "../server/protocol";
import { liveUpstream, startStandInServer } from "../server/startStandInServer";
import { runExpo } from "./expo";
import { describeTimings, launch, prepareSource } from "./launch";

launch(async ({ port, upstream }) => {
  const source = await prepareSource();

  // A phone cannot reach loopback. The whole network can reach this server, so it is never given the key.
  const { address } = await lanNetwork({ noProbe: true, noDhcp: true });
  const server = await startStandInServer({ source, port: 0, host: address });

  const accountKey = liveUpstream(source, upstream)?.accountKey ?? "";
  const preview: PhonePreviewConfig = { ...server.config, isLive: accountKey !== "", serverUrl: server.url };
  console.log(`${describeTimings(preview)}\nStand-in server: ${server.url}\n`);

  await runExpo(["start", "--port", String(port), ...process.argv.slice(2)], {
    environment: {
      TIBA_PREVIEW: JSON.stringify(preview),
      DATAMALL_ACCOUNT_KEY: accountKey,
      REACT_NATIVE_PACKAGER_HOSTNAME: address,
    },
    stdio: "inherit",
  });
  await server.close();
});
