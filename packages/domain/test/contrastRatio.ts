function getRelativeLuminance(color: string): number {
  const getLinearChannel = (index: number): number => {
    const value = Number.parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getLinearChannel(0) + 0.7152 * getLinearChannel(1) + 0.0722 * getLinearChannel(2);
}

/** Returns the WCAG 2 contrast ratio of two #rrggbb colors: 1 to 21, in either order. */
export function getContrastRatio(colorA: string, colorB: string): number {
  const luminances = [getRelativeLuminance(colorA), getRelativeLuminance(colorB)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
