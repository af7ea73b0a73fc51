import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Favourite } from "@/domain/favourites/favourite";
import { useFavouriteActions } from "@/hooks/useFavourites";
import { useSortOrigin } from "@/hooks/useLocation";
import { Notice } from "../ui/Notice";
import { ScreenBody } from "../ui/Screen";
import { type Drag, ReorderRow, ROW_GAP } from "./ReorderRow";

interface ReorderListProps {
  /** In manual order. */
  favourites: readonly Favourite[];
  onEdit: (favourite: Favourite) => void;
}

export function ReorderList({ favourites, onEdit }: ReorderListProps): ReactElement {
  const actions = useFavouriteActions();
  const isSortedByDistance = useSortOrigin() !== null;
  const [drag, setDrag] = useState<Drag | null>(null);
  return (
    <ScreenBody>
      {isSortedByDistance && (
        <Notice
          tone="accent"
          icon="navigate-outline"
          title="Glance is sorted by distance"
          details={["The order you set here is used when your location isn’t known."]}
        />
      )}
      <View style={styles.rows}>
        {favourites.map((favourite, index) => (
          <ReorderRow
            key={favourite.id}
            favourite={favourite}
            count={favourites.length}
            place={placeOf(index, drag)}
            actions={actions}
            onDrag={setDrag}
            onEdit={onEdit}
          />
        ))}
      </View>
    </ScreenBody>
  );
}

/** Rows between a drag's two ends make way for it. */
function placeOf(index: number, drag: Drag | null): "lifted" | -1 | 0 | 1 {
  if (!drag) return 0;
  if (index === drag.from) return "lifted";
  if (index > drag.from) return index <= drag.to ? -1 : 0;
  return index >= drag.to ? 1 : 0;
}

const styles = StyleSheet.create({
  rows: { gap: ROW_GAP },
});
