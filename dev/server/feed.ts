import type { Simulator } from "./simulator/createSimulator";
import { arrivalAnswer } from "./wire";

export type Feed = Pick<Simulator, "answerFor" | "incidentsAt">;

/**
 * The server cannot tell which date an app holds, so both have their buses. Where a service calls at a stop on both
 * dates, it runs on the bundled route, which is the one that the preview starts with.
 */
export function feedForBothDates(bundled: Feed, update: Feed): Feed {
  return {
    incidentsAt: bundled.incidentsAt,
    async answerFor(stopCode, now) {
      const { Services: known } = await bundled.answerFor(stopCode, now);
      const { Services: latest } = await update.answerFor(stopCode, now);
      const added = latest.filter((entry) => !known.some(({ ServiceNo }) => ServiceNo === entry.ServiceNo));
      return arrivalAnswer(stopCode, [...known, ...added]);
    },
  };
}
