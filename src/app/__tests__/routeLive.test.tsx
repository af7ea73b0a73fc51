import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import * as stepper from "@/components/route/Stepper";
import { CITY_CENTRE, isWithin } from "@/domain/geo";
import { visibleBounds } from "@/domain/map/camera";
import { MINUTE, SECOND } from "@/domain/time";
import { SAMPLE_STOPS } from "../../../dev/sample/landmarks";
import { QUOTA_FAULT } from "../../../dev/server/wire";
import { sampleStop } from "../../../test/support/busData";
import { reply } from "../../../test/support/fakeLta";
import { SCREEN } from "../../../test/support/fakeMap";
import { launchApp, tap, wait } from "../../../test/support/launchApp";
import { aFavourite } from "../../../test/support/records";
import { busiestWindow } from "../../../test/support/routeCoverage";

const { orchard } = SAMPLE_STOPS;
const link = `/service/14?stop=${orchard.code}`;
const FOCUS = /, \d{5}, Stop \d+ of \d+$/;

const labelOf = ({ props }) => props["aria-label"] ?? props.accessibilityLabel;
const timings = () => labelOf(screen.getByLabelText(/^Service 14 to .+: /));
const busesOn = (map) => map.scene.markers.filter(({ label }) => /^Bus (near|at|\d)/.test(label));
const isInView = (map, place) => isWithin(place, visibleBounds(map.camera, SCREEN, map.scene.padding));

test("opened from its stop and left for 60 s, it counts down and agrees with the Stop sheet and Glance", async () => {
  await launchApp({ favourites: [aFavourite()] });
  await tap(/^Work/);
  const atFirst = timings();
  await tap(/^Service 14 to/);
  expect(timings()).toBe(atFirst);

  await wait(MINUTE + SECOND);
  const aMinuteOn = timings();
  expect(aMinuteOn).not.toBe(atFirst);
  await tap("Back");
  expect(timings()).toBe(aMinuteOn);
  expect(labelOf(screen.getByLabelText(/^Work/, { hidden: true }))).toContain(aMinuteOn.split(";")[0]);
});

test("fast stepping shows no other stop's timings, and asks only where it comes to rest", async () => {
  const { lta } = await launchApp({ link });
  const before = lta.stopsAsked().length;
  for (let step = 0; step < 8; step++) {
    await tap("Previous stop");
    await wait(120);
    expect(timings()).toMatch(/: Loading timings$/);
  }
  await wait(SECOND);
  expect(timings()).toMatch(/minute/);
  expect(lta.stopsAsked().slice(before)).toEqual(labelOf(screen.getByLabelText(FOCUS)).match(/\d{5}/g));
});

test("panning, zooming, stepping and cycling never make more than six requests in 15 s", async () => {
  const { lta, moveMap } = await launchApp({ link });
  const times = lta.stopsAsked().map(() => Date.now());
  const { respond } = lta;
  lta.respond = (url) => (url.searchParams.has("BusStopCode") && times.push(Date.now()), respond(url));

  await tap("Show whole route");
  await wait(20 * SECOND);
  for (let turn = 0; turn < 24; turn++) {
    await tap(turn % 8 === 7 ? "Previous service" : "Next stop");
    await moveMap({ zoom: 10 + (turn % 4) });
    await wait(turn % 5 === 4 ? 5 * SECOND : 500 * (turn % 6));
  }
  expect(times.length).toBeGreaterThan(15);
  expect(busiestWindow(times)).toBeLessThanOrEqual(6);
});

test("under its Stop sheet or in the background, the route asks for nothing", async () => {
  const { lta, setAppState } = await launchApp({ link });
  await tap("Show whole route");
  await tap(FOCUS);
  lta.requests.length = 0;
  await wait(31 * SECOND);
  expect(lta.stopsAsked()).toEqual([orchard.code, orchard.code]);

  await tap("Close");
  await setAppState("background");
  lta.requests.length = 0;
  await wait(MINUTE);
  expect(lta.requests).toEqual([]);
  await setAppState("active");
  expect(lta.stopsAsked()[0]).toBe(orchard.code);
});

test("the camera frames the focus stop and the nearest bus, then the whole route on one tap", async () => {
  const { map } = await launchApp({ link });
  await wait(SECOND);
  const nearest = busesOn(map).findLast(({ label }) => label.includes(":"));
  expect([await sampleStop(orchard), nearest.position].every((place) => isInView(map, place))).toBe(true);
  expect(map.scene.lines[0].points.every((point) => isInView(map, point))).toBe(false);

  await tap("Show whole route");
  await wait(14 * SECOND);
  expect(map.scene.lines[0].points.every((point) => isInView(map, point))).toBe(true);
  expect(busesOn(map).length).toBeGreaterThan(3);
  expect(map.scene.markers.length).toBeLessThan(150);
});

test("the camera stays where the rider put it, until they step to a stop out of view", async () => {
  const { map, moveMap } = await launchApp({ link });
  const chosen = { centre: CITY_CENTRE, zoom: 17 };
  await moveMap(chosen);
  await wait(46 * SECOND);
  expect(map.camera).toEqual(chosen);
  await tap("Next stop");
  expect(map.camera.zoom).toBe(17);
  expect(isInView(map, map.scene.markers.find(({ id }) => id === "focus").position)).toBe(true);
});

test.each([
  ["glide between fixes without rendering the panel", false],
  ["jump to each fix under reduced motion", true],
])("buses %s", async (_, isReduced) => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(isReduced);
  const renders = jest.spyOn(stepper, "Stepper");
  const { map, moveMap } = await launchApp({ link });
  await moveMap({ centre: { lat: 1.44, lon: 103.7 }, zoom: 17 });
  await wait(15 * SECOND);
  renders.mockClear();

  const frames = new Set();
  for (let frame = 0; frame < 8; frame++) {
    await act(() => jest.advanceTimersByTimeAsync(100));
    frames.add(JSON.stringify(busesOn(map).map(({ position }) => position)));
  }
  expect(frames.size).toBe(isReduced ? 1 : 8);
  expect(renders).not.toHaveBeenCalled();
  await tap("Next stop");
  expect(renders).toHaveBeenCalled();
});

test("offline, the route stays and buses and timings give their last fetch time", async () => {
  const { map, setControls } = await launchApp({ link });
  await setControls({ network: "offline" });
  await wait(3 * MINUTE);
  expect(screen.getByText("Offline · Buses as of 08:14")).toBeOnTheScreen();
  expect(screen.getByText("Last updated 08:14")).toBeOnTheScreen();
  expect(timings()).toMatch(/Offline$/);
  expect(busesOn(map)[0].label).toMatch(/Offline/);
});

test("when LTA limits requests, only the focus stop is asked, ever less often, and the buses are marked", async () => {
  const { lta } = await launchApp({ link });
  await tap("Show whole route");
  await wait(14 * SECOND);
  lta.respond = async () => reply(QUOTA_FAULT, 500);
  lta.requests.length = 0;
  await wait(2 * MINUTE);
  expect(lta.stopsAsked()).toEqual(Array(3).fill(orchard.code));
  expect(screen.getByText("Timings may be outdated")).toBeOnTheScreen();
  expect(screen.getByText("May be outdated · Buses as of 08:14")).toBeOnTheScreen();
});

test("only the incidents on the line are shown, and a tap opens one", async () => {
  const { lat, lon } = await sampleStop(orchard);
  const onLine = { id: "on", type: "accident", message: "Avoid lane 1.", startTime: null, lat, lon } as const;
  const elsewhere = { ...onLine, id: "off", message: "Far away.", lat: 1.44 };
  await launchApp({ link, services: { incidents: { getIncidents: async () => [onLine, elsewhere] } } });
  expect(screen.queryByLabelText(/Far away/)).toBeNull();
  await tap("Accident: Avoid lane 1.");
  expect(screen.getByText("Avoid lane 1.")).toBeOnTheScreen();
});
