import type { Direction } from "@/domain/network";
import type { Instant } from "@/domain/time";
import type { BusData } from "@/services/busData/BusData";
import { arrivalAnswer, type ArrivalAnswer, type WireIncident } from "../wire";
import { busOn, type SimulatedBus } from "./buses";
import { courseOf, type Course } from "./course";
import { reportIncidents } from "./incidents";
import { entryFor } from "./predictions";
import { tripsBetween } from "./trips";

/** Every answer follows from the bus data and `now` alone, so answers agree from stop to stop and poll to poll. */
export interface Simulator {
  /** What DataMall's BusArrival would say. */
  answerFor(stopCode: string, now: Instant): Promise<ArrivalAnswer>;
  /** The truth behind those answers: every bus on the road, nearest the route's start first. */
  busesOn(serviceNo: string, direction: Direction, now: Instant): Promise<SimulatedBus[]>;
  incidentsAt(now: Instant): Promise<WireIncident[]>;
}

export function createSimulator(busData: BusData): Simulator {
  const coursesByService = new Map<string, Course[]>();

  async function coursesOf(serviceNo: string): Promise<Course[]> {
    const known = coursesByService.get(serviceNo);
    if (known) return known;
    const service = await busData.getService(serviceNo);
    const courses = service?.routes.map((route) => courseOf(service, route)) ?? [];
    coursesByService.set(serviceNo, courses);
    return courses;
  }

  async function coursesAt(stopCode: string): Promise<Course[]> {
    const serviceNos = new Set((await busData.getCallsAt(stopCode)).map((call) => call.serviceNo));
    const courses = await Promise.all([...serviceNos].map(coursesOf));
    return courses.flat().filter(({ calls }) => calls.some((call) => call.stopCode === stopCode));
  }

  return {
    async answerFor(stopCode, now) {
      const entries = (await coursesAt(stopCode)).flatMap((course) => entryFor(course, stopCode, now) ?? []);
      return arrivalAnswer(stopCode, entries);
    },
    async busesOn(serviceNo, direction, now) {
      return (await coursesOf(serviceNo))
        .filter((course) => course.route.direction === direction)
        .flatMap((course) => tripsBetween(course, now, now).map((trip) => busOn(course, trip, now)))
        .sort((left, right) => left.metres - right.metres);
    },
    incidentsAt: (now) => reportIncidents(busData, coursesAt, now),
  };
}
