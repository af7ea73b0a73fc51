import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { UpdateOutcome, UpdateProgress } from "@/domain/dataset/update";

export type UpdateResult = UpdateOutcome | { kind: "failed"; message: string };

export interface DataUpdate {
  /** Null unless an update is under way. */
  progress: UpdateProgress | null;
  isCancelled: boolean;
  /** How the last one ended. */
  result: UpdateResult | null;
}

const idle: DataUpdate = { progress: null, isCancelled: false, result: null };

export const dataUpdateSlice = createSlice({
  name: "dataUpdate",
  initialState: idle,
  reducers: {
    updateProgressed: (update, { payload }: PayloadAction<UpdateProgress>) => ({
      ...update,
      progress: payload,
      result: null,
    }),
    updateCancelled: (update) => ({ ...update, isCancelled: update.progress !== null }),
    updateEnded: (_, { payload }: PayloadAction<UpdateResult>) => ({ ...idle, result: payload }),
  },
});

export const { updateProgressed, updateCancelled, updateEnded } = dataUpdateSlice.actions;
