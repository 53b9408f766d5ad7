/** Returns the red, green and blue channels (0 to 255) of a `#RRGGBB` color. */
export function parseChannels(hex: string): [number, number, number] {
  const value = parseInt(hex.slice(1), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

/** Returns the opaque `#RRGGBB` color of `foreground` drawn over `background` at `opacity`. */
export function mixColors(foreground: string, background: string, opacity: number): string {
  const foregroundChannels = parseChannels(foreground);
  const backgroundChannels = parseChannels(background);
  const hexChannels = ([0, 1, 2] as const).map((index) =>
    Math.round(foregroundChannels[index] * opacity + backgroundChannels[index] * (1 - opacity))
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${hexChannels.join('')}`.toUpperCase();
}
