/** How far along the line each bus is drawn, by id. */
export type Placing = ReadonlyMap<string, number>;

/** Part of the way to the latest fixes. A bus is never ahead of its fix, so a new or corrected one goes straight there. */
export function glide(from: Placing, to: Placing, fraction: number): Placing {
  return new Map(
    [...to].map(([id, metres]) => {
      const start = Math.min(from.get(id) ?? metres, metres);
      return [id, metres - (metres - start) * (1 - fraction)];
    }),
  );
}

export function hasAdvanced(from: Placing, to: Placing): boolean {
  return [...to].some(([id, metres]) => metres > (from.get(id) ?? metres));
}
