import AsyncStorage from "@react-native-async-storage/async-storage";
import { type Controls, CONTROLS_KEY, createControls } from "./controls";

/** Controls that outlast a reload. They are read before the app's own records, and so before any stand-in runs. */
export function createStoredControls(): Controls {
  const controls = createControls();
  void AsyncStorage.getItem(CONTROLS_KEY).then((stored) => {
    controls.set(JSON.parse(stored ?? "{}"));
    controls.subscribe(() => void AsyncStorage.setItem(CONTROLS_KEY, JSON.stringify(controls.get())));
  });
  return controls;
}
