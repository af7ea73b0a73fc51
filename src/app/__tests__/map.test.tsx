import { act, screen } from "@testing-library/react-native";
import { openingHeight } from "@/components/stop/StopSheet";
import { CITY_CENTRE, metresBetween } from "@/domain/geo";
import { MINUTE, SECOND } from "@/domain/time";
import { PLACES } from "../../../dev/controls/controls";
import { createMemoryBusData } from "../../../dev/database/memoryBusData";
import { SAMPLE_STOPS, UNKNOWN_STOP_CODE } from "../../../dev/sample/landmarks";
import { incidentAnswer } from "../../../dev/server/wire";
import { sampleStop } from "../../../test/support/busData";
import { reply } from "../../../test/support/fakeLta";
import { SCREEN } from "../../../test/support/fakeMap";
import { launchApp, tap, wait } from "../../../test/support/launchApp";
import { packDatabase } from "../../../tools/dataset/packDataset";

const launchMap = (options = {}) => launchApp({ link: "/map", ...options });
const button = (name: string | RegExp) => screen.queryByRole("button", { name });

describe("the camera", () => {
  test.each([
    [undefined, /^Location is off/],
    [PLACES["Kuala Lumpur"], /^You’re outside Singapore/],
  ])("opens on the city centre for a rider at %j, and My location says why", async (position, reason) => {
    const { map } = await launchMap({ position });
    await tap("My location");
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(map.camera.centre).toEqual(CITY_CENTRE);
    expect(screen.queryByLabelText("You are here")).toBeNull();
  });

  test("follows the rider until they move the map, and again after My location", async () => {
    const { map, moveRider, moveMap } = await launchMap({ position: PLACES.Tampines });
    expect(map.camera.centre).toEqual(PLACES.Tampines);
    await moveRider(PLACES["Jurong East"]);
    expect(map.camera.centre).toEqual(PLACES["Jurong East"]);

    await moveMap({ centre: PLACES.Woodlands, zoom: 12 });
    await moveRider(PLACES.Orchard);
    expect(map.camera).toEqual({ centre: PLACES.Woodlands, zoom: 12 });
    await tap("My location");
    expect(map.camera).toEqual({ centre: PLACES.Orchard, zoom: 16 });
    expect(screen.getByLabelText("You are here")).toBeVisible();
  });

  test("leaves a rider who has panned away from an open stop alone", async () => {
    const { map, moveMap } = await launchMap({ link: `/stop/${SAMPLE_STOPS.orchard.code}` });
    await moveMap({ centre: PLACES.Woodlands });
    await tap("Favourite");
    await tap("Cancel");
    await wait(SECOND);
    await tap("Close");
    await wait(SECOND);
    expect(button("Favourite")).toBeNull();
    expect(map.camera.centre).toEqual(PLACES.Woodlands);
  });
});

describe("stops", () => {
  test("a tapped stop opens its sheet, and stays centred and highlighted above it as the rider moves", async () => {
    const { map, moveRider } = await launchMap({ position: PLACES.Orchard });
    await tap(/^Orchard Stn, stop/);
    await moveRider(PLACES.Tampines);
    expect(button(/^Service 14 to/)).toBeVisible();
    expect(button(/^Orchard Stn, stop \d+, selected/)).toBeVisible();
    expect(map.scene.padding.bottom).toBe(openingHeight(SCREEN.height));
    expect(metresBetween(map.camera.centre, await sampleStop(SAMPLE_STOPS.orchard))).toBeLessThan(1);

    await act(async () => map.scene.onPress(CITY_CENTRE));
    expect(button(/^Service 14 to|selected$/)).toBeNull();
  });

  test("tapping clusters leads from the whole island to single stops", async () => {
    const { map, moveMap } = await launchMap();
    await moveMap({ zoom: 10 });
    for (const zoom of [12, 14, 16]) {
      const cluster = map.scene.markers.find(({ label }) => /^\d+ stops near/.test(label));
      await act(async () => cluster.onPress());
      await wait(10);
      expect(map.camera.zoom).toBe(zoom);
    }
    expect(button(/stops near/)).toBeNull();
    expect(screen.getAllByRole("button", { name: /, stop \d+$/ }).length).toBeGreaterThan(1);
  });

  test.each([
    ["never opens", () => new Promise(() => {})],
    ["fails", () => Promise.reject(new Error("disk I/O error"))],
  ])("a stop's link shows timings though the database %s", async (_, read) => {
    const busData = { getVersions: read, getCatalogue: read, getCallsAt: read, getService: read };
    await launchMap({ link: `/stop/${SAMPLE_STOPS.orchard.code}`, services: { busData } });
    expect(button(/^Service 14: (\d+ minute|arriving)/)).toBeVisible();
  });

  test("an unknown stop's link says so, over the city centre", async () => {
    const { map } = await launchMap({ link: `/stop/${UNKNOWN_STOP_CODE}` });
    expect(screen.getByText("Stop not found")).toBeVisible();
    expect(map.camera.centre).toEqual(CITY_CENTRE);
  });

  test.each(["/map", "/search"])("%s offers an update in a build with no bus data", async (link) => {
    const busData = createMemoryBusData(await packDatabase(), null);
    await busData.getVersions();
    await launchApp({ link, services: { busData } });
    expect(screen.getByText("No bus data yet")).toBeVisible();
  });
});

test("the style picker changes the map", async () => {
  const { map } = await launchMap();
  await tap("Map style");
  await tap("Satellite", "radio");
  expect(map.scene.mapStyle).toBe("satellite");
});

describe("incidents", () => {
  const reporting = (Message: string) => async (url: URL) => {
    const row = { Type: "Accident", Latitude: CITY_CENTRE.lat, Longitude: CITY_CENTRE.lon, Message };
    return reply(incidentAnswer([row], Number(url.searchParams.get("$skip"))));
  };
  const respond = reporting("(16/9)07:51 Avoid lane 1.");
  const polls = (lta) => lta.requests.filter((url) => url.searchParams.get("$skip") === "0").length;

  test("each of the four types has its own marker, and an expired incident has none", async () => {
    const { map, moveMap } = await launchMap();
    await moveMap({ zoom: 15 });
    const markers = map.scene.markers.filter(({ id }) => id.startsWith("incident/"));
    expect(new Set(markers.map(({ look }) => look)).size).toBe(4);
    expect(button(/Resurfacing/)).toBeNull();
  });

  test("a tap shows the type, message and time", async () => {
    await launchMap({ respond });
    await tap(/^Accident/);
    expect(screen.getByLabelText("Accident")).toHaveTextContent(/AccidentSince 07:51 · 23 minutes ago.*Avoid lane 1\./);
  });

  test("one is hidden as it turns 24 hours old", async () => {
    await launchMap({ respond: reporting("(15/9)08:14 Avoid lane 1.") });
    expect(button(/^Accident/)).toBeVisible();
    await wait(MINUTE + SECOND);
    expect(button(/^Accident/)).toBeNull();
  });

  test("they refresh every 2 minutes, only while the map is visible and they are switched on", async () => {
    const { lta } = await launchMap({ respond });
    await wait(2 * MINUTE - SECOND);
    expect(polls(lta)).toBe(1);
    await wait(SECOND);
    expect(polls(lta)).toBe(2);

    await tap("Settings");
    await wait(3 * MINUTE);
    expect(polls(lta)).toBe(2);
    await tap("Map");
    expect(polls(lta)).toBe(3);

    await tap("Incidents", "switch");
    await wait(3 * MINUTE);
    expect(polls(lta)).toBe(3);
    expect(button(/^Accident/)).toBeNull();
  });

  test("offline, they stay under a banner with the time of the last fetch", async () => {
    const { setControls } = await launchMap({ respond });
    await setControls({ network: "offline" });
    await wait(3 * MINUTE);
    expect(screen.getByRole("status")).toHaveTextContent(/Offline.*Last updated 08:14/);
    expect(button(/^Accident/)).toBeVisible();
    await setControls({ network: "online" });
    expect(screen.queryByText("Offline")).toBeNull();
  });

  test("a failure is not passed off as clear roads", async () => {
    await launchMap({ respond: async () => reply("", 401) });
    expect(screen.getByText("Incidents unavailable")).toBeVisible();
    await tap("Incidents", "switch");
    expect(screen.queryByText("Incidents unavailable")).toBeNull();
  });
});
