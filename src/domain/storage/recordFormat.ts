import * as z from "zod/mini";

export interface Salvage<Value> {
  value: Value;
  isWhole: boolean;
}

/** How one stored value is kept: as the JSON of `{ version, data }`, under `key`. */
export interface RecordFormat<Value> {
  key: string;
  version: number;
  empty: Value;
  /** Keeps every part of `data` that is sound. */
  salvage(data: unknown): Salvage<Value>;
}

export interface DecodedRecord<Value> {
  value: Value;
  /** "newer" is the work of a later release, which this one must leave alone. */
  condition: "whole" | "damaged" | "newer";
}

const envelopeSchema = z.object({ version: z.int().check(z.positive()), data: z.unknown() });

export function encodeRecord<Value>(format: RecordFormat<Value>, data: Value): string {
  return JSON.stringify({ version: format.version, data });
}

export function decodeRecord<Value>(format: RecordFormat<Value>, text: string | null): DecodedRecord<Value> {
  if (text === null) return { value: format.empty, condition: "whole" };
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    const { value, isWhole } = format.salvage(data);
    if (version > format.version) return { value, condition: "newer" };
    return { value, condition: isWhole ? "whole" : "damaged" };
  } catch {
    return { value: format.empty, condition: "damaged" };
  }
}
