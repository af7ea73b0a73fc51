import { screen } from "@testing-library/react-native";
import { encodeRecord } from "@/domain/storage/recordFormat";
import { MINUTE, SECOND } from "@/domain/time";
import { ORDER_FORMAT } from "@/domain/widgets/order";
import { SAMPLE_STOPS, UNKNOWN_STOP_CODE } from "../../../dev/sample/landmarks";
import { sampleStop } from "../../../test/support/busData";
import { launchApp, tap, type, wait } from "../../../test/support/launchApp";
import { memoryStorage } from "../../../test/support/memoryStorage";
import { aFavourite, singapore, storedBy } from "../../../test/support/records";

let orchard, cityHall, favourites;
beforeAll(async () => {
  [orchard, cityHall] = await Promise.all([SAMPLE_STOPS.orchard, SAMPLE_STOPS.cityHall].map(sampleStop));
  favourites = [aFavourite({ label: "Work" }, orchard), aFavourite({ label: "Gym", manualOrder: 1 }, cityHall)];
});

const goQuiet = () => wait(3 * SECOND);
const lastBrief = (app) => app.widgets.publish.mock.lastCall[0];
const lastLabels = (app) => lastBrief(app).favourites.map(({ favourite }) => favourite.label);

describe("keeping widgets in step", () => {
  it("publishes once, after the launch, and not again until something that they show changes", async () => {
    const app = await launchApp({ link: "/settings", favourites, hasPro: true });
    expect(app.widgets.publish).not.toHaveBeenCalled();
    await goQuiet();
    await tap("Incidents on map", "switch");
    await app.setAppState("background");
    await app.setAppState("active");
    await goQuiet();
    expect(app.widgets.publish).toHaveBeenCalledTimes(1);

    await tap("Teal", "radio");
    await tap("Crowd level", "switch");
    await goQuiet();
    expect(app.widgets.publish).toHaveBeenCalledTimes(2);
    expect(lastBrief(app)).toMatchObject({ accent: "teal", showCrowd: false });
  });

  it("publishes at once when the rider leaves, also after a failure", async () => {
    const app = await launchApp({ favourites });
    app.widgets.publish.mockRejectedValueOnce(new Error("The disk is full."));
    await goQuiet();
    await app.setAppState("background");
    expect(app.widgets.publish).toHaveBeenCalledTimes(2);
  });

  it("gives Pro seven days from the store's last word, and takes it away with the store", async () => {
    const app = await launchApp({ hasPro: true });
    await app.setAppState("background");
    expect(lastBrief(app).proUntil).toBe(singapore("2026-09-23T08:00:00"));
    await app.setControls({ store: "revoke" });
    await app.setAppState("active");
    await goQuiet();
    expect(lastBrief(app).proUntil).toBeNull();
  });

  it("follows Glance's order, and stores that order but not where the rider is", async () => {
    const app = await launchApp({ favourites, position: orchard });
    await goQuiet();
    expect(lastLabels(app)).toEqual(["Work", "Gym"]);

    const nearCityHall = { lat: cityHall.lat + 0.000123, lon: cityHall.lon + 0.000123 };
    await app.moveRider(nearCityHall);
    await goQuiet();
    expect(lastLabels(app)).toEqual(["Gym", "Work"]);
    expect(app.storage.items[ORDER_FORMAT.key]).toBe(encodeRecord(ORDER_FORMAT, [favourites[1].id, favourites[0].id]));
    expect(JSON.stringify([lastBrief(app), app.storage.items])).not.toContain(String(nearCityHall.lat));
  });

  it.each([
    ["the last run's order until there is a position", { location: { watch: () => () => {} } }, ["Gym", "Work"]],
    ["the rider's own order once location is denied", {}, ["Work", "Gym"]],
  ])("uses %s", async (_, services, labels) => {
    const lastRun = { [ORDER_FORMAT.key]: encodeRecord(ORDER_FORMAT, [favourites[1].id, favourites[0].id]) };
    const storage = memoryStorage({ ...storedBy({ favourites }), ...lastRun });
    const app = await launchApp({ services: { ...services, storage } });
    await goQuiet();
    expect(lastLabels(app)).toEqual(labels);
  });
});

describe("Widget config", () => {
  const openConfig = (rider = {}) => launchApp({ link: "/widgets", hasPro: true, ...rider });
  const widget = (name) => screen.getByRole("button", { name });

  it("is locked without Pro, and asks LTA nothing", async () => {
    const app = await openConfig({ hasPro: false, settings: { widgetStopCode: orchard.code } });
    expect(screen.getByRole("heading", { name: "Requires Pro" })).toBeOnTheScreen();
    expect(app.lta.stopsAsked()).toEqual([]);
  });

  it("previews and publishes a stop picked from the favourites", async () => {
    const app = await openConfig({ favourites });
    await tap(/^City Hall Stn, stop 04161, Gym/, "radio");
    expect(widget(/^City Hall Stn\. Updated 08:14\. Service .*: \d\d:\d\d/)).toBeOnTheScreen();
    await goQuiet();
    expect(lastBrief(app).stop).toMatchObject({ code: cityHall.code, name: cityHall.name });
  });

  it("says when a search finds no stop, and leaves the choice alone on Cancel", async () => {
    await openConfig();
    await tap("Choose a stop");
    await type("Stop name, code or road", "qqqqqq");
    expect(screen.getByText("No results")).toBeOnTheScreen();
    await tap("Cancel");
    expect(widget(/^No stop chosen/)).toBeOnTheScreen();
  });

  it("refreshes on a tap, and keeps the last timings offline", async () => {
    const app = await openConfig({ settings: { widgetStopCode: orchard.code } });
    await tap(/Refresh$/);
    expect(app.lta.stopsAsked()).toEqual([orchard.code, orchard.code]);
    await app.setControls({ network: "offline" });
    await wait(MINUTE);
    expect(widget(/^Orchard Stn\. Offline · Updated 08:14\. Service .*: \d\d:\d\d/)).toBeOnTheScreen();
  });

  it("shows a removed stop, and no favourites, as the widgets will", async () => {
    await openConfig({ settings: { widgetStopCode: UNKNOWN_STOP_CODE } });
    expect(widget(/^Stop removed/)).toBeOnTheScreen();
    await tap("Glance", "radio");
    await tap("Add a favourite");
    await wait(SECOND);
    expect(screen.getByRole("heading", { name: "Search" })).toBeOnTheScreen();
  });

  it("asks the home screen to add the chosen widget, and says so if it cannot", async () => {
    const app = await openConfig();
    app.widgets.offer.mockResolvedValue(false);
    await tap("Add to home screen");
    expect(app.widgets.offer).toHaveBeenCalledWith("stop");
    expect(screen.getByText(/can’t add it from here/)).toBeOnTheScreen();
  });
});
