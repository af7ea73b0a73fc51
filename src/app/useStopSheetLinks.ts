import { type NavigationProp, useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import type { StopSheetLinks } from "@/components/stop/StopSheet";
import type { StackParams } from "./routes";

/** Where a Stop sheet leads, whichever screen it is over. */
export function useStopSheetLinks(): StopSheetLinks {
  const navigation = useNavigation<NavigationProp<StackParams>>();
  return useMemo(
    () => ({
      onOpenService: (service) => navigation.navigate("Service", service),
      onFavourite: (stopCode) => navigation.navigate("FavouriteEditor", { stopCode }),
    }),
    [navigation],
  );
}
