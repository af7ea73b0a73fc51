import { useQueryClient } from "@tanstack/react-query";
import { useStore } from "react-redux";
import { toDatasetError } from "@/domain/dataset/datasetError";
import { updateBusData } from "@/services/dataset/updateBusData";
import { type DataUpdate, updateCancelled, updateEnded, updateProgressed } from "@/store/dataUpdateSlice";
import type { AppState } from "@/store/store";
import { showToast } from "./toast";
import { BUS_DATA } from "./useBusData";
import { useServices } from "./useServices";
import { useAppSelector } from "./useStore";

interface DataUpdateControls extends DataUpdate {
  start: () => void;
  cancel: () => void;
}

/** The app's one update of the bus data. It carries on when the rider leaves the screen that started it. */
export function useDataUpdate(): DataUpdateControls {
  const { dataset, busData } = useServices();
  const client = useQueryClient();
  const { dispatch, getState, subscribe } = useStore<AppState>();

  async function run(): Promise<void> {
    if (getState().dataUpdate.progress) return;
    const controller = new AbortController();
    const unsubscribe = subscribe(() => getState().dataUpdate.isCancelled && controller.abort());
    try {
      const outcome = await updateBusData(dataset, busData, {
        signal: controller.signal,
        onProgress: (progress) => dispatch(updateProgressed(progress)),
      });
      if (outcome.kind === "updated") {
        client.removeQueries({ queryKey: [BUS_DATA], type: "inactive" });
        await client.invalidateQueries({ queryKey: [BUS_DATA] });
        showToast({ kind: "done", message: "Bus data updated" });
      }
      dispatch(updateEnded(outcome));
    } catch (error) {
      dispatch(updateEnded({ kind: "failed", message: toDatasetError(error, "notSaved").message }));
      showToast({ kind: "error", message: "The update failed. Your bus data is unchanged." });
    } finally {
      unsubscribe();
    }
  }

  const update = useAppSelector((state) => state.dataUpdate);
  return { ...update, start: () => void run(), cancel: () => dispatch(updateCancelled()) };
}
