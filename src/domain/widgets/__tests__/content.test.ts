import { aCall, anArrival, MORNING, singapore } from "../../../../test/support/records";
import { aBrief, aShownFavourite, aWidgetStop, BOTH_WAYS, WAY_BACK } from "../../../../test/support/widgets";
import { DAY, MINUTE } from "../../time";
import { widgetContent } from "../content";
import { widgetStatus } from "../status";

const due = (serviceNo, minutes, fields = {}) =>
  anArrival({ serviceNo, estimatedAt: MORNING + minutes * MINUTE, ...fields });

function contentOf(kind, value, { status = "live", now = MORNING, ...brief } = {}) {
  const feeds = { "09041": { status, answer: { value, fetchedAt: MORNING } } };
  return widgetContent(kind, { brief: aBrief(brief), feeds, isRefreshing: false, now });
}

describe("the Glance widget", () => {
  it("gives a favourite's first bus as a clock time, and speaks it as one", () => {
    const [row] = contentOf("glance", [due("14", 9), due("65", 4), due("7", 1)]).rows;
    expect(row.buses).toMatchObject([{ serviceNo: "65", clock: "08:18", busType: "double", load: "seats" }]);
    expect(row.spokenLabel).toBe(
      "Work, Orchard Stn, stop 09041. Service 65 to Bedok Int: 08:18, double deck, seats available",
    );
  });

  it("keeps to the direction that the rider chose", () => {
    const favourites = [aShownFavourite({ directions: [{ serviceNo: "14", ...WAY_BACK }] }, BOTH_WAYS)];
    const [row] = contentOf("glance", [due("14", 2), due("14", 6, WAY_BACK)], { favourites }).rows;
    expect(row.buses).toMatchObject([{ clock: "08:20" }]);
  });

  it("drops held buses that have since gone, and greys the rest", () => {
    const later = { status: "offline", now: MORNING + 10 * MINUTE };
    const [row] = contentOf("glance", [due("14", 4), due("65", 15)], later).rows;
    expect(row).toMatchObject({ isStale: true, buses: [{ serviceNo: "65", clock: "08:29" }] });
  });

  it("obeys the bus type and crowd toggles", () => {
    const [row] = contentOf("glance", [due("14", 4)], { showBusType: false, showCrowd: false }).rows;
    expect(row.buses).toMatchObject([{ busType: null, load: null }]);
  });

  it("flags a removed stop without holding up the other rows", () => {
    const gone = aShownFavourite({ label: "Old" }, aWidgetStop({ code: "82061", isRemoved: true, calls: [] }));
    const content = contentOf("glance", [due("14", 4)], { favourites: [gone, aShownFavourite()] });
    expect(content.rows).toMatchObject([{ note: "Stop removed" }, { buses: [{ clock: "08:18" }] }]);
    expect(content.status.text).toBe("Updated 08:14");
  });
});

describe("the Stop widget", () => {
  it("lists running services by number, LTA's unlisted ones too, and then the rest", () => {
    const stop = aWidgetStop({
      calls: [aCall({ serviceNo: "7", isLast: true }), aCall(), aCall({ serviceNo: "106" })],
    });
    const { rows } = contentOf("stop", [due("106", 1), due("65", 5)], { stop });
    expect(rows.map(({ serviceNo, note }) => [serviceNo, note])).toEqual([
      ["65", null],
      ["106", null],
      ["7", "Ends here"],
      ["14", "No estimate"],
    ]);
  });

  it("tells a service's two directions apart", () => {
    const { rows } = contentOf("stop", [due("14", 2), due("14", 6, WAY_BACK)], { stop: BOTH_WAYS });
    expect(rows).toMatchObject([
      { callsBothWays: true, destination: "Bedok Int", buses: [{ clock: "08:16" }] },
      { callsBothWays: true, destination: "Clementi Int", buses: [{ clock: "08:20" }] },
    ]);
  });

  it("gives the first bus at night", () => {
    expect(contentOf("stop", [], { now: singapore("2026-09-17T02:00:00") }).rows[0].note).toBe("From 06:00");
  });

  it("does not say that LTA has no estimate when it could not ask", () => {
    expect(contentOf("stop", [], { status: "offline" }).rows[0].note).toBeNull();
  });
});

describe("the status line", () => {
  const feed = (status, age = 0) => ({ status, answer: age === null ? null : { value: [], fetchedAt: MORNING - age } });

  it.each([
    ["Updated 08:14", false, [feed("live")]],
    ["Refreshing…", false, [feed("loading", null)]],
    ["Offline", true, [feed("offline", null)]],
    ["Offline · Updated 15/9 08:14", true, [feed("offline", DAY)]],
    ["May be outdated · Updated 07:54", true, [feed("live"), feed("outdated", 20 * MINUTE)]],
    ["Live timings unavailable", true, [feed("unavailable", null)]],
  ])("reads “%s”", (text, isWarning, feeds) => {
    expect(widgetStatus(feeds, false, MORNING)).toMatchObject({ text, isWarning });
  });
});
