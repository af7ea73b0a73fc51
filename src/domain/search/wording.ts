import { formatDistance } from "../geo";
import type { CatalogueService } from "../network";
import { joinParts } from "../text";
import type { FoundStop } from "./findStops";

/** "Bedok Int" and "to Clementi Int and back". */
export function describeEnds(service: CatalogueService): { from: string; onward: string } {
  const { originName, destinationName, loopVia, runsBothWays } = service;
  if (loopVia !== null) return { from: originName, onward: `loop via ${loopVia}` };
  return { from: originName, onward: `to ${destinationName}${runsBothWays ? " and back" : ""}` };
}

/** A stop's row as it is spoken, with as many services as the row shows. */
export function describeFoundStop({ stop, metres }: FoundStop, servicesShown: number): string {
  const { name, code, road, serviceNos } = stop;
  const more = serviceNos.length - servicesShown;
  const services = `${serviceNos.length === 1 ? "service" : "services"} ${serviceNos.slice(0, servicesShown).join(", ")}`;
  const distance = metres !== undefined && `${formatDistance(metres)} away`;
  return joinParts([name, `stop ${code}`, road, distance, more > 0 ? `${services} and ${more} more` : services], ", ");
}
