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
  const sheetStopCode = route.params?.stopCode;
  const isCovered = sheetStopCode !== undefined;

  const [isEditing, setIsEditing] = useState(false);
  const isEmpty = favourites.length === 0;
  if (isEditing && isEmpty) setIsEditing(false);

  const search = (): void => navigation.navigate("Search", { shouldFocus: true });
  const showSheet = useCallback((stopCode?: string) => navigation.setParams({ stopCode }), [navigation]);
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
        {isEmpty && <NoFavourites onSearch={search} onOpenStop={showSheet} />}
        {isEditing && <ReorderList favourites={favourites} onEdit={edit} />}
        {!isEmpty && !isEditing && (
          <FavouriteList
            favourites={favourites}
            isCovered={isCovered}
            onSearch={search}
            onOpenStop={showSheet}
            onEdit={edit}
          />
        )}
      </Screen>
      {isCovered && size && (
        <StopSheet
          stopCode={sheetStopCode}
          screenHeight={size.height}
          isModal
          onOpenStop={showSheet}
          onClose={showSheet}
          {...sheetLinks}
        />
      )}
    </View>
  );
}
