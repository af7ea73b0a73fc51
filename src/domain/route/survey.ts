import type { Arrival } from "../arrivals/arrival";
import type { Answer } from "../feed/feed";
import { type Instant, SECOND } from "../time";
import { readReport, type Report, type Sighting } from "./report";
import type { Track } from "./track";

/** A fix outlasts two missed refreshes, counted up to the newest answer and so not while offline. */
const FIX_LIFE = 40 * SECOND;

/** Two stops' answers can hold fixes a minute apart, so one bus may seem to be this much running from itself. */
const FEED_DISAGREEMENT = 100 * SECOND;
/** Between fixes a bus may stand still, or gain this multiple of the time on the usual pace. */
const PACE_SPREAD = 1.5;

export interface LiveBus extends Sighting {
  /** LTA names no vehicle, so this lasts only as long as the bus is kept in sight. */
  id: string;
  /** Its latest timing at each call that has listed it, by sequence. */
  timings: Record<number, Arrival>;
}

/** What several stops' answers add up to. */
export interface Survey {
  track: Track;
  /** Nearest the route's start first. */
  buses: LiveBus[];
  /** The latest from each stop. */
  reports: Report[];
  updatedAt: Instant;
}

export function startSurvey(track: Track): Survey {
  return { track, buses: [], reports: [], updatedAt: 0 };
}

/** Merges in a stop's answer. One that is already in changes nothing. */
export function withAnswer(survey: Survey, stopCode: string, answer: Answer<Arrival[]> | null): Survey {
  if (!answer || reportFrom(survey, stopCode)?.fetchedAt === answer.fetchedAt) return survey;
  const report = readReport(survey.track, stopCode, answer);
  const updatedAt = Math.max(survey.updatedAt, answer.fetchedAt);
  const isFresh = ({ seenAt }: Sighting): boolean => updatedAt - seenAt <= FIX_LIFE;
  return {
    track: survey.track,
    buses: merge(survey.buses.filter(isFresh), report)
      .filter(isFresh)
      .sort((left, right) => left.metres - right.metres),
    reports: [...survey.reports.filter((other) => other.stopCode !== stopCode), report],
    updatedAt,
  };
}

export function reportFrom({ reports }: Survey, stopCode: string): Report | undefined {
  return reports.find((report) => report.stopCode === stopCode);
}

export function freshReports({ reports, updatedAt }: Survey): Report[] {
  return reports.filter(({ fetchedAt }) => updatedAt - fetchedAt <= FIX_LIFE);
}

function merge(known: readonly LiveBus[], report: Report): LiveBus[] {
  const matches = match(known, report.sightings);
  const seen = report.sightings.map((sighting): LiveBus => {
    const { arrival, call, seenAt } = sighting;
    const bus = matches.get(sighting);
    return {
      ...(bus && bus.seenAt > seenAt ? bus : sighting),
      id: bus?.id ?? `${arrival.serviceNo}/${report.stopCode}/${seenAt}/${arrival.slot}`,
      timings: { ...bus?.timings, [call.sequence]: arrival },
    };
  });
  const matched = new Set(matches.values());
  return [...seen, ...known.filter((bus) => !matched.has(bus) && !shouldBeIn(report, bus))];
}

/** Pairs each sighting with at most one known bus, likeliest pairs first. */
function match(known: readonly LiveBus[], sightings: readonly Sighting[]): Map<Sighting, LiveBus> {
  const pairs = sightings
    .flatMap((sighting) => known.map((bus) => ({ sighting, bus, surprise: surpriseAt(sighting, bus) })))
    .filter(({ surprise }) => surprise <= 1)
    .sort((left, right) => left.surprise - right.surprise);
  const matches = new Map<Sighting, LiveBus>();
  for (const { sighting, bus } of pairs) {
    if (!matches.has(sighting) && ![...matches.values()].includes(bus)) matches.set(sighting, bus);
  }
  return matches;
}

/** How far a sighting is from where a known bus should be by then. Over 1, it is another bus. */
function surpriseAt(sighting: Sighting, bus: LiveBus): number {
  const { busType, destinationCode } = bus.arrival;
  if (sighting.arrival.busType !== busType || sighting.arrival.destinationCode !== destinationCode) return Infinity;
  const elapsed = sighting.seenAt - bus.seenAt;
  return Math.abs(sighting.runTime - bus.runTime - elapsed) / leewayAfter(elapsed);
}

/** True where a bus cannot have left the stretch that an answer lists in full, and is bound for its stop. */
function shouldBeIn({ stretches, fetchedAt }: Report, bus: LiveBus): boolean {
  const elapsed = fetchedAt - bus.seenAt;
  const furthest = bus.runTime + elapsed + leewayAfter(elapsed);
  return (
    elapsed >= 0 &&
    stretches.some(
      ({ from, call }) => from < bus.runTime && furthest < call.runTime && call.sequence <= bus.call.sequence,
    )
  );
}

function leewayAfter(elapsed: number): number {
  return FEED_DISAGREEMENT + PACE_SPREAD * Math.abs(elapsed);
}
