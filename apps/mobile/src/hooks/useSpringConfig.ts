import { useMemo } from "react";
import { ReduceMotion, type WithSpringConfig } from "react-native-reanimated";

import { useDisplayPreferences } from "./useDisplayPreferences";

/** The spring of the pager, the screens and the sheets. With reduced motion it ends at once. */
export function useSpringConfig(): WithSpringConfig {
  const { reduceMotion } = useDisplayPreferences();
  return useMemo(
    () => ({
      mass: 1,
      stiffness: 380,
      damping: 38,
      overshootClamping: true,
      energyThreshold: 1e-6,
      // Reanimated reads the system setting only at launch, so it is passed explicitly.
      reduceMotion: reduceMotion ? ReduceMotion.Always : ReduceMotion.Never,
    }),
    [reduceMotion],
  );
}
