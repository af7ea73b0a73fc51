import { useEffect, useEffectEvent, useRef } from "react";
import { orderFavourites } from "@/domain/favourites/favourite";
import { SECOND } from "@/domain/time";
import { ORDER_FORMAT } from "@/domain/widgets/order";
import { writeIfChanged } from "@/services/widgets/widgetRecords";
import { useIsForeground } from "./useDevice";
import { useFavourites } from "./useFavourites";
import { useSortOrigin } from "./useLocation";
import { useServices } from "./useServices";
import { useIsOrderSettled, useWidgetBrief } from "./useWidgetBrief";

/** Keeps clear of the launch, and lets a run of changes count as one. */
const QUIET_SPELL = 2 * SECOND;

/** Keeps the home screen's widgets in step with the app. Called once, at the root. */
export function useWidgetWatch(): void {
  const { widgets, storage } = useServices();
  const { brief, isComplete } = useWidgetBrief();
  useSavedWhenQuiet(isComplete ? brief : null, (changed) => widgets.publish(changed));

  const favourites = useFavourites();
  const sortOrigin = useSortOrigin();
  const nearestFirst = sortOrigin ? orderFavourites(favourites, sortOrigin).map(({ id }) => id) : [];
  useSavedWhenQuiet(useIsOrderSettled() ? nearestFirst : null, (ids) => writeIfChanged(storage, ORDER_FORMAT, ids));
}

/** Saves a changed value once it has held still, or at once if the rider is leaving for the home screen. */
function useSavedWhenQuiet<Value>(value: Value | null, save: (value: Value) => Promise<unknown>): void {
  const isForeground = useIsForeground();
  const text = JSON.stringify(value);
  const savedText = useRef("");
  const saveIfChanged = useEffectEvent(() => {
    if (value === null || savedText.current === text) return;
    savedText.current = text;
    // The widgets keep what they have, and leaving the app tries again.
    save(value).catch(() => (savedText.current = ""));
  });

  useEffect(() => {
    if (!isForeground) return saveIfChanged();
    const timer = setTimeout(() => saveIfChanged(), QUIET_SPELL);
    return () => clearTimeout(timer);
  }, [isForeground, text]);
}
