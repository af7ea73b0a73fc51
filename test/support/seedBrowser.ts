import type { BrowserContext } from "@playwright/test";
import type { LatLon } from "@/domain/geo";
import { CONTROLS_KEY, type ControlValues } from "../../dev/controls/controls";
import { type Rider, storedBy } from "./records";

export interface Visit extends Rider {
  /** The browser's own location. It is denied unless this is given. */
  position?: LatLon;
  controls?: Partial<ControlValues>;
}

export const placeBrowser = (context: BrowserContext, { lat, lon }: LatLon) =>
  context.setGeolocation({ latitude: lat, longitude: lon });

/** Gives a browser a rider's past. Only its first page is seeded, so a reload finds what the app left. */
export async function seedBrowser(context: BrowserContext, visit: Visit) {
  await context.grantPermissions(visit.position ? ["geolocation"] : []);
  if (visit.position) await placeBrowser(context, visit.position);

  const items = { ...storedBy(visit), [CONTROLS_KEY]: JSON.stringify({ ownsPro: visit.hasPro, ...visit.controls }) };
  await context.addInitScript(`
    if (location.protocol === "http:" && localStorage.length === 0) Object.assign(localStorage, ${JSON.stringify(items)});
  `);
}
