import { EventEmitter } from "node:events";
import { NavigationContext } from "@react-navigation/native";
import { act, fireEvent, renderAsync, screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { createRef, Suspense } from "react";
import { Platform, Text } from "react-native";
import MapView, { Marker, Polyline, UrlTile } from "react-native-maps";
import { CITY_CENTRE, SERVICE_AREA } from "@/domain/geo";
import { clearCache, installPacks } from "../../../../test/support/phonePacks";
import { createPhoneMap } from "../phoneMap";

jest.mock("react-native-maps", () => {
  const { Component } = jest.requireActual("react");
  const nativeView = () =>
    class NativeView extends Component {
      animateToRegion() {}
      redraw() {}
      render() {
        return this.props.children ?? null;
      }
    };
  return {
    __esModule: true,
    default: nativeView(),
    Marker: nativeView(),
    Polyline: nativeView(),
    UrlTile: nativeView(),
  };
});

/** At zoom 16. */
const DEGREES_PER_POINT = 360 / 256 / 2 ** 16;
const STOP = {
  id: "stop",
  position: CITY_CENTRE,
  size: { width: 44, height: 60 },
  anchor: { x: 0.5, y: 1 },
  zIndex: 2,
  label: "City Hall",
  look: "plain",
  content: <Text>pin</Text>,
};

const propsOf = (type) => screen.UNSAFE_getByType(type).props;
const fireLayout = () => fireEvent(screen.root, "layout", { nativeEvent: { layout: { width: 400, height: 800 } } });
const becomeReady = () => act(() => propsOf(MapView).onMapReady());

async function showMap({ hasGoogleKey = true, packs = installPacks(), ...changes } = {}) {
  const { Surface } = createPhoneMap({ hasGoogleKey, packs });
  const props = {
    ref: createRef(),
    mapStyle: "default",
    initialCamera: { centre: CITY_CENTRE, zoom: 16 },
    padding: { top: 0, right: 0, bottom: 400, left: 0 },
    markers: [],
    lines: [],
    onViewportChange: jest.fn(),
    onStatusChange: jest.fn(),
    ...changes,
  };
  const navigationEvents = new EventEmitter();
  const navigation = {
    isFocused: () => true,
    addListener: (eventName, listener) => {
      navigationEvents.on(eventName, listener);
      return () => navigationEvents.off(eventName, listener);
    },
  };
  const scene = (more) => (
    <NavigationContext value={navigation}>
      <Suspense>
        <Surface {...props} {...more} />
      </Suspense>
    </NavigationContext>
  );
  const settle = () => waitFor(() => expect(props.onStatusChange.mock.lastCall[0].kind).not.toBe("unpacking"));

  await renderAsync(scene());
  fireLayout();
  await settle();
  return {
    ...props,
    update: (more) => screen.rerenderAsync(scene(more)),
    emitNavigationEvent: (eventName) => act(async () => navigationEvents.emit(eventName)),
  };
}

afterEach(() => {
  jest.restoreAllMocks();
  clearCache();
});

describe("tiles", () => {
  test("are an offline cache at a bare path, upscaled past the pack's deepest zoom", async () => {
    const { onStatusChange } = await showMap({ packs: installPacks({ tileSize: 256, maxZoom: 13 }) });

    expect(propsOf(UrlTile)).toMatchObject({
      tileCachePath: "/mock/cache/tiles/default/first",
      offlineMode: true,
      maximumNativeZ: 13,
      tileSize: 256,
      shouldReplaceMapContent: true,
    });
    expect(onStatusChange).toHaveBeenNthCalledWith(1, { kind: "unpacking", fraction: 0 });
    expect(onStatusChange).toHaveBeenLastCalledWith({ kind: "ready" });
  });

  test("change style on the same overlay", async () => {
    const { update } = await showMap();
    const overlay = screen.UNSAFE_getByType(UrlTile).instance;
    await update({ mapStyle: "night" });
    await waitFor(() => expect(propsOf(UrlTile).tileCachePath).toContain("/night/"));
    expect(screen.UNSAFE_getByType(UrlTile).instance).toBe(overlay);
  });

  test("report a full disk", async () => {
    jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(1000);
    expect((await showMap()).onStatusChange).toHaveBeenLastCalledWith({ kind: "diskFull" });
  });

  test("report a damaged pack", async () => {
    const packs = installPacks();
    new File(packs().tiles).write("not a pack, but long enough");
    expect((await showMap({ packs })).onStatusChange).toHaveBeenLastCalledWith({ kind: "failed" });
  });

  test("give their credit and thumbnail without being unpacked", async () => {
    const map = createPhoneMap({ hasGoogleKey: true, packs: installPacks() });
    expect((await map.getCredit("grey")).text).toBe("© Mapmakers");
    expect((await map.getThumbnail("grey")).uri).toMatch(/^data:image/);
    expect(Paths.cache.list()).toEqual([]);
  });
});

describe("the Google key", () => {
  test("is not needed on iOS", async () => {
    expect((await showMap({ hasGoogleKey: false })).onStatusChange).toHaveBeenLastCalledWith({ kind: "ready" });
  });

  test("when missing on Android is reported, and no map view mounts", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    const { onStatusChange } = await showMap({ hasGoogleKey: false });
    expect(onStatusChange.mock.calls).toEqual([[{ kind: "noGoogleKey" }]]);
    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  });

  test("brings none of Google's own map", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    await showMap();
    expect(propsOf(MapView)).toMatchObject({ mapType: "none", minZoomLevel: 9, maxZoomLevel: 18 });
  });
});

describe("the camera", () => {
  const AT_CITY_CENTRE = expect.objectContaining({
    centre: { lat: expect.closeTo(CITY_CENTRE.lat, 4), lon: expect.closeTo(CITY_CENTRE.lon, 4) },
    zoom: 16,
  });
  const comeToRest = (region) => act(() => propsOf(MapView).onRegionChangeComplete(region, { isGesture: false }));
  let animate;
  beforeEach(() => {
    animate = jest.spyOn(MapView.prototype, "animateToRegion");
  });

  test("starts with its centre in the middle of the padded area, and reports at first layout", async () => {
    const { onViewportChange } = await showMap();
    expect(propsOf(MapView).initialRegion).toMatchObject({
      latitude: expect.closeTo(CITY_CENTRE.lat - 200 * DEGREES_PER_POINT, 5),
      longitudeDelta: expect.closeTo(400 * DEGREES_PER_POINT, 8),
    });
    expect(onViewportChange.mock.calls).toEqual([[AT_CITY_CENTRE, false]]);
  });

  test("makes a move that was asked for before the view was ready", async () => {
    const { ref } = await showMap();
    ref.current.moveCamera({ centre: { lat: 1.35, lon: 103.94 }, isAnimated: true });
    becomeReady();
    expect(animate.mock.calls).toEqual([[expect.objectContaining({ longitude: expect.closeTo(103.94, 6) }), 0]]);
  });

  test("tells the rider's moves from the app's", async () => {
    const { ref, onViewportChange } = await showMap();
    becomeReady();
    fireEvent(screen.root, "touchStart");
    comeToRest(propsOf(MapView).initialRegion);
    expect(onViewportChange).toHaveBeenLastCalledWith(AT_CITY_CENTRE, true);

    ref.current.moveCamera({ centre: CITY_CENTRE, isAnimated: true });
    comeToRest(animate.mock.lastCall[0]);
    expect(onViewportChange).toHaveBeenLastCalledWith(AT_CITY_CENTRE, false);
  });

  test("springs back when dragged away from Singapore", async () => {
    await showMap();
    becomeReady();
    fireEvent(screen.root, "touchStart");
    comeToRest({ ...propsOf(MapView).initialRegion, longitude: 105 });
    expect(animate.mock.lastCall[0].longitude).toBeCloseTo(SERVICE_AREA.east, 6);
  });
});

describe("returning to the map's screen", () => {
  const getMapView = () => screen.UNSAFE_getByType(MapView).instance;

  test("remounts an Android view that was detached before it was first ready", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    const { emitNavigationEvent } = await showMap();
    const originalView = getMapView();
    await emitNavigationEvent("blur");
    becomeReady();
    await emitNavigationEvent("focus");
    await act(async () => fireLayout());
    expect(getMapView()).not.toBe(originalView);
  });

  test("remounts an Android view that was detached again before it restored its children", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    const { emitNavigationEvent } = await showMap();
    const originalView = getMapView();
    becomeReady();
    for (const eventName of ["blur", "focus", "blur", "focus"]) await emitNavigationEvent(eventName);
    await act(async () => fireLayout());
    expect(getMapView()).not.toBe(originalView);
  });

  test("keeps an Android view that was ready when it was detached", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    const { emitNavigationEvent } = await showMap();
    const originalView = getMapView();
    becomeReady();
    await emitNavigationEvent("blur");
    await emitNavigationEvent("focus");
    expect(getMapView()).toBe(originalView);
  });

  test("keeps an iOS view that was not yet ready", async () => {
    const { emitNavigationEvent } = await showMap();
    const originalView = getMapView();
    await emitNavigationEvent("blur");
    await emitNavigationEvent("focus");
    expect(getMapView()).toBe(originalView);
  });
});

describe("markers and lines", () => {
  test("a tappable marker is a labelled button, anchored alike on both platforms", async () => {
    const onPress = jest.fn();
    await showMap({ markers: [{ ...STOP, onPress }] });
    expect(screen.getByRole("button", { name: "City Hall" })).toHaveStyle(STOP.size);
    expect(propsOf(Marker)).toMatchObject({
      anchor: STOP.anchor,
      centerOffset: { x: 0, y: -30 },
      stopPropagation: true,
    });
    propsOf(Marker).onPress({});
    expect(onPress).toHaveBeenCalledWith();
  });

  test("decoration is hidden from screen readers and leaves taps to the map", async () => {
    await showMap({ markers: [{ ...STOP, label: null }] });
    expect(screen.queryByText("pin")).toBeNull();
    expect(propsOf(Marker)).toMatchObject({ pointerEvents: "none", stopPropagation: false });
  });

  test("content is drawn again for a new look, but not for a move", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    const redraw = jest.spyOn(Marker.prototype, "redraw");
    const Bus = jest.fn(() => null);
    const { update } = await showMap({ markers: [{ ...STOP, content: <Bus /> }] });

    await update({ markers: [{ ...STOP, content: <Bus />, position: { lat: 1.3, lon: 103.8 } }] });
    expect(propsOf(Marker).coordinate).toEqual({ latitude: 1.3, longitude: 103.8 });
    expect([Bus.mock.calls.length, redraw.mock.calls.length]).toEqual([1, 0]);

    await update({ markers: [{ ...STOP, content: <Bus />, look: "crowded" }] });
    expect([Bus.mock.calls.length, redraw.mock.calls.length]).toEqual([2, 1]);
  });

  test("later lines cover earlier ones", async () => {
    const points = [CITY_CENTRE, { lat: 1.3, lon: 103.8 }];
    await showMap({
      lines: [
        { id: "casing", points, colour: "white", width: 7 },
        { id: "route", points, colour: "blue", width: 4 },
      ],
    });
    expect(screen.UNSAFE_getAllByType(Polyline).map(({ props }) => props)).toMatchObject([
      { strokeColor: "white", strokeWidth: 7, zIndex: 0 },
      { strokeColor: "blue", strokeWidth: 4, zIndex: 1 },
    ]);
  });
});
