import Flatbush from "flatbush";
import type { Box } from "./geometry";

export interface SpatialIndex<Item> {
  all: readonly Item[];
  /** In their original order, so that neighbouring tiles stack them alike. */
  within: (box: Box) => Item[];
}

export function spatialIndex<Item extends { box: Box }>(all: readonly Item[]): SpatialIndex<Item> {
  if (all.length === 0) return { all, within: () => [] };
  const tree = new Flatbush(all.length);
  for (const { box } of all) tree.add(box.left, box.top, box.right, box.bottom);
  tree.finish();
  return {
    all,
    within: ({ left, top, right, bottom }) =>
      tree
        .search(left, top, right, bottom)
        .sort((one, other) => one - other)
        .flatMap((position) => all[position] ?? []),
  };
}
