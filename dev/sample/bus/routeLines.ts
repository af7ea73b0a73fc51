import type { Feature } from "geojson";
import { SAMPLE_SERVICES } from "../landmarks";
import { multiLineFeature } from "../plane/features";
import type { Point } from "../plane/point";
import type { SampleService } from "./runServices";

/** Like LTA's, the lines date from the older lists, so a new service may have none. */
const WITHOUT_LINES: string[] = [SAMPLE_SERVICES.missingLine, SAMPLE_SERVICES.introduced];

/** Each route's line, with the faults that LTA's have. */
export function routeLines(services: readonly SampleService[]): Feature[] {
  return services
    .filter(({ serviceNo }) => !WITHOUT_LINES.includes(serviceNo))
    .flatMap(({ serviceNo, routes }) =>
      routes.map(({ line }, index) =>
        multiLineFeature(partsOf(serviceNo, line), { ServiceNo: serviceNo.toUpperCase(), Direction: index + 1 }),
      ),
    );
}

function partsOf(serviceNo: string, line: Point[]): Point[][] {
  if (serviceNo === SAMPLE_SERVICES.reversedLine) return [line.toReversed()];
  if (serviceNo !== SAMPLE_SERVICES.splitLine) return [line];
  const third = Math.floor(line.length / 3);
  return [line.slice(third, 2 * third + 1), line.slice(2 * third), line.slice(0, third + 1)];
}
