import { existsSync } from "node:fs";
import { rm } from "node:fs/promises";
import * as z from "zod";
import { TOO_FEW_STOPS } from "@/domain/dataset/checkDataset";
import { type FailureReason, FetchFailure } from "@/domain/feed/fetchFailure";
import { serviceKey } from "@/domain/serviceNumber";
import { SECOND } from "@/domain/time";
import { createDataMall, type DataMall } from "@/services/datamall/dataMall";
import { readAllPages } from "@/services/datamall/paging";
import { LIST_NAMES, listFile, type ListName, type LtaLists, readLists } from "../dataset/ltaLists";
import { type Network, normalise } from "../dataset/normalise";
import type { FetchJob } from "./fetchJob";
import { writeSourceFile } from "./files";
import { askPolitely, PassingFailure } from "./politeness";

/** DataMall has cut off pages that were asked for back to back. */
const PAUSE = SECOND;

/** An empty page too early looks like the end of a list, and shows only as services without routes. */
const LEAST_SHARE_ROUTED = 0.98;

const KEY_FAULTS: Partial<Record<FailureReason, string>> = {
  noKey: "Set DATAMALL_ACCOUNT_KEY, in the environment or in .env, to a key from datamall.lta.gov.sg.",
  refusedKey: "DataMall refused the key in DATAMALL_ACCOUNT_KEY.",
};

const pageSchema = z.object({ value: z.array(z.unknown()) });

/** Downloads into `folder` whichever of DataMall's lists it lacks, and gives the network that they describe. */
export async function fetchLists(job: FetchJob, folder: string): Promise<Network> {
  const dataMall = createDataMall({ baseUrl: job.addresses.dataMall, accountKey: job.accountKey, fetch });
  for (const name of LIST_NAMES) {
    if (existsSync(listFile(folder, name))) continue;
    const rows = await readAllPages(async (skip) => {
      const page = await askPolitely(job.wait, PAUSE, () => fetchPage(dataMall, name, skip));
      job.onProgress(name, skip + page.length, null);
      return page;
    });
    await writeSourceFile(listFile(folder, name), rows);
  }

  try {
    return wholeNetwork(readLists(folder));
  } catch (error) {
    await rm(folder, { recursive: true });
    throw error;
  }
}

async function fetchPage(dataMall: DataMall, name: ListName, skip: number): Promise<unknown[]> {
  try {
    return pageSchema.parse(await dataMall.get(name, { $skip: String(skip) })).value;
  } catch (error) {
    const reason = error instanceof FetchFailure ? error.reason : "badAnswer";
    const keyFault = KEY_FAULTS[reason];
    throw keyFault ? new Error(keyFault) : new PassingFailure(`DataMall's ${name} failed at row ${skip} (${reason}).`);
  }
}

function wholeNetwork(lists: LtaLists): Network {
  const network = normalise(lists);
  const listed = new Set(lists.BusServices.map((row) => serviceKey(row.ServiceNo))).size;
  const routed = network.services.length;
  const listsAgree = Math.min(listed, routed) > Math.max(listed, routed) * LEAST_SHARE_ROUTED;
  if (network.stops.length > TOO_FEW_STOPS && listsAgree) return network;
  throw new Error(
    `DataMall's lists look incomplete: ${network.stops.length} stops, ${listed} services, and routes for ${routed}.`,
  );
}
