import type { Load } from "../arrivals/arrival";
import { formatClock, type Instant, MINUTE } from "../time";
import type { WidgetKind } from "./brief";
import type { WidgetContent } from "./content";
import type { WidgetBus } from "./rows";
import type { WidgetStatus } from "./status";

interface ExampleService {
  serviceNo: string;
  operator: string;
  load: Load;
  minutes: number[];
}

const SERVICES: ExampleService[] = [
  { serviceNo: "7", operator: "SBST", load: "seats", minutes: [2, 11] },
  { serviceNo: "14", operator: "SBST", load: "seats", minutes: [4, 13] },
  { serviceNo: "36", operator: "GAS", load: "seats", minutes: [9, 18] },
  { serviceNo: "65", operator: "SBST", load: "limited", minutes: [7, 15] },
  { serviceNo: "77", operator: "TTS", load: "seats", minutes: [3, 14] },
  { serviceNo: "106", operator: "TTS", load: "standing", minutes: [6, 17] },
  { serviceNo: "174", operator: "SBST", load: "seats", minutes: [8, 20] },
  { serviceNo: "190", operator: "SMRT", load: "standing", minutes: [1, 6] },
];

const ORCHARD = { stopCode: "09048", stopName: "Orchard Stn" };

const FAVOURITES = [
  { label: "Work", serviceNo: "14", ...ORCHARD },
  { label: "Gym", serviceNo: "106", ...ORCHARD },
  { label: "Home", serviceNo: "36", stopCode: "08057", stopName: "Dhoby Ghaut Stn" },
];

const STATUS: WidgetStatus = { text: "Example timings", shortText: "Example timings", isWarning: false };

/** Made-up timings, for pictures of a widget that the rider does not have yet. */
export function exampleContent(kind: WidgetKind, now: Instant): WidgetContent {
  const row = { note: null, isStale: false, spokenLabel: "" };
  const busesOf = ({ minutes, ...service }: ExampleService): WidgetBus[] =>
    minutes.map((wait) => ({
      ...service,
      clock: formatClock(now + wait * MINUTE),
      busType: service.operator === "SBST" ? "double" : "single",
      isScheduled: false,
    }));

  if (kind === "glance") {
    const rows = FAVOURITES.map(({ serviceNo, ...place }) => ({
      ...row,
      ...place,
      buses: SERVICES.filter((service) => service.serviceNo === serviceNo).flatMap(busesOf),
    }));
    return { kind, title: "Glance", status: STATUS, rows };
  }
  const rows = SERVICES.map((service) => ({
    ...row,
    ...service,
    destination: "",
    callsBothWays: false,
    buses: busesOf(service),
  }));
  return { kind, title: ORCHARD.stopName, stopCode: ORCHARD.stopCode, status: STATUS, rows };
}
