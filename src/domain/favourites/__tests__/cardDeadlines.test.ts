import * as fc from "fast-check";
import { aFavourite, anArrival, MORNING } from "../../../../test/support/records";
import { lastTurnOfMinute } from "../../arrivals/timing";
import { DEFAULT_SETTINGS } from "../../settings";
import { SECOND } from "../../time";
import { cardContent } from "../cardContent";
import { getCardDeadlines } from "../cardDeadlines";
import { getFavouriteArrivals } from "../firstBuses";

test("a card rendered at its latest deadline has the same content as a card rendered now", () => {
  const favourite = aFavourite();
  const instant = fc.nat(1200).map((seconds) => MORNING + seconds * SECOND);
  const distance = fc.option(fc.nat(1200));

  fc.assert(
    fc.property(fc.array(instant, { maxLength: 12 }), distance, instant, (arrivalTimes, metres, now) => {
      const stopArrivals = arrivalTimes.map((estimatedAt) => anArrival({ estimatedAt }));
      const arrivals = getFavouriteArrivals(favourite, stopArrivals);
      const feed = { status: "live", answer: { value: stopArrivals, fetchedAt: MORNING } } as const;
      const getContent = (time: number) =>
        cardContent(
          { favourite, feed, arrivals, calls: [], metres },
          { now: time, display: DEFAULT_SETTINGS, nameOf: () => "Bedok Int" },
        );

      const renderTime = lastTurnOfMinute(getCardDeadlines(arrivals, metres, now), now);
      expect(getContent(renderTime)).toEqual(getContent(now));
    }),
    { seed: 1, numRuns: 500 },
  );
});
