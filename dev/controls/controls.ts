import type { LatLon } from "@/domain/geo";
import type { ApiScenario, DatasetScenario } from "../server/protocol";

export const PLACES = {
  Orchard: { lat: 1.3048, lon: 103.8332 },
  "Raffles Place": { lat: 1.284, lon: 103.8514 },
  Tampines: { lat: 1.3533, lon: 103.9452 },
  "Jurong East": { lat: 1.3332, lon: 103.7422 },
  Woodlands: { lat: 1.437, lon: 103.7865 },
  "Kuala Lumpur": { lat: 3.139, lon: 101.6869 },
} satisfies Record<string, LatLon>;

export type StoreBehaviour = "grant" | "refuse" | "cancel" | "revoke" | "unreachable";

/** What the control panel sets, and the stand-ins obey. */
export interface ControlValues {
  place: "own" | "denied" | keyof typeof PLACES;
  network: "online" | "offline";
  api: ApiScenario;
  dataset: DatasetScenario;
  store: StoreBehaviour;
  /** The test store's own record. */
  ownsPro: boolean;
}

export const CONTROLS_KEY = "tiba-dev/controls";

const DEFAULTS: ControlValues = {
  place: "own",
  network: "online",
  api: "normal",
  dataset: "good",
  store: "grant",
  ownsPro: false,
};

export interface Controls {
  get: () => ControlValues;
  set: (change: Partial<ControlValues>) => void;
  subscribe: (listener: () => void) => () => void;
}

export function createControls(initial?: Partial<ControlValues>): Controls {
  let values = { ...DEFAULTS, ...initial };
  const listeners = new Set<() => void>();
  return {
    get: () => values,
    set(change) {
      values = { ...values, ...change };
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** Runs `start` for a control's value, and stops and runs it again whenever that value changes. */
export function followControl<Name extends keyof ControlValues>(
  controls: Controls,
  name: Name,
  start: (value: ControlValues[Name]) => (() => void) | undefined,
): () => void {
  let value = controls.get()[name];
  let stop = start(value);
  const unsubscribe = controls.subscribe(() => {
    if (controls.get()[name] === value) return;
    stop?.();
    value = controls.get()[name];
    stop = start(value);
  });
  return () => {
    unsubscribe();
    stop?.();
  };
}
