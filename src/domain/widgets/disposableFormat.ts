import type * as z from "zod/mini";
import type { RecordFormat } from "../storage/recordFormat";

/** For a record that can be made again, and so is dropped whole if any of it is damaged. */
export function disposableFormat<Value>(key: string, schema: z.ZodMiniType<Value>, empty: Value): RecordFormat<Value> {
  return {
    key,
    version: 1,
    empty,
    salvage(data) {
      const parsed = schema.safeParse(data);
      return { value: parsed.data ?? empty, isWhole: parsed.success };
    },
  };
}
