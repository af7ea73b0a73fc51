import type { Store } from "@reduxjs/toolkit";
import type { QueryClient } from "@tanstack/react-query";
import { type Favourite, INITIAL_CARD_COUNT } from "@/domain/favourites/favourite";
import { type Link, parseLinkUrl } from "@/domain/links";
import { STOP_CODE } from "@/domain/network";
import { prefetchArrivals } from "@/hooks/useArrivals";
import type { Services } from "@/services/Services";
import { type AppState, openStore } from "@/store/store";
import { loadFonts } from "./fonts";
import { getInitialUrl } from "./linking";

/** Loads what the first render needs. The first screen's arrivals are requested meanwhile, and are not awaited. */
export async function initialiseApp(services: Services, queryClient: QueryClient): Promise<Store<AppState>> {
  const fontsPromise = loadFonts();
  const [store, initialUrl] = await Promise.all([openStore(services), getInitialUrl()]);
  for (const stopCode of getInitialStopCodes(parseLinkUrl(initialUrl ?? ""), store.getState().favourites)) {
    prefetchArrivals(queryClient, services.arrivals, stopCode);
  }
  await fontsPromise;
  return store;
}

function getInitialStopCodes(link: Link, favourites: readonly Favourite[]): string[] {
  if (link.to === "glance") return favourites.slice(0, INITIAL_CARD_COUNT).map(({ stopCode }) => stopCode);
  return link.to === "stop" && STOP_CODE.test(link.stopCode) ? [link.stopCode] : [];
}
