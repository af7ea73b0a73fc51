import { uuid } from "expo-modules-core";
import { type ReactElement, useMemo, useState } from "react";
import { buildBoard } from "@/domain/arrivals/board";
import { draftFields, draftOf, type FavouriteDraft } from "@/domain/favourites/draft";
import { MOST_FAVOURITES } from "@/domain/favourites/favourite";
import { showToast } from "@/hooks/toast";
import { useCallsAt, useRequiredCatalogue } from "@/hooks/useBusData";
import { useFavouriteActions, useFavourites } from "@/hooks/useFavourites";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { ScreenBody } from "../ui/Screen";
import { Skeleton } from "../ui/Skeleton";
import { FavouriteForm } from "./FavouriteForm";

interface FavouriteEditorProps {
  stopCode: string;
  /** Left out for a new favourite. */
  favouriteId?: string;
  onDirtyChange: (isDirty: boolean) => void;
  onDone: () => void;
}

/** The form, or why there can be none. */
export function FavouriteEditor({ stopCode, favouriteId, onDirtyChange, onDone }: FavouriteEditorProps): ReactElement {
  const actions = useFavouriteActions();
  // As they were on opening, so that saving does not redraw the editor as it slides away.
  const [favourites] = useState(useFavourites());
  const [id] = useState(() => favouriteId ?? uuid.v4());
  const existing = favourites.find((favourite) => favourite.id === id);

  const catalogue = useRequiredCatalogue();
  const stop = catalogue?.stopsByCode.get(stopCode);
  const calls = useCallsAt(stopCode);
  const rows = useMemo(() => buildBoard(calls, []).filter((row) => !row.endsHere), [calls]);

  const remove = existing && ((): void => void actions.remove(existing).then((isRemoved) => isRemoved && onDone()));
  const refusal = (title: string, message: string): ReactElement => (
    <ScreenBody>
      <EmptyState icon="remove-circle-outline" title={title} message={message}>
        {remove && <Button tone="danger" label="Delete favourite" onPress={remove} />}
      </EmptyState>
    </ScreenBody>
  );

  if (!existing && favourites.length >= MOST_FAVOURITES) {
    return refusal("Favourites are full", `Tiba holds up to ${MOST_FAVOURITES}. Delete one on Glance to add another.`);
  }
  if (!catalogue || (stop && stop.serviceNos.length > 0 && calls.length === 0)) {
    return (
      <ScreenBody>
        {[68, 120, 240].map((height) => (
          <Skeleton key={height} width="100%" height={height} />
        ))}
      </ScreenBody>
    );
  }
  if (!stop) {
    const name = existing?.stopName ?? `Stop ${stopCode}`;
    return refusal("Stop removed", `${name} is not in the bus data. A favourite works again if its stop returns.`);
  }
  if (rows.length === 0) return refusal("No buses to board", `Every service at ${stop.name} ends there.`);

  const save = async (draft: FavouriteDraft): Promise<void> => {
    const fields = draftFields(draft, rows);
    const place = { stopCode, stopName: stop.name, stopPosition: { lat: stop.lat, lon: stop.lon } };
    const origin = existing ?? { id, manualOrder: favourites.length, createdAt: new Date().toISOString() };
    if (!(await actions.save({ ...origin, ...place, ...fields }))) return;
    showToast({ kind: "done", message: "Saved to Glance" });
    onDone();
  };
  const siblings = favourites.filter((other) => other.stopCode === stopCode && other.id !== id);
  return (
    <FavouriteForm
      stop={stop}
      rows={rows}
      initial={draftOf(existing, rows)}
      takenLabels={siblings.map((sibling) => sibling.label)}
      onDirtyChange={onDirtyChange}
      onSave={save}
      onDelete={remove}
    />
  );
}
