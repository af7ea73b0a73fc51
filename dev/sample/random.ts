import { hash } from "node:crypto";
import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { uniformInt } from "pure-rand/distribution/uniformInt";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";
import { itemAt } from "./lists";

export interface Random {
  between(min: number, max: number): number;
  /** Both ends included. */
  integer(min: number, max: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
}

/** The same key always gives the same draws. Each thing has its own key, so changing one leaves the rest alone. */
export function seededRandom(key: string): Random {
  const generator = xoroshiro128plus(hash("sha1", key, "buffer").readInt32BE());
  return {
    between: (min, max) => min + (max - min) * uniformFloat64(generator),
    integer: (min, max) => uniformInt(generator, min, max),
    chance: (probability) => uniformFloat64(generator) < probability,
    pick: (items) => itemAt(items, uniformInt(generator, 0, items.length - 1)),
  };
}
