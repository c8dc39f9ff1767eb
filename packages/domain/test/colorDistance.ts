import type { SkyColors } from "../theme/themes";

function listChannels(colors: SkyColors): number[] {
  return [...Buffer.from(colors.join("").replaceAll("#", ""), "hex")];
}

/** Returns the largest difference of any RGB channel of any layer, 0 to 255. */
export function getColorDistance(first: SkyColors, second: SkyColors): number {
  const secondChannels = listChannels(second);
  return Math.max(
    ...listChannels(first).map((value, index) => Math.abs(value - Number(secondChannels[index]))),
  );
}
