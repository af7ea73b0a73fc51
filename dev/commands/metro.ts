import { availableParallelism } from "node:os";
import { setTimeout as sleep } from "node:timers/promises";
import getPort from "get-port";
import { fetchMetroPage } from "../server/frontEnds";
import { LOOPBACK } from "../server/listen";
import { runExpo } from "./expo";

export interface Metro {
  url: string;
  /** The first bundle is built, so a page opens at once. */
  warmed: Promise<void>;
  ended: Promise<void>;
}

const POLL_MILLISECONDS = 200;
const MAX_WORKER_COUNT = 8;

/** Starts Metro on a private port. Only its errors are shown, since it would print that port as the app's address. */
export async function startMetro(): Promise<Metro> {
  const port = await getPort({ host: LOOPBACK });
  const url = `http://${LOOPBACK}:${port}`;
  // Metro's default is a single worker on two cores, which slows the first bundle.
  const workerCount = Math.min(availableParallelism(), MAX_WORKER_COUNT);
  const ended = runExpo(["start", "--web", "--localhost", `--port=${port}`, `--max-workers=${workerCount}`], {
    stdio: ["ignore", "ignore", "inherit"],
  });
  return { url, ended, warmed: Promise.race([warm(url), ended]) };
}

async function warm(url: string): Promise<void> {
  const bundlePath = /<script src="([^"]+)"/.exec(await firstPage(url))?.[1];
  if (!bundlePath) throw new Error("Metro's page names no bundle.");
  // A bundle that fails is no reason to stop: Metro prints why, and builds again after the next edit.
  const bundle = await fetch(new URL(bundlePath, url));
  await bundle.arrayBuffer();
}

async function firstPage(url: string): Promise<string> {
  for (;;) {
    try {
      return await fetchMetroPage(url);
    } catch {
      await sleep(POLL_MILLISECONDS);
    }
  }
}
