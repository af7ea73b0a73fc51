import { nearest, type LatLon } from "@/domain/geo";
import { formatClock, HOUR, MINUTE, singaporeWallClock, type Instant } from "@/domain/time";
import type { BusData } from "@/services/busData/BusData";
import { itemAt } from "../../sample/lists";
import type { WireIncident } from "../wire";
import { positionAt, type Course } from "./course";

interface Trouble {
  /** LTA's name for it. */
  type: string;
  /** It happens on the bus route nearest to here. */
  near: LatLon;
  /** It began at least this long ago, and at most RECURS_EVERY more. */
  age: number;
  advice: string;
}

const RECURS_EVERY = 2 * HOUR;

// prettier-ignore
const TROUBLES: Trouble[] = [
  { type: "Accident", near: { lat: 1.2952, lon: 103.8506 }, age: 4 * MINUTE, advice: "Avoid the left lane." },
  { type: "Vehicle breakdown", near: { lat: 1.2912, lon: 103.8511 }, age: 11 * MINUTE, advice: "Keep right." },
  { type: "Heavy Traffic", near: { lat: 1.2968, lon: 103.8542 }, age: 17 * MINUTE, advice: "Expect delays." },
  { type: "Accident", near: { lat: 1.3275, lon: 103.9325 }, age: 23 * MINUTE, advice: "Two lanes are blocked." },
  { type: "Vehicle breakdown", near: { lat: 1.3135, lon: 103.7685 }, age: 31 * MINUTE, advice: "Avoid the bus lane." },
  { type: "Obstacle", near: { lat: 1.3725, lon: 103.8455 }, age: 38 * MINUTE, advice: "A branch has fallen." },
  { type: "Heavy Traffic", near: { lat: 1.4405, lon: 103.7725 }, age: 52 * MINUTE, advice: "Allow extra time." },
  { type: "Roadwork", near: { lat: 1.2928, lon: 103.8545 }, age: 139 * MINUTE, advice: "One lane is closed." },
  { type: "Roadwork", near: { lat: 1.3025, lon: 103.8362 }, age: 206 * MINUTE, advice: "Avoid the right lane." },
  { type: "Roadwork", near: { lat: 1.3565, lon: 103.9475 }, age: 343 * MINUTE, advice: "One lane is closed." },
  // Over a day old, so the app should hide it.
  { type: "Roadwork", near: { lat: 1.2885, lon: 103.8465 }, age: 26 * HOUR, advice: "Resurfacing has ended." },
];

/** Enough to get past a terminus at which buses only end. */
const STOPS_TO_TRY = 5;

/** Each trouble recurs on a fixed cycle, so it is always recent and yet reads the same from poll to poll. */
export async function reportIncidents(
  busData: BusData,
  coursesAt: (stopCode: string) => Promise<Course[]>,
  now: Instant,
): Promise<WireIncident[]> {
  const { stops } = await busData.getCatalogue();

  async function report({ type, near, age, advice }: Trouble): Promise<WireIncident[]> {
    for (const { place: stop } of nearest(stops, near, STOPS_TO_TRY)) {
      const [position] = (await coursesAt(stop.code)).flatMap((course) => positionAfter(course, stop.code) ?? []);
      if (!position) continue;
      const start = Math.floor(now / RECURS_EVERY) * RECURS_EVERY - age;
      const message = `${timePrefix(start)} ${type} on ${stop.road} near ${stop.name}. ${advice}`;
      return [{ Type: type, Latitude: position.lat, Longitude: position.lon, Message: message }];
    }
    return [];
  }

  return (await Promise.all(TROUBLES.map(report))).flat();
}

/** Part of the way to the next stop, clear of both stops' markers. */
function positionAfter(course: Course, stopCode: string): LatLon | null {
  const index = course.calls.findIndex((call) => call.stopCode === stopCode);
  const next = course.calls[index + 1];
  return next ? positionAt(course, (2 * itemAt(course.calls, index).metres + next.metres) / 3) : null;
}

function timePrefix(instant: Instant): string {
  const clock = singaporeWallClock(instant);
  return `(${clock.getUTCDate()}/${clock.getUTCMonth() + 1})${formatClock(instant)}`;
}
