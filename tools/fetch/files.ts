import { existsSync } from "node:fs";
import { mkdir, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { gzipSync } from "node:zlib";
import { SECOND } from "@/domain/time";
import { PassingFailure } from "./politeness";

const TIMEOUT = 30 * SECOND;
const HEADERS = { "User-Agent": "Tiba dataset builder" };

/** A file's bytes, which are none where the server has no such file. `isExpected` tells it from an error page. */
export async function downloadFile(
  url: string,
  isExpected: (bytes: Buffer) => boolean | Promise<boolean>,
): Promise<Buffer> {
  const unreachable = (cause: unknown): never => {
    throw new PassingFailure(`Could not download ${url}.`, { cause });
  };
  const response = await fetch(url, { headers: HEADERS, signal: AbortSignal.timeout(TIMEOUT) }).catch(unreachable);
  const bytes = Buffer.from(await response.arrayBuffer().catch(unreachable));

  if (response.status === 404) return Buffer.alloc(0);
  if (!response.ok) {
    const Failure = response.status === 429 || response.status >= 500 ? PassingFailure : Error;
    throw new Failure(`${url} answered ${response.status}.`);
  }
  if (bytes.length > 0 && !(await isExpected(bytes))) throw new PassingFailure(`${url} gave the wrong kind of file.`);
  return bytes;
}

/** The file appears whole or not at all, so that a later run can trust any that it finds. */
export async function writeWhole(file: string, bytes: Uint8Array): Promise<void> {
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(`${file}.part`, bytes);
  await rename(`${file}.part`, file);
}

export function writeSourceFile(file: string, content: unknown): Promise<void> {
  return writeWhole(file, gzipSync(JSON.stringify(content)));
}

/** Puts a file or folder in place of any already there, with renames alone. */
export async function moveInto(from: string, to: string): Promise<void> {
  const replaced = `${from}.replaced`;
  await rm(replaced, { recursive: true, force: true });
  await mkdir(path.dirname(to), { recursive: true });
  if (existsSync(to)) await rename(to, replaced);
  await rename(from, to);
}
