type Channels = [red: number, green: number, blue: number];

function parseColor(color: string): Channels {
  const value = Number.parseInt(color.slice(1), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

/** Mixes two #rrggbb colors in sRGB. `ratio` 0 returns `from` and 1 returns `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const fromChannels = parseColor(from);
  const toChannels = parseColor(to);
  const mixChannel = (index: 0 | 1 | 2): number =>
    Math.round(fromChannels[index] + (toChannels[index] - fromChannels[index]) * ratio);
  const value = (mixChannel(0) << 16) | (mixChannel(1) << 8) | mixChannel(2);
  return `#${value.toString(16).padStart(6, "0")}`;
}
