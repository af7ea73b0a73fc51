import type { BoardRow } from "../arrivals/board";
import { groupBy } from "../collections";
import { isSameService } from "../serviceNumber";
import { foldText, tidyText } from "../text";
import { type Favourite, LONGEST_LABEL } from "./favourite";

/** What the editor's fields hold. */
export interface FavouriteDraft {
  label: string;
  /** Keys of the chosen rows of the stop's board. */
  rowKeys: string[];
}

export type DraftErrors = Partial<Record<keyof FavouriteDraft, string>>;

export function draftOf(favourite: Favourite | undefined, rows: readonly BoardRow[]): FavouriteDraft {
  const isChosen = (row: BoardRow): boolean => (favourite ? isChosenRoute(favourite, row) : rows.length === 1);
  return { label: favourite?.label ?? "", rowKeys: rows.filter(isChosen).map((row) => row.key) };
}

export function isChosenRoute(favourite: Favourite, route: Pick<BoardRow, "serviceNo" | "direction">): boolean {
  const chosen = favourite.directions.find(({ serviceNo }) => isSameService(serviceNo, route.serviceNo));
  if (chosen) return chosen.direction === route.direction;
  return favourite.serviceNos.some((serviceNo) => isSameService(serviceNo, route.serviceNo));
}

/** Counts an emoji as one, and stray spaces as none. */
export function labelLength(label: string): number {
  return [...tidyText(label)].length;
}

export function isSameLabel(left: string, right: string): boolean {
  const comparable = (label: string): string => foldText(tidyText(label)).normalize("NFKC");
  return comparable(left) === comparable(right);
}

/** `takenLabels` are those of the other favourites at the same stop. */
export function validateDraft(draft: FavouriteDraft, takenLabels: readonly string[]): DraftErrors {
  const label = labelError(draft.label, takenLabels);
  return { ...(label && { label }), ...(draft.rowKeys.length === 0 && { rowKeys: "Choose at least one service." }) };
}

export function draftFields(
  draft: FavouriteDraft,
  rows: readonly BoardRow[],
): Pick<Favourite, "label" | "serviceNos" | "directions"> {
  const isChosen = (row: BoardRow): boolean => draft.rowKeys.includes(row.key);
  const services = [...groupBy(rows, (row) => row.serviceNo).values()].filter((ways) => ways.some(isChosen));
  return {
    label: tidyText(draft.label),
    serviceNos: services.map(([row]) => row.serviceNo),
    directions: services
      .filter((ways) => !ways.every(isChosen))
      .flatMap((ways) => ways.filter(isChosen))
      .flatMap(({ serviceNo, direction, originCode, destinationCode }) =>
        direction ? { serviceNo, direction, originCode, destinationCode } : [],
      ),
  };
}

function labelError(label: string, takenLabels: readonly string[]): string | undefined {
  const length = labelLength(label);
  if (length === 0) return "Enter a label, such as Home or Work.";
  if (length > LONGEST_LABEL) return `Use ${LONGEST_LABEL} characters or fewer.`;
  const taken = takenLabels.find((other) => isSameLabel(other, label));
  return taken && `You already have “${taken}” at this stop. Use a different label.`;
}
