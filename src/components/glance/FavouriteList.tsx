import { type ReactElement, useCallback, useMemo, useState } from "react";
import { FlatList, RefreshControl, StyleSheet, type ViewToken } from "react-native";
import { type Favourite, INITIAL_CARD_COUNT, orderFavourites } from "@/domain/favourites/favourite";
import { useSortOrigin } from "@/hooks/useLocation";
import { useRefreshFeeds } from "@/hooks/usePolling";
import { MARGIN } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";
import { SearchButton } from "../ui/SearchField";
import { type CardLinks, FavouriteCard } from "./FavouriteCard";

/** A card that is flung past asks for nothing. */
const VIEWABILITY = { itemVisiblePercentThreshold: 1, minimumViewTime: 120 };

interface FavouriteListProps extends CardLinks {
  favourites: readonly Favourite[];
  isCovered: boolean;
  onSearch: () => void;
}

export function FavouriteList({ favourites, isCovered, onSearch, ...links }: FavouriteListProps): ReactElement {
  const { colours } = useTheme();
  const sortOrigin = useSortOrigin();
  const ordered = useMemo(() => orderFavourites(favourites, sortOrigin), [favourites, sortOrigin]);

  const [inView, setInView] = useState({ first: 0, last: INITIAL_CARD_COUNT - 1 });
  const noteCardsInView = useCallback(({ viewableItems }: { viewableItems: ViewToken<Favourite>[] }) => {
    const indices = viewableItems.flatMap(({ index }) => index ?? []);
    if (indices.length > 0) setInView({ first: Math.min(...indices), last: Math.max(...indices) });
  }, []);

  const refreshFeeds = useRefreshFeeds();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = (): void => {
    setIsRefreshing(true);
    void refreshFeeds().then(() => setIsRefreshing(false));
  };

  return (
    <FlatList
      data={ordered}
      renderItem={({ item, index }) => (
        <FavouriteCard
          favourite={item}
          isInView={!isCovered && index >= inView.first && index <= inView.last}
          {...links}
        />
      )}
      ListHeaderComponent={<SearchButton onPress={onSearch} />}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refresh}
          tintColor={colours.accent}
          colors={[colours.accent]}
          progressBackgroundColor={colours.card}
        />
      }
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={noteCardsInView}
      initialNumToRender={INITIAL_CARD_COUNT + 1}
      maxToRenderPerBatch={INITIAL_CARD_COUNT}
      windowSize={5}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: MARGIN, paddingTop: 4, gap: 12 },
});
