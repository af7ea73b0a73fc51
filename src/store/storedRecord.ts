import { decodeRecord, encodeRecord, type RecordFormat } from "@/domain/storage/recordFormat";
import type { KeyValueStore } from "@/services/storage/KeyValueStore";

export interface StoredRecord<Value> {
  /** The value at launch. */
  opened: Value;
  /** "repaired": damaged parts were set aside. "locked": saving is refused, since it might destroy something. */
  condition: "whole" | "repaired" | "locked";
  /** Saves a change to the last saved value, after any saves before it, and gives the result. */
  update(change: (saved: Value) => Value): Promise<Value>;
}

export async function openRecord<Value>(
  storage: KeyValueStore,
  format: RecordFormat<Value>,
): Promise<StoredRecord<Value>> {
  const { opened, condition } = await readAndRepair(storage, format);
  let saved: Promise<Value> = Promise.resolve(opened);

  function update(change: (saved: Value) => Value): Promise<Value> {
    const before = saved;
    const after = before.then(async (value) => {
      if (condition === "locked") throw new Error(`${format.key} could not be read, so it is not written over.`);
      const changed = change(value);
      await storage.setItem(format.key, encodeRecord(format, changed));
      return changed;
    });
    saved = after.catch(() => before);
    return after;
  }

  return { opened, condition, update };
}

async function readAndRepair<Value>(
  storage: KeyValueStore,
  format: RecordFormat<Value>,
): Promise<Omit<StoredRecord<Value>, "update">> {
  let opened = format.empty;
  try {
    const text = await storage.getItem(format.key);
    const { value, condition } = decodeRecord(format, text);
    opened = value;
    if (condition === "newer") return { opened, condition: "locked" };
    if (condition === "whole" || text === null) return { opened, condition: "whole" };

    await storage.setItem(`${format.key}.damaged.${Date.now()}`, text);
    await storage.setItem(format.key, encodeRecord(format, opened));
    return { opened, condition: "repaired" };
  } catch {
    return { opened, condition: "locked" };
  }
}
