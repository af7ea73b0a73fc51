import { readFile } from "node:fs/promises";
import type { Server } from "node:http";
import path from "node:path";
import { Router, static as serveStatic } from "express";
import { createProxyMiddleware } from "http-proxy-middleware";
import { PREVIEW_CONFIG_ID, type PreviewConfig } from "./protocol";

/** Serves the app itself, on the same origin as the stand-ins. */
export type FrontEnd = (config: PreviewConfig, server: Server) => Router;

/** The folders of an export in which every file's name holds a hash of its content. */
const HASHED_FOLDERS = ["/_expo/static", "/assets"];

/** With no parameter for Express to decode, so that even a malformed link reaches the app. */
const ANY_LINK = /.*/;

export function exportedFrontEnd(folder: string): FrontEnd {
  return (config) => {
    const router = Router();
    for (const hashed of HASHED_FOLDERS) {
      router.use(hashed, serveStatic(path.join(folder, hashed), { immutable: true, maxAge: "1y" }));
      router.use(hashed, (_request, response) => response.sendStatus(404));
    }
    const page = Router().get(ANY_LINK, async (_request, response) => {
      response.send(withConfig(await readFile(path.join(folder, "index.html"), "utf8"), config));
    });
    return router.use("/index.html", page).use(serveStatic(folder, { index: false }), page);
  };
}

export function metroFrontEnd(metroUrl: string): FrontEnd {
  return (config, server) => {
    const proxy = createProxyMiddleware({ target: metroUrl });
    // The proxy's `ws` option would wait for a plain request, but a tab left open reconnects its websocket first.
    server.on("upgrade", proxy.upgrade);
    return Router()
      .get(ANY_LINK, async (request, response, next) => {
        const isPage = request.path === "/" || request.get("Accept")?.includes("text/html");
        if (isPage) response.send(withConfig(await fetchMetroPage(metroUrl), config));
        else next();
      })
      .use(proxy);
  };
}

export async function fetchMetroPage(metroUrl: string): Promise<string> {
  const answer = await fetch(metroUrl, { headers: { Accept: "text/html" } });
  return answer.text();
}

/** The config travels in the page, so that the first screen waits for no request and one export serves any source. */
function withConfig(page: string, config: PreviewConfig): string {
  const json = JSON.stringify(config).replaceAll("<", "\\u003c");
  return page.replace(
    "</head>",
    () => `<script type="application/json" id="${PREVIEW_CONFIG_ID}">${json}</script></head>`,
  );
}
