import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { findRealSource } from "../sourceFolder";

it("takes the folder that TIBA_DATA names only if it has bus/", () => {
  const folder = mkdtempSync(path.join(tmpdir(), "tiba-source-"));
  expect(() => findRealSource(folder)).toThrow("has no bus/ folder");
  mkdirSync(path.join(folder, "bus"));
  expect(findRealSource(folder)).toEqual({ path: folder, isSample: false });
  rmSync(folder, { recursive: true });
});

it("takes no real folder when asked for the sample", () => {
  expect(findRealSource("sample")).toBeNull();
});
