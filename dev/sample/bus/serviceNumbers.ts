import { SAMPLE_SERVICES, THREE_SERVICES } from "../landmarks";
import type { Random } from "../random";

const SERIES = { trunk: [3, 219], feeder: [220, 399], cityLink: [651, 699], northern: [801, 990] } as const;

/** Gives a number that no other service has. */
export type Numberer = (series: keyof typeof SERIES) => string;

export function createNumberer(random: Random): Numberer {
  const taken = new Set<string>([...Object.values(SAMPLE_SERVICES), ...THREE_SERVICES]);
  return (series) => {
    const [first, last] = SERIES[series];
    const numbers = Array.from({ length: last - first + 1 }, (_, index) => String(first + index));
    const serviceNo = random.pick(numbers.filter((number) => !taken.has(number)));
    taken.add(serviceNo);
    return serviceNo;
  };
}
