import { formatMinuteOfDay, MINUTES_PER_DAY } from "@/domain/time";
import type { LtaRouteStop, LtaService } from "../../../tools/dataset/ltaLists";
import { seededRandom } from "../random";
import { isExpress } from "./plan";
import type { SampleService } from "./runServices";

type Hours = Pick<LtaRouteStop, `${"WD" | "SAT" | "SUN"}_${"First" | "Last"}Bus`>;
type Frequencies = Pick<LtaService, `${"AM" | "PM"}_${"Peak" | "Offpeak"}_Freq`>;

const NO_SERVICE = "-";
const METRES_PER_MINUTE = { stopping: 320, express: 520 };

/** First and last departures, in minutes of the day. */
const MORNING_PEAK = { first: 7 * 60 + 15, last: 8 * 60 + 15 };
const EVENING_PEAK = { first: 18 * 60 + 5, last: 18 * 60 + 50 };
const ALL_DAY = { first: 5 * 60 + 30, last: 23 * 60 + 15 };
const SUNDAY_LIE_IN = 15;

/** A route's first and last buses at the stop so many metres along it. */
export function hoursAlong({ serviceNo, category }: SampleService, direction: number): (metres: number) => Hours {
  const isPeakOnly = isExpress(category);
  const peak = direction === 1 ? MORNING_PEAK : EVENING_PEAK;
  const { first, last } = isPeakOnly ? peak : ALL_DAY;
  const delay = isPeakOnly ? 0 : 5 * seededRandom(`${serviceNo}/${direction} hours`).integer(0, 6);

  return (metres) => {
    const journey = Math.round(metres / METRES_PER_MINUTE[isPeakOnly ? "express" : "stopping"]);
    const weekday = (departure: number): string => asListed(departure + delay + journey);
    const weekend = (departure: number): string => (isPeakOnly ? NO_SERVICE : weekday(departure));
    return {
      WD_FirstBus: weekday(first),
      WD_LastBus: weekday(last),
      SAT_FirstBus: weekend(first),
      SAT_LastBus: weekend(last),
      SUN_FirstBus: weekend(first + SUNDAY_LIE_IN),
      SUN_LastBus: weekend(last),
    };
  };
}

/** LTA writes midnight as 2400, and starts again from 0001. */
function asListed(minuteOfDay: number): string {
  return minuteOfDay === MINUTES_PER_DAY ? "2400" : formatMinuteOfDay(minuteOfDay).replace(":", "");
}

export function frequenciesOf({ serviceNo, category }: SampleService, direction: number): Frequencies {
  if (isExpress(category)) {
    const [morning, evening] = direction === 1 ? ["15", NO_SERVICE] : [NO_SERVICE, "15"];
    return { AM_Peak_Freq: morning, AM_Offpeak_Freq: NO_SERVICE, PM_Peak_Freq: evening, PM_Offpeak_Freq: NO_SERVICE };
  }
  const random = seededRandom(`${serviceNo}/${direction} frequencies`);
  const shortest = category === "FEEDER" ? random.integer(5, 8) : random.integer(6, 12);
  const range = (min: number): string =>
    [min, min + random.integer(2, 5)].map((minutes) => String(minutes).padStart(2, "0")).join("-");
  return {
    AM_Peak_Freq: range(shortest),
    AM_Offpeak_Freq: range(shortest + 2),
    PM_Peak_Freq: range(shortest),
    PM_Offpeak_Freq: range(shortest + 3),
  };
}
