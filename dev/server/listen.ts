import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

export const LOOPBACK = "127.0.0.1";

export interface Listening {
  url: string;
  close(): Promise<void>;
}

/** Port 0 takes any free port. */
export async function listen(listener: RequestListener, port: number, host: string = LOOPBACK): Promise<Listening> {
  const server = createServer(listener).listen(port, host);
  await once(server, "listening");
  return {
    url: `http://${host === LOOPBACK ? "localhost" : host}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
