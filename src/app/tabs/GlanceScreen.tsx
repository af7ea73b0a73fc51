import { type ReactElement, useCallback, useState } from "react";
import { View } from "react-native";
import { FavouriteList } from "@/components/glance/FavouriteList";
import { NoFavourites } from "@/components/glance/NoFavourites";
import { ReorderList } from "@/components/glance/ReorderList";
import { StopSheet } from "@/components/stop/StopSheet";
import { Button } from "@/components/ui/Button";
import { layout } from "@/components/ui/layout";
import { Screen } from "@/components/ui/Screen";
import { TitleBar } from "@/components/ui/TitleBar";
import type { Favourite } from "@/domain/favourites/favourite";
import { useFavourites } from "@/hooks/useFavourites";
import { useLocationRequest } from "@/hooks/useLocation";
import { useSize } from "@/hooks/useSize";
import type { TabProps } from "../routes";
import { useStopSheetLinks } from "../useStopSheetLinks";

export function GlanceScreen({ navigation, route }: TabProps<"Glance">): ReactElement {
  useLocationRequest();
  const favourites = useFavourites();
  const [size, onLayout] = useSize();
  const sheetLinks = useStopSheetLinks();

  // Local state, because a route param would re-render both navigators before the sheet is painted.
  const [sheetStopCode, setSheetStopCode] = useState<string>();
  const closeSheet = useCallback(() => setSheetStopCode(undefined), []);
  const isCovered = sheetStopCode !== undefined;

  // Navigating to Glance, from the tab bar or after saving a favourite, replaces `route.params`.
  const [previousParams, setPreviousParams] = useState(route.params);
  if (route.params !== previousParams) {
    setPreviousParams(route.params);
    closeSheet();
  }

  const [isEditing, setIsEditing] = useState(false);
  const isEmpty = favourites.length === 0;
  if (isEditing && isEmpty) setIsEditing(false);

  const search = (): void => navigation.navigate("Search", { shouldFocus: true });
  const edit = useCallback(
    ({ id, stopCode }: Favourite) => navigation.navigate("FavouriteEditor", { stopCode, favouriteId: id }),
    [navigation],
  );

  return (
    <View style={layout.fill} onLayout={onLayout}>
      <Screen aria-hidden={isCovered}>
        <TitleBar title="Glance">
          {!isEmpty && (
            <Button shape="link" label={isEditing ? "Done" : "Edit"} onPress={() => setIsEditing(!isEditing)} />
          )}
        </TitleBar>
        {isEmpty && <NoFavourites onSearch={search} onOpenStop={setSheetStopCode} />}
        {isEditing && <ReorderList favourites={favourites} onEdit={edit} />}
        {!isEmpty && !isEditing && (
          <FavouriteList
            favourites={favourites}
            isCovered={isCovered}
            onSearch={search}
            onOpenStop={setSheetStopCode}
            onEdit={edit}
          />
        )}
      </Screen>
      {isCovered && size && (
        <StopSheet
          stopCode={sheetStopCode}
          screenHeight={size.height}
          isModal
          onOpenStop={setSheetStopCode}
          onClose={closeSheet}
          {...sheetLinks}
        />
      )}
    </View>
  );
}
