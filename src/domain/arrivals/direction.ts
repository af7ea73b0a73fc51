import { isSameService } from "../serviceNumber";
import type { Arrival } from "./arrival";

export interface RouteEnds {
  originCode: string;
  destinationCode: string;
}

/** The next buses of one service in one direction. */
export type Queue = [Arrival, ...Arrival[]];

/** LTA names no direction. It lists a service once for each, and the slots start again. */
export function queuesOf(arrivals: readonly Arrival[]): Queue[] {
  const queues: Queue[] = [];
  arrivals.forEach((arrival, index) => {
    const previous = arrivals[index - 1];
    const follows = previous && isSameService(previous.serviceNo, arrival.serviceNo) && previous.slot < arrival.slot;
    if (follows) queues.at(-1)?.push(arrival);
    else queues.push([arrival]);
  });
  return queues;
}

/** One shared end is enough, since a short trip starts late or stops early. */
export function runsAlong(queue: Queue, route: RouteEnds): boolean {
  return queue.some((bus) => bus.destinationCode === route.destinationCode || bus.originCode === route.originCode);
}

/** A loop's buses name the stop they leave from as their destination too. */
export function takesPassengers(bus: Arrival): boolean {
  return bus.destinationCode !== bus.stopCode || bus.originCode === bus.stopCode;
}
