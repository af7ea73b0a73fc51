import { once } from "node:events";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { createServer, get } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";
import express from "express";
import { exportedFrontEnd, metroFrontEnd, type FrontEnd } from "../frontEnds";
import { listen, type Listening } from "../listen";
import { PREVIEW_CONFIG_ID, type PreviewConfig } from "../protocol";

const PAGE = "<html><head></head><body></body></html>";
const CONFIG: PreviewConfig = {
  isSample: true,
  isLive: false,
  bundled: { datasetDate: "2026-03-02", source: "bundled", stopCount: 1, serviceCount: 1, buildId: "</script>$&" },
};

let server: Listening;

function serve(frontEnd: FrontEnd) {
  const http = createServer();
  return listen(http.on("request", express().use(frontEnd(CONFIG, http))), 0);
}

async function configAt(link: string) {
  const page = await (await fetch(server.url + link, { headers: { Accept: "text/html" } })).text();
  return JSON.parse(new RegExp(`id="${PREVIEW_CONFIG_ID}">(.*?)</script>`).exec(page)[1]);
}

describe("an export", () => {
  const folder = mkdtempSync(path.join(tmpdir(), "tiba-export-"));

  beforeAll(async () => {
    mkdirSync(path.join(folder, "assets"));
    writeFileSync(path.join(folder, "index.html"), PAGE);
    writeFileSync(path.join(folder, "assets/sqlite.0123.wasm"), "");
    server = await serve(exportedFrontEnd(folder));
  });
  afterAll(() => server.close().finally(() => rmSync(folder, { recursive: true })));

  it.each(["/", "/index.html", "/service/14e?stop=09041"])("opens at %s with the config in its page", async (link) => {
    expect(await configAt(link)).toEqual(CONFIG);
  });

  it("has hashed files that are cached for good", async () => {
    const { headers } = await fetch(`${server.url}/assets/sqlite.0123.wasm`);
    expect(headers.get("Content-Type")).toBe("application/wasm");
    expect(headers.get("Cache-Control")).toContain("immutable");
  });

  it("does not pass its page off as a missing file", async () => {
    expect((await fetch(`${server.url}/_expo/static/js/old.js`)).status).toBe(404);
  });
});

describe("Metro", () => {
  let metro: Listening;

  beforeAll(async () => {
    const echo = createServer((request, response) => response.end(request.url === "/" ? PAGE : request.url));
    echo.on("upgrade", (_, socket) =>
      socket.end("HTTP/1.1 101 OK\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n"),
    );
    metro = await listen(echo, 0);
    server = await serve(metroFrontEnd(metro.url));
  });
  afterAll(() => Promise.all([server.close(), metro.close()]));

  it.each(["/", "/stop/09041", "/stop/100%"])("opens at %s with the config in its page", async (link) => {
    expect(await configAt(link)).toEqual(CONFIG);
  });

  it("takes a websocket before any other request has reached it", async () => {
    const request = get(`${server.url}/hot`, { headers: { Connection: "Upgrade", Upgrade: "websocket" } });
    const [answer, socket] = await once(request, "upgrade");
    socket.destroy();
    expect(answer.statusCode).toBe(101);
  });

  it("answers everything else itself", async () => {
    const bundle = "/index.bundle?platform=web";
    expect(await (await fetch(server.url + bundle)).text()).toBe(bundle);
  });
});
