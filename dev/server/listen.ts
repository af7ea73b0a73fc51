import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";

export const LOOPBACK = "127.0.0.1";

export interface Listening {
  url: string;
  close(): Promise<void>;
}

/** Port 0 takes any free port. */
export async function listen(server: Server, port: number, host: string = LOOPBACK): Promise<Listening> {
  await once(server.listen(port, host), "listening");
  return {
    url: `http://${host === LOOPBACK ? "localhost" : host}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
