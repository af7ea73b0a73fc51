import { type Directory, File } from "expo-file-system";
import type { KeyValueStore } from "../storage/KeyValueStore";

/** One file for each key, in a folder that an iOS app shares with its extensions. */
export function createAppGroupStore(folder: Directory): KeyValueStore {
  return {
    async getItem(key) {
      const file = new File(folder, key);
      return file.exists ? file.text() : null;
    },
    // Written aside and then moved, so that the extension never reads half a file.
    async setItem(key, value) {
      const draft = new File(folder, `${key}.draft`);
      draft.write(value);
      draft.moveSync(new File(folder, key), { overwrite: true });
    },
  };
}
