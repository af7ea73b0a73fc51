import * as z from "zod/mini";
import type { Arrival, BusType, Load } from "@/domain/arrivals/arrival";
import { FetchFailure } from "@/domain/feed/fetchFailure";
import { isWithin, SERVICE_AREA } from "@/domain/geo";
import type { Instant } from "@/domain/time";

const BUS_TYPES = new Map<string, BusType>([
  ["SD", "single"],
  ["DD", "double"],
  ["BD", "bendy"],
]);

const LOADS = new Map<string, Load>([
  ["SEA", "seats"],
  ["SDA", "standing"],
  ["LSD", "limited"],
]);

/** A field that a bus can do without. LTA sends some numbers as text and some not. */
const detail = z.catch(z.pipe(z.union([z.string(), z.number()]), z.transform(String)), "");

const busSchema = z.object({
  EstimatedArrival: z.iso.datetime({ offset: true }),
  OriginCode: detail,
  DestinationCode: detail,
  Monitored: detail,
  Latitude: detail,
  Longitude: detail,
  VisitNumber: detail,
  Load: detail,
  Feature: detail,
  Type: detail,
});

/** An unused slot is an object of blanks, so it fails the schema as an odd one does. */
const slotSchema = z.catch(z.nullable(busSchema), null);

const serviceSchema = z.object({
  ServiceNo: detail.check(z.trim(), z.minLength(1)),
  Operator: detail,
  NextBus: slotSchema,
  NextBus2: slotSchema,
  NextBus3: slotSchema,
});

const answerSchema = z.union([
  z.object({ Services: z.array(z.catch(z.nullable(serviceSchema), null)) }),
  // At night LTA may leave out the list, or every field. Anything else, such as a fault, is no answer.
  z.strictObject({ "odata.metadata": detail, BusStopCode: detail, Services: z.optional(z.null()) }),
]);

export function parseArrivals(answer: unknown, stopCode: string, fetchedAt: Instant): Arrival[] {
  const parsed = answerSchema.safeParse(answer ?? {});
  if (!parsed.success) throw new FetchFailure("badAnswer");

  return (parsed.data.Services ?? []).flatMap((service) => {
    if (!service) return [];
    const shared = { stopCode, serviceNo: service.ServiceNo, operator: service.Operator, fetchedAt };
    return [service.NextBus, service.NextBus2, service.NextBus3].flatMap((bus, index) =>
      bus ? { ...shared, slot: index + 1, ...readBus(bus) } : [],
    );
  });
}

type BusFields = Omit<Arrival, "stopCode" | "serviceNo" | "operator" | "fetchedAt" | "slot">;

function readBus(bus: z.infer<typeof busSchema>): BusFields {
  const reported = { lat: Number(bus.Latitude), lon: Number(bus.Longitude) };
  const position = isWithin(reported, SERVICE_AREA) ? reported : null;
  const isScheduled = bus.Monitored === "" ? position === null : bus.Monitored === "0";
  const visit = Number.parseInt(bus.VisitNumber, 10);
  return {
    estimatedAt: Date.parse(bus.EstimatedArrival),
    position,
    busType: BUS_TYPES.get(bus.Type) ?? null,
    // A bus that has not set off is always said to have seats.
    load: isScheduled ? null : (LOADS.get(bus.Load) ?? null),
    originCode: bus.OriginCode,
    destinationCode: bus.DestinationCode,
    visit: visit > 1 ? visit : 1,
    isScheduled,
    hasWheelchairAccess: bus.Feature === "WAB",
  };
}
