import { decodeRecord, encodeRecord, type RecordFormat } from "@/domain/storage/recordFormat";
import type { KeyValueStore } from "../storage/KeyValueStore";

/** Unlike `openRecord`, it repairs nothing, and so never writes. */
export async function readRecord<Value>(storage: KeyValueStore, format: RecordFormat<Value>): Promise<Value> {
  return decodeRecord(format, await storage.getItem(format.key)).value;
}

/** Gives whether it had to write. */
export async function writeIfChanged<Value>(
  storage: KeyValueStore,
  format: RecordFormat<Value>,
  value: Value,
): Promise<boolean> {
  const text = encodeRecord(format, value);
  if (text === (await storage.getItem(format.key))) return false;
  await storage.setItem(format.key, text);
  return true;
}
