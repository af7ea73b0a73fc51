import { encode } from "@mapbox/polyline";
import { aCall, anArrival, MORNING } from "../../../../test/support/records";
import type { Arrival } from "../../arrivals/arrival";
import type { Direction, Route } from "../../network";
import { callAt, positionAt, type Track, trackOf } from "../track";

/** About 400 m. */
const HOP_DEGREES = 0.0036;

export const codeOf = (place: number) => String(10_000 + place);

/** A service along one straight road. Each route is a list of places on it, a hop apart. */
export function tracksThrough(...routePlaces: number[][]) {
  const routes = routePlaces.map((places, index): Route => {
    const stops = places.map((place) => ({
      code: codeOf(place),
      name: `Place ${place}`,
      road: "Long Rd",
      lat: 1.3,
      lon: 103.7 + place * HOP_DEGREES,
    }));
    return {
      direction: (index + 1) as Direction,
      loopVia: places[0] === places.at(-1) ? "Long Rd" : null,
      frequencies: { morningPeak: { min: 8, max: 10 }, daytime: { min: 12, max: 12 }, eveningPeak: null, night: null },
      shape: encode(stops.map(({ lat, lon }) => [lat, lon])),
      calls: stops.map((stop, at) => ({
        stop,
        sequence: at + 1,
        distanceKm: at * 0.4,
        shapeIndex: at,
        hours: aCall().hours,
      })),
    };
  });
  return routes.map((route) => trackOf({ serviceNo: "14", operator: "SBST", category: "TRUNK", routes }, route));
}

const outwards = (length: number) => Array.from({ length }, (_, index) => index + 1);

/** Sequence and place agree on `straight`. */
export const [straight, homeward] = tracksThrough(outwards(60), outwards(60).reverse());

/** Out to place 11 and back along the same line, by the same stops. */
export const [loop] = tracksThrough([...outwards(11), ...outwards(10).reverse()]);

export const focusOn = (track: Track, sequence: number) => ({ track, call: callAt(track, sequence) });

type Bus = number | (Partial<Arrival> & { at: number });

/** A stop's answer, for buses at these sequences (4.5 is between the fourth call and the fifth) at the usual pace. */
export function answerAt(track: Track, sequence: number, buses: Bus[], fetchedAt = MORNING) {
  const call = callAt(track, sequence);
  const hop = callAt(track, 2);
  const value = buses.map((bus, index) => {
    const { at, ...fields } = typeof bus === "number" ? { at: bus } : bus;
    return anArrival({
      stopCode: call.stop.code,
      slot: index + 1,
      visit: call.visit,
      originCode: track.first.stop.code,
      destinationCode: track.last.stop.code,
      position: positionAt(track, (at - 1) * hop.metres),
      estimatedAt: fetchedAt + Math.round((sequence - at) * hop.runTime),
      fetchedAt,
      ...fields,
    });
  });
  return [call.stop.code, { value, fetchedAt }] as const;
}
