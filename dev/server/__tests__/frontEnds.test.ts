import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import express from "express";
import { exportedFrontEnd, metroFrontEnd } from "../frontEnds";
import { listen, type Listening } from "../listen";
import { PREVIEW_CONFIG_ID, type PreviewConfig } from "../protocol";

const PAGE = "<html><head></head><body></body></html>";
const CONFIG: PreviewConfig = {
  isSample: true,
  isLive: false,
  bundled: { datasetDate: "2026-03-02", source: "bundled", stopCount: 1, serviceCount: 1, buildId: "</script>$&" },
};

let server: Listening;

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
    server = await listen(express().use(exportedFrontEnd(folder)(CONFIG)), 0);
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
    metro = await listen((request, response) => response.end(request.url === "/" ? PAGE : request.url), 0);
    server = await listen(express().use(metroFrontEnd(metro.url)(CONFIG)), 0);
  });
  afterAll(() => Promise.all([server.close(), metro.close()]));

  it.each(["/", "/stop/09041", "/stop/100%"])("opens at %s with the config in its page", async (link) => {
    expect(await configAt(link)).toEqual(CONFIG);
  });

  it("answers everything else itself", async () => {
    const bundle = "/index.bundle?platform=web";
    expect(await (await fetch(server.url + bundle)).text()).toBe(bundle);
  });
});
