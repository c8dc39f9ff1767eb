import { getMoonIllumination } from "suncalc";

const MOON_PHASE_NAMES = [
  "new",
  "waxingCrescent",
  "firstQuarter",
  "waxingGibbous",
  "full",
  "waningGibbous",
  "lastQuarter",
  "waningCrescent",
] as const;

export type MoonState = {
  /** 0 is new, 0.25 first quarter, 0.5 full and 0.75 last quarter. */
  phase: number;
  /** The lit fraction of the disc, 0..1. */
  illumination: number;
  phaseName: (typeof MOON_PHASE_NAMES)[number];
};

export function getMoonState(nowMs: number): MoonState {
  const { phase, fraction } = getMoonIllumination(new Date(nowMs));
  // Eight equal bins centered on the quarters; the last half bin is "new" again.
  const phaseName = MOON_PHASE_NAMES[Math.round(phase * MOON_PHASE_NAMES.length)] ?? "new";
  return { phase, illumination: fraction, phaseName };
}

/** A waxing moon is lit on the right in the northern hemisphere and on the left in the southern. */
export function getMoonLitSide(phase: number, latitude: number): "left" | "right" {
  const isWaxing = phase < 0.5;
  const isNorthern = latitude >= 0;
  return isWaxing === isNorthern ? "right" : "left";
}
