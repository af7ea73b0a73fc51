import type { Arrival } from "@/domain/arrivals/arrival";
import { REFRESH_INTERVAL } from "@/domain/arrivals/timing";
import type { Answer, Feed } from "@/domain/feed/feed";
import { failureReason } from "@/domain/feed/fetchFailure";
import { type Appearance, appearanceFor, type Scheme } from "@/domain/pro/appearance";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { SECOND } from "@/domain/time";
import { stopsToAsk, type WidgetBrief, type WidgetKind } from "@/domain/widgets/brief";
import { type WidgetContent, widgetContent } from "@/domain/widgets/content";
import { BRIEF_FORMAT, timingsFormat } from "@/domain/widgets/formats";
import { NOT_SET_UP, REQUIRES_PRO, type WidgetMessage } from "@/domain/widgets/messages";
import type { ArrivalSource } from "@/services/arrivals/ArrivalSource";
import { createProLicence } from "@/services/entitlements/proLicence";
import type { Services } from "@/services/Services";
import { readRecord, writeIfChanged } from "@/services/widgets/widgetRecords";

// Android ends the task at 30 s. At worst it waits for storage four times, the app store once, and LTA for 8 s.
const STORAGE_LIMIT = 3 * SECOND;
const APP_STORE_LIMIT = 5 * SECOND;

type StopFeed = [stopCode: string, feed: Feed<Arrival[]>];

export type WidgetServices = Pick<Services, "arrivals" | "storage" | "secrets" | "entitlements">;

export interface WidgetFrame {
  content: WidgetContent;
  appearanceIn: (systemScheme: Scheme) => Appearance;
}

export interface Refresh {
  kind: WidgetKind;
  /** A tap always asks LTA. Resizing, or a change in the app, can make do with an answer that is seconds old. */
  isTapped: boolean;
  draw: (frame: WidgetFrame) => void;
}

/** Draws what is held at once, and then what LTA and the app store say. Never rejects. */
export async function refreshWidget(services: WidgetServices, refresh: Refresh): Promise<void> {
  // A new licence each time, since the app may have changed the cache since the last.
  const licence = createProLicence(services.entitlements, services.secrets);
  const cached = await within(STORAGE_LIMIT, licence.cached(), null);
  const verdict = within(APP_STORE_LIMIT, licence.recheck(), cached);
  const show = async (isPro: boolean): Promise<void> =>
    isPro ? showTimings(services, refresh) : refresh.draw(plainFrame(REQUIRES_PRO));

  const wasPro = cached?.isPro ?? false;
  await show(wasPro);
  const isPro = (await verdict)?.isPro ?? false;
  if (isPro !== wasPro) await show(isPro);
}

async function showTimings({ arrivals, storage }: WidgetServices, { kind, isTapped, draw }: Refresh): Promise<void> {
  const format = timingsFormat(kind);
  const readBrief = (fallback: WidgetBrief | null): Promise<WidgetBrief | null> =>
    within(STORAGE_LIMIT, readRecord(storage, BRIEF_FORMAT), fallback);
  const [brief, held] = await Promise.all([
    readBrief(null),
    within(STORAGE_LIMIT, readRecord(storage, format), format.empty),
  ]);
  if (!brief) return draw(plainFrame(NOT_SET_UP));

  const stopCodes = stopsToAsk(kind, brief);
  const drawFeeds = (feeds: StopFeed[], isRefreshing: boolean): void =>
    draw({
      content: widgetContent(kind, { brief, feeds: Object.fromEntries(feeds), isRefreshing, now: Date.now() }),
      appearanceIn: (scheme) => appearanceFor(brief, true, scheme),
    });
  if (stopCodes.length === 0) return drawFeeds([], false);

  const heldFeeds = stopCodes.map((code): StopFeed => [code, awaitedFeed(held[code])]);
  drawFeeds(heldFeeds, true);
  const feeds = await Promise.all(
    heldFeeds.map(async ([code, { answer }]): Promise<StopFeed> => {
      const isRecent = answer && Math.abs(Date.now() - answer.fetchedAt) < REFRESH_INTERVAL;
      return [code, isRecent && !isTapped ? { status: "live", answer } : await fetchFeed(arrivals, code, answer)];
    }),
  );

  // A newer brief has its own refresh, which this slower one must not paint over.
  if (JSON.stringify(await readBrief(brief)) !== JSON.stringify(brief)) return;
  drawFeeds(feeds, false);
  const answers = feeds.flatMap(([code, { answer }]) => (answer ? [[code, answer] as const] : []));
  await within(STORAGE_LIMIT, writeIfChanged(storage, format, Object.fromEntries(answers)), false);
}

/** Until LTA answers, held timings are worth what they would be if it never did. */
function awaitedFeed(answer: Answer<Arrival[]> | undefined): Feed<Arrival[]> {
  return answer ? { status: "outdated", answer, reason: "timeout" } : { status: "loading", answer: null };
}

/** One failure is enough to flag the timings, since the next try may be half an hour away. */
async function fetchFeed(
  arrivals: ArrivalSource,
  stopCode: string,
  answer: Answer<Arrival[]> | null,
): Promise<Feed<Arrival[]>> {
  try {
    return { status: "live", answer: { value: await arrivals.getArrivals(stopCode), fetchedAt: Date.now() } };
  } catch (error) {
    const reason = failureReason(error);
    if (reason === "unreachable") return { status: "offline", answer };
    return answer ? { status: "outdated", answer, reason } : { status: "unavailable", answer, reason };
  }
}

function plainFrame(content: WidgetMessage): WidgetFrame {
  return { content, appearanceIn: (scheme) => appearanceFor(DEFAULT_SETTINGS, false, scheme) };
}

/** What `work` gives, or `fallback` if it fails or is late. */
function within<Value>(limit: number, work: Promise<Value>, fallback: Value): Promise<Value> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(fallback), limit);
    void work.then(resolve, () => resolve(fallback)).finally(() => clearTimeout(timer));
  });
}
