import { SERVICE_AREA } from "@/domain/geo";
import { type Focus, watchedStopCode } from "@/domain/route/focus";
import { least } from "@/domain/route/least";
import { EMPTY_LEDGER, nextRequest, withRequest, withScoutBack } from "@/domain/route/requests";
import { hopsWithin } from "@/domain/route/scouting";
import { startSurvey, withAnswer } from "@/domain/route/survey";
import { callAt, type Track, trackOf } from "@/domain/route/track";
import { HOUR, SECOND } from "@/domain/time";
import { parseArrivals } from "@/services/arrivals/parseArrivals";
import type { BusData } from "@/services/busData/BusData";
import { createSimulator, type Simulator } from "../../dev/server/simulator/createSimulator";
import { MORNING } from "./records";

const LATENCY = 150;
/** A marker further than this from every true bus is on the wrong pass of the line. */
const TOLERANCE_METRES = 60;

export async function tracksOf(busData: BusData, serviceNo: string) {
  const service = await busData.getService(serviceNo);
  return service.routes.map((route) => trackOf(service, route));
}

export async function everyTrack(busData: BusData) {
  const { services } = await busData.getCatalogue();
  return (await Promise.all(services.map(({ serviceNo }) => tracksOf(busData, serviceNo)))).flat();
}

/** The route screen's requests and merging with no screen, answered by the simulator. */
export function watchRoute(simulator: Simulator, focus: Focus, openedAt: number, bounds = SERVICE_AREA) {
  const logs = new Map();
  let ledger = EMPTY_LEDGER;
  let steppedAt = 0;
  const watch = {
    now: openedAt,
    survey: startSurvey(focus.track),
    hopsInView: hopsWithin(focus.track, bounds),
    requests: [],
    stepTo(sequence: number) {
      focus = { track: focus.track, call: callAt(focus.track, sequence) };
      steppedAt = watch.now;
    },
    async wait(milliseconds: number) {
      const until = watch.now + milliseconds;
      for (;;) {
        const focusLog = logs.get(watchedStopCode(focus));
        const request = nextRequest(ledger, { ...watch, focus, focusLog, steppedAt }, watch.now);
        if (request.at > until) break;
        const { stopCode, at } = request;
        const fetchedAt = (watch.now = at + LATENCY);
        const value = parseArrivals(await simulator.answerFor(stopCode, fetchedAt), stopCode, fetchedAt);
        const log = { askedAt: at, answer: { value, fetchedAt }, failures: null };
        logs.set(stopCode, log);
        ledger = withRequest(ledger, request);
        if (request.isScout) ledger = withScoutBack(ledger, log, fetchedAt);
        watch.survey = withAnswer(watch.survey, stopCode, log.answer);
        watch.requests.push(request);
      }
      watch.now = Math.max(watch.now, until);
    },
    /** The true bus behind each marker: the one that was there when its fix was taken. */
    identify: () =>
      Promise.all(
        watch.survey.buses.map(async ({ seenAt, metres }) => {
          const buses = await trueBuses(simulator, focus.track, seenAt);
          const gapTo = (bus) => Math.abs(bus.metres - metres);
          const candidates = buses.filter((bus) => bus.isTracked && gapTo(bus) < TOLERANCE_METRES);
          return least(candidates, gapTo)?.id;
        }),
      ),
  };
  return watch;
}

export const trueBuses = (simulator: Simulator, { service, route }: Track, now: number) =>
  simulator.busesOn(service.serviceNo, route.direction, now);

/** Watches 50 whole routes of up to 15 buses, 15 of them loops, each from another stop and at another hour. */
export async function measureCoverage(busData: BusData) {
  const simulator = createSimulator(busData);
  const cases = [];
  for (const [index, track] of (await everyTrack(busData)).entries()) {
    const openedAt = MORNING + (index % 13) * HOUR;
    const { length } = await trueBuses(simulator, track, openedAt);
    const call = callAt(track, 1 + ((index * 17) % track.calls.length));
    if (length >= 2 && length <= 15) cases.push({ track, call, openedAt });
  }
  const spread = (isLoop: boolean, count: number) => {
    const pool = cases.filter(({ track }) => (track.route.loopVia !== null) === isLoop);
    return [...new Set(Array.from({ length: count }, (_, turn) => pool[Math.floor((turn * pool.length) / count)]))];
  };

  const totals = { routes: 0, tracked: 0, shown: 0, twice: 0, misplaced: 0 };
  for (const { openedAt, ...focus } of [...spread(true, 15), ...spread(false, 35)]) {
    const watch = watchRoute(simulator, focus, openedAt);
    totals.routes++;
    for (let look = 0; look < 8; look++) {
      await watch.wait(14 * SECOND);
      const tracked = (await trueBuses(simulator, focus.track, watch.now)).filter((bus) => bus.isTracked);
      const ids = (await watch.identify()).filter(Boolean);
      totals.tracked += tracked.length;
      totals.shown += tracked.filter(({ id }) => ids.includes(id)).length;
      totals.twice += ids.length - new Set(ids).size;
      totals.misplaced += watch.survey.buses.length - ids.length;
    }
  }
  return totals;
}

/** The most of these times that fall within any 15 s. */
export const busiestWindow = (times: number[]) =>
  Math.max(...times.map((start) => times.filter((time) => time >= start && time < start + 15 * SECOND).length));
