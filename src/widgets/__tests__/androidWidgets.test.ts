import { PixelRatio } from "react-native";
import { DAY, MINUTE, SECOND } from "@/domain/time";
import { reply } from "../../../test/support/fakeLta";
import { aCall, MORNING } from "../../../test/support/records";
import { aBrief, aShownFavourite, aWidgetStop } from "../../../test/support/widgets";
import { androidHomeScreen, BUSES, clicksOf, viewsOf, wordsOf } from "./homeScreen";

const never = () => new Promise(() => {});
const after = (delay, value) => new Promise((resolve) => setTimeout(resolve, delay, value));

beforeEach(() => {
  jest.useFakeTimers({ now: MORNING });
  jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(1);
});
afterEach(() => void jest.useRealTimers());

describe("the widgets' trees", () => {
  it.each(["WIDGET_ADDED", "WIDGET_UPDATE", "WIDGET_RESIZED", "WIDGET_CLICK"])("draw Glance on %s", async (action) => {
    const frame = await androidHomeScreen().run("GlanceWidget", action);
    expect(wordsOf(frame)).toEqual(["Glance", "Updated 08:14", "Work", "Orchard Stn", "14", "08:18"]);
    expect(clicksOf(frame)).toEqual(["REFRESH", "tiba://stop/09041"]);
  });

  it("draw and speak every service at the stop", async () => {
    const frame = await androidHomeScreen().run("StopWidget");
    expect(wordsOf(frame).join(" ")).toBe(
      "Orchard Stn 09041 · Updated 08:14 14 Bedok Int 08:18 08:27 – 65 Bedok Int 08:21 – –",
    );
    expect(clicksOf(frame)).toEqual(["REFRESH", "tiba://stop/09041"]);
    expect(frame.light.props.accessibilityLabel).toMatch(/Service 14 to Bedok Int: 08:18.*Service 65.*Refresh$/);
  });

  it("count the services that do not fit, until the widget is made larger", async () => {
    const calls = Array.from({ length: 30 }, (_, index) => aCall({ serviceNo: String(100 + index) }));
    const home = androidHomeScreen({ brief: aBrief({ stop: aWidgetStop({ calls }) }) });
    expect(wordsOf(await home.run("StopWidget"))).toContain("+21 more");
    expect(wordsOf(await home.run("StopWidget", "WIDGET_RESIZED", { height: 440 }))).toContain("129");
  });

  it.each([
    ["Requires Pro", "GlanceWidget", { hasPro: false }, "tiba://pro"],
    ["Requires Pro", "StopWidget", { hasPro: false, brief: null }, "tiba://pro"],
    ["Almost ready", "GlanceWidget", { brief: null }, "tiba://"],
    ["No favourites yet", "GlanceWidget", { brief: aBrief({ favourites: [] }) }, "tiba://search"],
    ["No stop chosen", "StopWidget", { brief: aBrief({ stop: null }) }, "tiba://widgets"],
    ["Stop removed", "StopWidget", { brief: aBrief({ stop: aWidgetStop({ isRemoved: true }) }) }, "tiba://widgets"],
  ])("say “%s” on the %s, and ask LTA nothing", async (title, widget, state, link) => {
    const home = androidHomeScreen(state);
    const frame = await home.run(widget);
    expect(wordsOf(frame)[0]).toBe(title);
    expect(clicksOf(frame)).toEqual(["REFRESH", link]);
    expect(home.fetch).not.toHaveBeenCalled();
  });

  it.each([
    ["system", true, "#00747F", "#4FD1D9"],
    ["dark", true, "#4FD1D9", "#4FD1D9"],
    ["dark", false, "#0163CF", "#0163CF"],
  ])("follow the %s theme and the accent (Pro: %s)", async (theme, hasPro, onLightPhone, onDarkPhone) => {
    const frame = await androidHomeScreen({ hasPro, brief: aBrief({ theme, accent: "teal" }) }).run("GlanceWidget");
    const inksOf = (tree) => viewsOf(tree).map(({ props }) => props.color);
    expect(inksOf(frame.light)).toContain(onLightPhone);
    expect(inksOf(frame.dark)).toContain(onDarkPhone);
  });

  it("grow with the phone's text size, inside the same frame", async () => {
    PixelRatio.getFontScale.mockReturnValue(1.25);
    const { light } = await androidHomeScreen().run("GlanceWidget");
    expect(light.props).toMatchObject({ width: 340, height: 200 });
    expect(viewsOf(light).find(({ props }) => props.text === "Work").props.fontSize).toBe(17.5);
  });
});

describe("the headless task", () => {
  it.each([
    ["WIDGET_DELETED", {}],
    ["WIDGET_ADDED", { width: 0, height: 0 }],
  ])("does nothing on %s %j", async (action, size) => {
    const home = androidHomeScreen();
    expect(await home.run("GlanceWidget", action, size)).toBeUndefined();
    expect(home.fetch).not.toHaveBeenCalled();
  });

  it("keeps the timings up while a tap refreshes them", async () => {
    const home = androidHomeScreen();
    await home.run("GlanceWidget");
    jest.advanceTimersByTime(2 * MINUTE);
    await home.run("GlanceWidget", "WIDGET_CLICK");
    expect(home.frames.slice(-2).map(wordsOf)).toEqual([
      expect.arrayContaining(["Refreshing… · Updated 08:14", "08:18"]),
      expect.arrayContaining(["Updated 08:16", "08:18"]),
    ]);
  });

  it("asks LTA on every tap, but not on every step of a resize", async () => {
    const home = androidHomeScreen();
    for (const action of ["WIDGET_ADDED", "WIDGET_RESIZED", "WIDGET_RESIZED"]) await home.run("StopWidget", action);
    expect(home.fetch).toHaveBeenCalledTimes(1);
    await home.run("StopWidget", "WIDGET_CLICK");
    expect(home.fetch).toHaveBeenCalledTimes(2);
  });

  it.each([
    ["Offline · Updated 08:14", () => Promise.reject(new TypeError("Network request failed"))],
    ["May be outdated · Updated 08:14", async () => reply("", 500)],
  ])("says “%s” over the last timings", async (status, failure) => {
    const home = androidHomeScreen();
    await home.run("GlanceWidget");
    home.fetch.mockImplementation(failure);
    jest.advanceTimersByTime(6 * MINUTE);
    await home.run("GlanceWidget");
    expect(wordsOf(await home.run("GlanceWidget"))).toEqual(["Glance", status, "Work", "Orchard Stn", "65", "08:21"]);
  });

  it.each([
    [false, "Glance"],
    [true, "Requires Pro"],
  ])("takes the store's word over a cached %s", async (hasPro, title) => {
    const home = androidHomeScreen({ hasPro });
    home.entitlements.isPro.mockResolvedValue(!hasPro);
    expect(wordsOf(await home.run("GlanceWidget", "WIDGET_CLICK"))[0]).toBe(title);
  });

  it("keeps Pro for seven days without the store, and no longer", async () => {
    const home = androidHomeScreen();
    home.entitlements.isPro.mockRejectedValue(new Error("unreachable"));
    jest.advanceTimersByTime(7 * DAY);
    expect(wordsOf(await home.run("GlanceWidget"))[0]).toBe("Glance");
    jest.advanceTimersByTime(MINUTE);
    expect(wordsOf(await home.run("GlanceWidget"))[0]).toBe("Requires Pro");
  });

  it("does not make timings wait for a store that never answers", async () => {
    const home = androidHomeScreen();
    home.entitlements.isPro.mockImplementation(never);
    const finished = home.run("GlanceWidget");
    await jest.advanceTimersByTimeAsync(0);
    expect(wordsOf(home.frames.at(-1))).toContain("08:18");
    await jest.advanceTimersByTimeAsync(5 * SECOND);
    expect(wordsOf(await finished)).toContain("08:18");
  });

  it("ends inside Android's 30 s when everything is as slow as it can be", async () => {
    const home = androidHomeScreen({ hasPro: false });
    home.secrets.getItem.mockImplementation(never);
    home.entitlements.isPro.mockImplementation(() => after(4.9 * SECOND, true));
    home.storage.getItem.mockImplementation((key) => after(2.9 * SECOND, home.storage.items[key] ?? null));
    home.storage.setItem.mockImplementation(never);
    home.fetch.mockImplementation(never);
    const finish = jest.fn();
    void home.run("GlanceWidget").then(finish);
    await jest.advanceTimersByTimeAsync(25 * SECOND);
    expect(wordsOf(finish.mock.lastCall[0])).toContain("Live timings unavailable");
  });

  it("writes nothing to the app's storage but its own timings", async () => {
    const home = androidHomeScreen();
    Object.assign(home.storage.items, { "tiba.favourites": "{damaged", "tiba.settings": "{damaged" });
    await home.run("StopWidget", "WIDGET_CLICK");
    expect(home.storage.setItem.mock.calls.map(([key]) => key)).toEqual(["tiba.widgets.timings.stop"]);
  });
});

describe("the app", () => {
  const changed = aBrief({ favourites: [aShownFavourite({ label: "Gym" })], stop: null });

  async function publish(home, brief) {
    await home.widgets.publish(brief);
    await jest.advanceTimersByTimeAsync(0);
  }
  const shownOn = (home, widget) => wordsOf(home.frames.findLast(({ name }) => name === widget));

  it("redraws both widgets for a changed brief, and neither for the same one", async () => {
    const home = androidHomeScreen();
    await publish(home, aBrief());
    expect(home.frames).toEqual([]);
    await publish(home, changed);
    expect(shownOn(home, "GlanceWidget")).toEqual(expect.arrayContaining(["Gym", "08:18"]));
    expect(shownOn(home, "StopWidget")).toContain("No stop chosen");
  });

  it("is not painted over by a slower refresh of the old brief", async () => {
    const home = androidHomeScreen();
    home.fetch.mockImplementationOnce(() => after(5 * SECOND, BUSES));
    const slow = home.run("GlanceWidget");
    await jest.advanceTimersByTimeAsync(SECOND);
    await publish(home, changed);
    await jest.advanceTimersByTimeAsync(5 * SECOND);
    await slow;
    expect(shownOn(home, "GlanceWidget")).toContain("Gym");
  });

  it("asks the launcher to offer a widget", async () => {
    const home = androidHomeScreen();
    await expect(home.widgets.offer("stop")).resolves.toBe(true);
    expect(home.native.requestPinWidget).toHaveBeenLastCalledWith("StopWidget");
  });

  it("comes to no harm where the library's native half is absent", async () => {
    const home = androidHomeScreen();
    for (const call of Object.keys(home.native)) delete home.native[call];
    await expect(home.widgets.publish(changed)).resolves.toBeUndefined();
    await expect(home.widgets.offer("glance")).resolves.toBe(false);
  });
});
