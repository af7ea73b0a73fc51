import * as z from "zod/mini";
import { FetchFailure } from "@/domain/feed/fetchFailure";
import { isWithin, SERVICE_AREA } from "@/domain/geo";
import type { Incident, IncidentType } from "@/domain/incidents/incident";
import { splitStartTime } from "@/domain/incidents/startTime";
import { tidyText } from "@/domain/text";
import type { Instant } from "@/domain/time";

/** LTA's ten other types, and any that it adds, are "other". */
const TYPES = new Map<string, IncidentType>([
  ["accident", "accident"],
  ["roadwork", "roadworks"],
  ["vehicle breakdown", "breakdown"],
]);

const words = z.catch(z.pipe(z.string(), z.transform(tidyText)), "");
const degrees = z.pipe(z.union([z.number(), z.string()]), z.transform(Number));
const rowSchema = z.object({ Type: words, Latitude: degrees, Longitude: degrees, Message: words });
const pageSchema = z.object({ value: z.array(z.unknown()) });

export function rowsOfPage(answer: unknown): unknown[] {
  const page = pageSchema.safeParse(answer);
  if (!page.success) throw new FetchFailure("badAnswer");
  return page.data.value;
}

/** Each incident once. A row that cannot be placed in Singapore is left out. */
export function parseIncidents(rows: readonly unknown[], now: Instant): Incident[] {
  const incidents = rows
    .flatMap((row) => rowSchema.safeParse(row).data ?? [])
    .map((row) => toIncident(row, now))
    .filter((incident) => isWithin(incident, SERVICE_AREA));
  return [...new Map(incidents.map((incident) => [incident.id, incident])).values()];
}

function toIncident({ Type, Latitude, Longitude, Message }: z.infer<typeof rowSchema>, now: Instant): Incident {
  // LTA sends a missing message as the word "null".
  const { startTime, text } = splitStartTime(Message === "null" ? "" : Message, now);
  return {
    // Not the message, which is reworded as an incident goes on.
    id: [Type, Latitude, Longitude, startTime].join("/"),
    type: TYPES.get(Type.toLowerCase()) ?? "other",
    message: text || `${Type || "Incident"} reported here, with no details yet.`,
    lat: Latitude,
    lon: Longitude,
    startTime,
  };
}
