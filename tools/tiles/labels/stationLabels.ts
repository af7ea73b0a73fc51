import { railColour } from "../draw/palettes";
import { atZoom, type ByZoom } from "../draw/sheet";
import type { Feature } from "../layers/feature";
import type { Layers } from "../layers/layers";
import { anchorOf, type Label } from "./label";
import type { Lettering } from "./lettering";
import { namedSymbolLabels, symbolLabel } from "./pointLabel";
import { badge, type BadgePart, LETTERED_BADGE_HEIGHT } from "./symbols";

/** The zoom from which each part of a station shows. */
const MRT_ZOOMS = { dot: 12, name: 13, codes: 15 };
const LRT_ZOOMS = { dot: 14, name: 15, codes: 16 };

const DOT_SIZES: ByZoom = [0, 0, 0, 4, 6, 7, 7, 7];
const NAME_SIZES: ByZoom = [0, 0, 0, 0, 10, 11, 11.5, 12];

/** Interchanges come first. A station whose name has no room keeps its symbol. */
export function stationLabels(layers: Layers, zoom: number): Label[] {
  const stations = layers("rail").all.filter(({ properties }) => properties.station_codes);
  const lettering: Lettering = { face: "semibold", size: atZoom(NAME_SIZES, zoom), ink: "place" };

  return stations
    .sort((one, other) => codesOf(other).length - codesOf(one).length)
    .flatMap((station) => {
      const { name, station_colors } = station.properties;
      const from = station_colors === "gray" ? LRT_ZOOMS : MRT_ZOOMS;
      if (zoom < from.dot) return [];

      const showsCodes = zoom >= from.codes;
      const colourNames = station_colors.split("-");
      const parts = codesOf(station).map((code, position): BadgePart => ({
        text: showsCodes ? code : "",
        colour: (palette) => railColour(palette, colourNames[position] ?? ""),
      }));
      const symbol = badge(parts, showsCodes ? LETTERED_BADGE_HEIGHT : atZoom(DOT_SIZES, zoom));
      const anchor = anchorOf(station, zoom);
      const named = zoom >= from.name ? namedSymbolLabels(name, anchor, symbol, lettering) : [];
      return [...named, symbolLabel(name, anchor, symbol)];
    });
}

function codesOf({ properties }: Feature): string[] {
  return properties.station_codes.split("-");
}
