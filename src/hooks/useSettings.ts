import { useCallback } from "react";
import { shallowEqual } from "react-redux";
import type { MapStyle } from "@/domain/map/mapStyle";
import { mapStyleFor } from "@/domain/pro/appearance";
import type { Settings, TimingDisplay } from "@/domain/settings";
import { saveSettings } from "@/store/thunks";
import { useTheme } from "@/theme/theme";
import { showToast } from "./toast";
import { useAppDispatch, useAppSelector } from "./useStore";

/** Like `useState`, for one stored setting. */
export function useSetting<Name extends keyof Settings>(name: Name): [Settings[Name], (value: Settings[Name]) => void] {
  const dispatch = useAppDispatch();
  const change = useCallback(
    (value: Settings[Name]) => {
      dispatch(saveSettings({ [name]: value })).catch(() =>
        showToast({ kind: "error", message: "That setting couldn’t be saved. It will last until you close Tiba." }),
      );
    },
    [dispatch, name],
  );
  return [useAppSelector((state) => state.settings[name]), change];
}

export function useTimingDisplay(): TimingDisplay {
  return useAppSelector(
    ({ settings: { showBusType, showCrowd, timeFormat } }) => ({ showBusType, showCrowd, timeFormat }),
    shallowEqual,
  );
}

/** The rider's choice, or else the style that suits the theme. */
export function useMapStyle(): MapStyle {
  const [chosen] = useSetting("mapStyle");
  return mapStyleFor(chosen, useTheme().scheme);
}
