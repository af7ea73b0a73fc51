import { useQueries, useQuery } from "@tanstack/react-query";
import { type Favourite, orderFavourites } from "@/domain/favourites/favourite";
import { FAVOURITES_SHOWN, type WidgetBrief, widgetBrief } from "@/domain/widgets/brief";
import { inRememberedOrder, ORDER_FORMAT } from "@/domain/widgets/order";
import { readRecord } from "@/services/widgets/widgetRecords";
import { callsQuery, useCatalogue } from "./useBusData";
import { useFavourites } from "./useFavourites";
import { useSortOrigin } from "./useLocation";
import { useServices } from "./useServices";
import { useAppSelector } from "./useStore";

/** What the widgets should be showing, as far as it has been read. */
export function useWidgetBrief(): { brief: WidgetBrief; isComplete: boolean } {
  const { busData } = useServices();
  const { favourites, isKnown } = useGlanceOrder();
  const settings = useAppSelector((state) => state.settings);
  const proUntil = useAppSelector((state) => state.pro.until);
  const catalogue = useCatalogue();

  const shown = favourites.slice(0, FAVOURITES_SHOWN).map(({ stopCode }) => stopCode);
  const stopCodes = [...new Set(shown.concat(settings.widgetStopCode ?? []))];
  const calls = useQueries({ queries: stopCodes.map((stopCode) => callsQuery(busData, stopCode)) });
  const brief = widgetBrief({
    favourites,
    settings,
    proUntil,
    catalogue,
    callsAt: (stopCode) => calls[stopCodes.indexOf(stopCode)]?.data ?? [],
  });
  return { brief, isComplete: isKnown && calls.every(({ isPending }) => !isPending) };
}

/** False until the phone has either found the rider or refused to. */
export function useIsOrderSettled(): boolean {
  return useAppSelector(({ location: { status } }) => status === "found" || status === "denied");
}

/** Keeps the last run's order until this run has its own, so that opening the app does not shuffle the widget. */
function useGlanceOrder(): { favourites: Favourite[]; isKnown: boolean } {
  const { storage } = useServices();
  const favourites = useFavourites();
  const sortOrigin = useSortOrigin();
  const { data: ids } = useQuery({
    queryKey: [ORDER_FORMAT.key],
    queryFn: () => readRecord(storage, ORDER_FORMAT).catch(() => ORDER_FORMAT.empty),
  });
  if (useIsOrderSettled()) return { favourites: orderFavourites(favourites, sortOrigin), isKnown: true };
  return { favourites: inRememberedOrder(favourites, ids ?? []), isKnown: ids !== undefined };
}
