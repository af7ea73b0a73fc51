import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export const deviceSlice = createSlice({
  name: "device",
  initialState: { isOnline: true, isForeground: true, prefersReducedMotion: false },
  reducers: {
    connectionChanged(device, { payload }: PayloadAction<boolean>) {
      device.isOnline = payload;
    },
    foregroundChanged(device, { payload }: PayloadAction<boolean>) {
      device.isForeground = payload;
    },
    reducedMotionChanged(device, { payload }: PayloadAction<boolean>) {
      device.prefersReducedMotion = payload;
    },
  },
});

export const { connectionChanged, foregroundChanged, reducedMotionChanged } = deviceSlice.actions;
