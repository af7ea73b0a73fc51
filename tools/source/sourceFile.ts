import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import * as z from "zod";

/** Reads a gzipped JSON file of a source folder. A failure names the file and the first thing wrong with it. */
export function readSourceFile<Content>(file: string, schema: z.ZodType<Content>): Content {
  try {
    return schema.parse(JSON.parse(gunzipSync(readFileSync(file)).toString()));
  } catch (cause) {
    const problem = cause instanceof z.ZodError ? z.prettifyError({ issues: cause.issues.slice(0, 1) }) : String(cause);
    throw new Error(`Cannot read ${file}:\n${problem}`, { cause });
  }
}
