import * as fc from "fast-check";
import { MORNING } from "../../../../test/support/records";
import { DEFAULT_SETTINGS } from "../../settings";
import { SECOND } from "../../time";
import { describeApproach, viewFrom } from "../approach";
import { glide } from "../glide";
import { startSurvey, type Survey, withAnswer } from "../survey";
import { callAt, type Track } from "../track";
import { busTag, speakBus } from "../wording";
import { answerAt, codeOf, focusOn, homeward, loop, straight } from "./tracks";

const later = (seconds: number) => MORNING + seconds * SECOND;
const surveyOf = (track: Track, ...answers: ReturnType<typeof answerAt>[]) =>
  answers.reduce((survey, answer) => withAnswer(survey, ...answer), startSurvey(track));
const places = ({ track, buses }: Survey) =>
  buses.map(({ metres }) => +(1 + metres / callAt(track, 2).metres).toFixed(1));

describe("placing a bus", () => {
  test("its time to go tells which pass of a line it is on", () => {
    expect(places(surveyOf(loop, answerAt(loop, 20, [17.5])))).toEqual([17.5]);
    expect(places(surveyOf(loop, answerAt(loop, 20, [4.5])))).toEqual([4.5]);
  });

  test("one with no position, or far from the line, has no marker", () => {
    const buses = [{ at: 9, position: null }, { at: 6, position: { lat: 1.31, lon: 103.72 } }, 2];
    expect(places(surveyOf(straight, answerAt(straight, 10, buses)))).toEqual([2]);
  });

  test("the other direction's buses are left out at a stop that both use", () => {
    const [stopCode, answer] = answerAt(straight, 10, [8]);
    const value = [...answerAt(homeward, 51, [50.5])[1].value, ...answer.value];
    expect(places(surveyOf(straight, [stopCode, { ...answer, value }]))).toEqual([8]);
  });
});

describe("merging answers", () => {
  test("any stops' answers, in any order, give one marker for each bus listed", () => {
    const fleets = fc.uniqueArray(fc.integer({ min: 0, max: 13 })).map((slots) => slots.map((slot) => 1.5 + slot * 4));
    fc.assert(
      fc.property(fleets, fc.uniqueArray(fc.integer({ min: 2, max: 59 }), { maxLength: 6 }), (fleet, stops) => {
        const lists = stops.map((stop) =>
          fleet
            .filter((at) => at < stop)
            .sort((a, b) => b - a)
            .slice(0, 3),
        );
        const survey = surveyOf(straight, ...stops.map((stop, index) => answerAt(straight, stop, lists[index])));
        expect(places(survey)).toEqual([...new Set(lists.flat())].sort((a, b) => a - b));
      }),
      { seed: 4 },
    );
  });

  test("fixes that disagree by a minute's driving are one bus", () => {
    const survey = surveyOf(straight, answerAt(straight, 30, [20, 10]), answerAt(straight, 32, [22, 11.5]));
    expect(places(survey)).toEqual([11.5, 22]);
  });

  test("bunched buses stay apart, within one answer and either side of a stop", () => {
    expect(places(surveyOf(straight, answerAt(straight, 30, [20, 20])))).toEqual([20, 20]);
    const survey = surveyOf(straight, answerAt(straight, 40, [38, 30, 20.5]), answerAt(straight, 20, [19]));
    expect(places(survey)).toEqual([19, 20.5, 30, 38]);
  });

  test("a bus keeps its id from fix to fix, and an older answer does not pull it back", () => {
    const first = surveyOf(straight, answerAt(straight, 30, [20, 10]));
    const second = withAnswer(first, ...answerAt(straight, 30, [20.3, 10], later(15)));
    const third = withAnswer(second, ...answerAt(straight, 31, [20.1, 10], later(5)));
    expect(third.buses.map(({ id }) => id)).toEqual(first.buses.map(({ id }) => id));
    expect(places(third)).toEqual([10, 20.3]);
  });

  test("a bus that may have gone by the stop stays at its last fix for a while; one that cannot have goes at once", () => {
    const survey = surveyOf(straight, answerAt(straight, 30, [29.9, 20, 10]), answerAt(straight, 30, [10], later(15)));
    expect(places(survey)).toEqual([10, 29.9]);
    expect(places(withAnswer(survey, ...answerAt(straight, 30, [10], later(45))))).toEqual([10]);
  });
});

describe("seen from the focus stop", () => {
  const wording = { now: MORNING, display: DEFAULT_SETTINGS, nameOf: () => undefined };
  const focus = focusOn(straight, 30);
  const atFocus = answerAt(straight, 30, [28.5, 24, 20]);
  const behind = answerAt(straight, 18, [14, { at: 8, destinationCode: codeOf(25) }]);
  const buses = viewFrom(focus, surveyOf(straight, atFocus, behind, answerAt(straight, 50, [45, 40, 35])).buses);

  test("the next three have LTA's minutes, later ones are reckoned, and those not coming have none", () => {
    const timings = buses.map((bus) => busTag(bus, wording).timing);
    expect(timings).toEqual([null, "~20 min", "12 min", "7 min", "1 min", null, null, null]);
  });

  test("tags and spoken labels honour the display settings", () => {
    const plain = { ...wording, display: { showBusType: false, showCrowd: false, timeFormat: "clock" as const } };
    expect(speakBus(focus, buses[4], wording)).toBe("Bus 2 stops away: 1 minute, double deck, seats available");
    expect(speakBus(focus, buses[5], wording)).toBe("Bus near Place 35, double deck, seats available");
    expect(speakBus(focus, buses[1], plain)).toBe("Bus 16 stops away: roughly 08:34");
    expect(busTag(buses[4], plain)).toEqual({ timing: "08:15", busType: null, load: null });
  });

  test("the stops away are those of the first timing, never of a later bus", () => {
    expect(describeApproach(focus, atFocus[1].value[0], buses)).toBe("2 stops away");
    const answer = answerAt(straight, 30, [{ at: 28, position: null }, 20]);
    const others = viewFrom(focus, surveyOf(straight, answer).buses);
    expect(describeApproach(focus, answer[1].value[0], others)).toBe("Not tracked yet");
  });
});

test("a gliding bus is never ahead of its fix, and ends on it", () => {
  const metres = fc.integer({ min: 0, max: 40_000 });
  fc.assert(
    fc.property(metres, metres, fc.double({ min: 0, max: 1, noNaN: true }), (from, to, fraction) => {
      const drawn = (part: number) => glide(new Map([["bus", from]]), new Map([["bus", to]]), part).get("bus");
      expect(drawn(fraction)).toBeLessThanOrEqual(to);
      expect([drawn(0), drawn(1)]).toEqual([Math.min(from, to), to]);
    }),
    { seed: 4 },
  );
});
