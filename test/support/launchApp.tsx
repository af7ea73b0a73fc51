import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { AppState, Linking } from "react-native";
import { App } from "@/app/App";
import type { LatLon } from "@/domain/geo";
import type { Download } from "@/services/dataset/download";
import type { LocationListener } from "@/services/location/LocationSource";
import type { Services } from "@/services/Services";
import { createControlledServices } from "../../dev/controls/controlledServices";
import { type ControlValues, createControls } from "../../dev/controls/controls";
import { createTestStore } from "../../dev/store/testStore";
import { openBusData, readUpdateZip } from "./busData";
import { fakeLta } from "./fakeLta";
import { fakeMap, SCREEN } from "./fakeMap";
import { memoryStorage } from "./memoryStorage";
import { MORNING, type Rider, storedBy } from "./records";

interface Launch extends Rider {
  link?: string;
  /** Replaces `Linking.getInitialURL`, which otherwise resolves to `link`. */
  getInitialUrl?: () => Promise<string>;
  now?: number;
  /** Location is denied unless this is given. */
  position?: LatLon;
  controls?: Partial<ControlValues>;
  respond?: ReturnType<typeof fakeLta>["respond"];
  download?: Download;
  services?: Partial<Services>;
}

afterEach(() => void jest.useRealTimers());

/** The whole app on the sample network, under a fake clock. Only what lies outside it is stood in for. */
export async function launchApp({ link = "/", now = MORNING, position, respond, ...options }: Launch = {}) {
  jest.useRealTimers();
  const [busData, zip] = await Promise.all([openBusData(), readUpdateZip()]);
  jest.useFakeTimers({ now, doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  jest.mocked(Linking.getInitialURL).mockImplementation(options.getInitialUrl ?? (async () => `tiba:/${link}`));
  jest.mocked(AppState.addEventListener).mockClear();

  const controls = createControls({ ownsPro: options.hasPro ?? false, ...options.controls });
  const lta = Object.assign(fakeLta(busData), respond && { respond });
  const map = fakeMap();
  const storage = memoryStorage(storedBy(options));
  const store = createTestStore(controls);
  store.confirmWith(async () => true);
  const widgets = { publish: jest.fn(async () => {}), offer: jest.fn(async () => true) };

  let locationListener: LocationListener;
  const watchLocation = (listener: LocationListener) => {
    locationListener = listener;
    if (position) listener.onPosition(position);
    else listener.onDenied();
    return () => {};
  };
  const controlled = createControlledServices({
    controls,
    serverUrl: "http://stand-in.test",
    fetch: lta.fetch,
    download: options.download ?? (async () => zip),
    location: { watch: watchLocation },
    connectivity: { watch: (listener) => (listener(true), () => {}) },
  });

  const onCommit = jest.fn();
  render(
    <Profiler id="app" onRender={onCommit}>
      <App
        services={{
          ...controlled,
          busData,
          map,
          storage,
          secrets: storage,
          entitlements: store,
          widgets,
          ...options.services,
        }}
      />
    </Profiler>,
  );
  await settle();

  const step = async (change: () => void) => {
    await act(async () => change());
    await settle();
  };
  return {
    busData,
    lta,
    map,
    onCommit,
    storage,
    store,
    widgets,
    setControls: (change: Partial<ControlValues>) => step(() => controls.set(change)),
    moveRider: (to: LatLon) => step(() => locationListener.onPosition(to)),
    moveMap: (camera) => step(() => map.moveTo(camera)),
    setAppState: (state: "active" | "background") =>
      step(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state))),
  };
}

/** Lets fake time pass. */
export async function wait(milliseconds: number) {
  // In slices, since React holds back its renders until an act ends.
  for (let left = milliseconds; left > 0; left -= 1000)
    await act(() => jest.advanceTimersByTimeAsync(Math.min(left, 1000)));
  await settle();
}

const laidOut = new WeakSet();

/** Runs whatever is ready, and lays out new views as if each filled the screen. */
export async function settle() {
  for (let round = 0; round < 5; round++) {
    await act(() => jest.advanceTimersByTimeAsync(1));
    const views = screen.UNSAFE_root.findAll(
      (node) => node.type === "View" && node.props.onLayout && !laidOut.has(node),
    );
    await act(async () => {
      for (const view of views) {
        laidOut.add(view);
        view.props.onLayout({ persist() {}, nativeEvent: { layout: { x: 0, y: 0, ...SCREEN } } });
      }
    });
  }
}

export async function tap(name: string | RegExp, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export async function type(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}
