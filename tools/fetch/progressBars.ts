import { Presets, SingleBar } from "cli-progress";
import type { FetchJob } from "./fetchJob";

/** Shows a line in the terminal for each part of a download in turn. */
export function createProgressBars(): Pick<FetchJob, "onProgress"> & { stop(): void } {
  let current: { label: string; bar: SingleBar } | undefined;
  const stop = (): void => current?.bar.stop();
  return {
    stop,
    onProgress(label, done, total) {
      if (current?.label !== label) {
        stop();
        current = { label, bar: startBar(label, total) };
      }
      current.bar.update(done);
    },
  };
}

function startBar(label: string, total: number | null): SingleBar {
  const format = total === null ? `${label}: {value} rows` : `${label} {bar} {value}/{total}, {eta_formatted} left`;
  const bar = new SingleBar({ format, noTTYOutput: true, notTTYSchedule: 30_000 }, Presets.shades_classic);
  bar.start(total ?? Infinity, 0);
  return bar;
}
