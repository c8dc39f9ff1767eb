import { useMemo } from "react";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { useDisplayPreferences } from "../../hooks/useDisplayPreferences";
import { getMainLayout, type MainLayout } from "./mainLayout";

export function useMainLayout(horizonFraction?: number): MainLayout {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { fontScale } = useDisplayPreferences();
  return useMemo(
    () => getMainLayout(frame, insets, fontScale, horizonFraction),
    [frame, insets, fontScale, horizonFraction],
  );
}
