import { metresBetween } from "@/domain/geo";
import { openingFocus } from "@/domain/route/focus";
import { boardRowOf } from "@/domain/route/focusRow";
import { readReport } from "@/domain/route/report";
import { startSurvey, withAnswer } from "@/domain/route/survey";
import type { Track } from "@/domain/route/track";
import { MINUTE, SECOND } from "@/domain/time";
import { parseArrivals } from "@/services/arrivals/parseArrivals";
import type { BusData } from "@/services/busData/BusData";
import { openBusData } from "../support/busData";
import { everyTrack, measureCoverage, tracksOf } from "../support/routeCoverage";
import { describeWithRealData, describeWithRecordings, readRecording, realSource } from "./realData";

const print = (figures: object) => process.stdout.write(`${JSON.stringify(figures)}\n`);

describeWithRealData("real routes", () => {
  let busData: BusData;
  beforeAll(async () => void (busData = await openBusData(realSource)));

  test("50 whole routes show 95% of their tracked buses, none twice", async () => {
    const totals = await measureCoverage(busData);
    print(totals);
    expect(totals).toMatchObject({ routes: 50, twice: 0 });
    expect(totals.shown / totals.tracked).toBeGreaterThanOrEqual(0.95);
    expect(totals.misplaced / totals.tracked).toBeLessThan(0.005);
  });

  test.each(["118A", "2B"])("%s has its own stops, and a line from the first to the last", async (serviceNo) => {
    const [track] = await tracksOf(busData, serviceNo);
    const [parent] = await tracksOf(busData, serviceNo.slice(0, -1));
    expect(track.calls.length).toBeLessThan(parent.calls.length);
    expect(metresBetween(track.points[0], track.first.stop)).toBeLessThan(150);
    expect(metresBetween(track.points.at(-1), track.last.stop)).toBeLessThan(150);
  });

  test("291 opens at the first of its three calls at 75009", async () => {
    const { track, call } = openingFocus(await tracksOf(busData, "291"), { stopCode: "75009", near: null });
    expect(call.sequence).toBe(1);
    expect(track.calls.filter(({ stop }) => stop.code === "75009").map(({ visit }) => visit)).toEqual([1, 2, 3]);
  });
});

describeWithRecordings("recorded answers", () => {
  const answers = new Map();
  let tracks: Track[];

  beforeAll(async () => {
    tracks = await everyTrack(await openBusData(realSource));
    const lines = readRecording("arrival-v2/all-stops_2023-08-06.jsonl.gz").trim().split("\n");
    const stops = lines
      .map((line) => JSON.parse(line))
      .map((answer) => ({ code: answer.BusStopCode, value: parseArrivals(answer, answer.BusStopCode, 0) }));
    // The recording kept no clock. Among 30 stops asked in a row, the fifth-soonest bus is about due.
    stops.forEach(({ code, value }, index) => {
      const times = stops.slice(Math.max(0, index - 15), index + 15).flatMap((stop) => stop.value);
      const fetchedAt = times.map((bus) => bus.estimatedAt).sort((left, right) => left - right)[4];
      answers.set(code, { value, fetchedAt });
    });
  });

  /** Stops this many apart on a route, asked within 30 s of each other, whose listed buses all lie on today's line. */
  function pairsApart(stops: number) {
    return tracks.flatMap((track) => {
      const views = track.calls.slice(0, -1).map((call) => {
        const answer = answers.get(call.stop.code);
        const row = answer && boardRowOf(track, call.stop.code, answer.value);
        if (row?.calls.length !== 1) return null;
        const { sightings } = readReport(track, call.stop.code, answer);
        return sightings.length === 3 ? { call, answer, sightings } : null;
      });
      return views.flatMap((earlier, index) => {
        const later = views[index + stops];
        if (!earlier || !later || Math.abs(earlier.answer.fetchedAt - later.answer.fetchedAt) > 30 * SECOND) return [];
        const merged = [earlier, later].reduce(
          (survey, { call, answer }) => withAnswer(survey, call.stop.code, answer),
          startSurvey(track),
        );
        return { earlier, later, markers: merged.buses.length };
      });
    });
  }

  test("the same three buses, listed by two stops, get three markers", () => {
    // Told by their times alone: each is due at the later stop the same short while after the earlier.
    const pairs = pairsApart(2).filter(({ earlier, later }) => {
      const lags = later.sightings.map(
        ({ arrival }, slot) => arrival.estimatedAt - earlier.sightings[slot].arrival.estimatedAt,
      );
      return Math.min(...lags) >= 0 && Math.max(...lags) < 4 * MINUTE && Math.max(...lags) - Math.min(...lags) < MINUTE;
    });
    const twice = pairs.reduce((total, { markers }) => total + Math.max(0, markers - 3), 0);
    print({ buses: pairs.length * 3, twice });
    expect(pairs.length).toBeGreaterThan(1000);
    expect(twice / (pairs.length * 3)).toBeLessThan(0.005);
  });

  test("six different buses, listed by two stops, get six markers", () => {
    const pairs = pairsApart(25).filter(({ earlier, later }) =>
      later.sightings.every(({ metres }) => metres > earlier.call.metres + 300),
    );
    const lost = pairs.reduce((total, { markers }) => total + 6 - markers, 0);
    print({ buses: pairs.length * 6, lost });
    expect(pairs.length).toBeGreaterThan(100);
    expect(lost / (pairs.length * 6)).toBeLessThan(0.01);
  });

  test("315's first and second visits to 66271 lie on different parts of its loop", () => {
    const track = tracks.find(({ service }) => service.serviceNo === "315");
    const [first, second] = track.calls.filter(({ stop }) => stop.code === "66271");
    const { buses } = withAnswer(startSurvey(track), "66271", answers.get("66271"));
    expect(buses.map(({ call }) => call)).toEqual([first, second]);
    expect(buses[1].metres).toBeGreaterThan(first.metres);
  });

  test('a bus at "0.0" has no marker', () => {
    const value = parseArrivals(JSON.parse(readRecording("arrival-v3/75009_2024-10-12.json")), "75009", 0);
    const untracked = tracks.filter(({ service }) => {
      const buses = value.filter((bus) => bus.serviceNo === service.serviceNo);
      return buses.length > 0 && buses.every((bus) => bus.position === null);
    });
    expect(untracked.length).toBeGreaterThan(0);
    for (const track of untracked) {
      expect(withAnswer(startSurvey(track), "75009", { value, fetchedAt: value[0].estimatedAt }).buses).toEqual([]);
    }
  });
});
