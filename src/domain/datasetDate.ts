import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/** "2026-04-01" reads "1 Apr 2026", in any time zone. */
export function formatDatasetDate(datasetDate: string): string {
  return format(parseISO(datasetDate), "d MMM yyyy");
}
