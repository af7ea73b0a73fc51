import type { Arrival } from "../arrivals/arrival";
import type { Answer } from "../feed/feed";
import { type Instant, SECOND } from "../time";
import { readReport, type Report, type Sighting } from "./report";
import type { Track } from "./track";

/** A fix outlasts two missed refreshes, counted up to the newest answer and so not while offline. */
const FIX_LIFE = 40 * SECOND;

/** Two stops' answers can hold fixes over a minute apart, so a fast bus may seem this much running from itself. */
const FEED_DISAGREEMENT = { usual: 90 * SECOND, most: 240 * SECOND };
/** No bus is past a stop at which it is still due in more than this. */
const MOST_EARLINESS = 45 * SECOND;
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
      ...(bus ? betterOf(bus, sighting) : sighting),
      id: bus?.id ?? `${arrival.serviceNo}/${report.stopCode}/${call.sequence}/${seenAt}/${arrival.slot}`,
      timings: { ...bus?.timings, [call.sequence]: arrival },
    };
  });
  const matched = new Set(matches.values());
  return [...seen, ...known.filter((bus) => !matched.has(bus) && !shouldBeIn(report, bus))];
}

/** The newer. Of two readings of one fix, the nearer stop's is surer of the pass. */
function betterOf(known: Sighting, latest: Sighting): Sighting {
  if (known.seenAt > latest.seenAt) return known;
  const isSurer = isSameFix(known, latest) && known.call.sequence < latest.call.sequence;
  return isSurer ? { ...known, seenAt: latest.seenAt } : latest;
}

function isSameFix({ arrival: left }: Sighting, { arrival: right }: Sighting): boolean {
  return left.position?.lat === right.position?.lat && left.position?.lon === right.position?.lon;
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
  if (isSameFix(sighting, bus)) return 0;
  const elapsed = sighting.seenAt - bus.seenAt;
  const areParted = isPast(bus, sighting) || isPast(sighting, bus);
  const leeway = leewayAfter(elapsed, areParted ? FEED_DISAGREEMENT.usual : FEED_DISAGREEMENT.most);
  return Math.abs(sighting.runTime - bus.runTime - elapsed) / leeway;
}

/** Whether one had gone by a stop well before the other was due there. */
function isPast({ metres, seenAt }: Sighting, { call, arrival }: Sighting): boolean {
  return metres > call.metres && arrival.estimatedAt - seenAt > MOST_EARLINESS;
}

/** True where a bus cannot have left the stretch that an answer lists in full, and is bound for its stop. */
function shouldBeIn({ stretches, fetchedAt }: Report, bus: LiveBus): boolean {
  const elapsed = fetchedAt - bus.seenAt;
  const furthest = bus.runTime + elapsed + leewayAfter(elapsed, FEED_DISAGREEMENT.usual);
  return (
    elapsed >= 0 &&
    stretches.some(
      ({ from, call }) => from < bus.runTime && furthest < call.runTime && call.sequence <= bus.call.sequence,
    )
  );
}

function leewayAfter(elapsed: number, disagreement: number): number {
  return disagreement + PACE_SPREAD * Math.abs(elapsed);
}
