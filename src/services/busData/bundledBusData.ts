import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import type { BundledVersion } from "@/domain/dataset/bundledVersion";
import databaseAsset from "../../../assets/generated/bus-data.db";
import manifest from "../../../assets/generated/bus-data.json";
import type { BusData } from "./BusData";
import { createExpoDatabaseFile } from "./expoDatabaseFile";
import { createSqliteBusData } from "./sqliteBusData";

/** The phone's bus data, which starts as a copy of the database among the app's assets. */
export function createBundledBusData(): BusData {
  return createSqliteBusData(createExpoDatabaseFile(readDatabaseAsset), manifest.version as BundledVersion | null);
}

async function readDatabaseAsset(): Promise<Uint8Array> {
  const asset = await Asset.fromModule(databaseAsset).downloadAsync();
  return new File(asset.localUri ?? asset.uri).bytes();
}
