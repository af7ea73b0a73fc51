import type { Favourite } from "../favourites/favourite";
import type { Catalogue } from "../network";
import { joinParts } from "../text";

export interface StopChoice {
  code: string;
  name: string;
  detail: string;
  spokenLabel: string;
}

/** The favourites' stops that still exist, each once, after the chosen stop if it came from a search. */
export function stopChoices(
  favourites: readonly Favourite[],
  chosen: string | null,
  catalogue: Catalogue | undefined,
): StopChoice[] {
  const starred = [...new Set(favourites.map(({ stopCode }) => stopCode))];
  const codes = chosen && !starred.includes(chosen) ? [chosen, ...starred] : starred;
  return codes
    .flatMap((code) => catalogue?.stopsByCode.get(code) ?? [])
    .map(({ code, name, road }) => {
      const labels = favourites.filter(({ stopCode }) => stopCode === code).map(({ label }) => label);
      const reminder = labels.join(", ") || road;
      const spokenLabel = joinParts([name, `stop ${code}`, reminder], ", ");
      return { code, name, detail: joinParts([code, reminder]), spokenLabel };
    });
}
