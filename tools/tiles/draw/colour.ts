export type Channels = readonly [red: number, green: number, blue: number];

export function channelsOf(colour: string): Channels {
  const value = parseInt(colour.slice(1), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

/** The colour `fraction` of the way from one to another. */
export function mix(from: string, to: string, fraction: number): string {
  const [start, end] = [channelsOf(from), channelsOf(to)];
  const channels = ([0, 1, 2] as const).map((channel) =>
    Math.round(start[channel] + (end[channel] - start[channel]) * fraction),
  );
  return `#${Buffer.from(channels).toString("hex")}`;
}

/** A change of hue counts for more than one of lightness, so that soft edges take on no stray tint. */
export function colourDistance(one: Channels, other: Channels): number {
  const [red, green, blue] = [one[0] - other[0], one[1] - other[1], one[2] - other[2]];
  return Math.hypot((red + 2 * green + blue) / 4, red - green, blue - green);
}
