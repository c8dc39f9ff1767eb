import { StatusBar } from "expo-status-bar";
import { type ReactElement, useContext, useEffect } from "react";

import { IsScreenCoveredContext } from "../../contexts/NavigationContext";
import { usePalette } from "../../contexts/PaletteContext";
import { useServices } from "../../contexts/ServicesContext";

function useContentColor(): "light" | "dark" {
  return usePalette().isDark ? "light" : "dark";
}

/** Makes Android's navigation buttons legible on the current palette, from when it mounts. */
export function NavigationButtonColor(): null {
  const { shell } = useServices().adapters;
  const contentColor = useContentColor();
  useEffect(() => shell.setNavigationButtonColor(contentColor), [shell, contentColor]);
  return null;
}

/** Styles the status bar, and the navigation buttons while no screen or modal is above. */
export function SystemBars({ hasModal = false }: { hasModal?: boolean }): ReactElement {
  const isCovered = useContext(IsScreenCoveredContext);
  return (
    <>
      <StatusBar style={useContentColor()} />
      {!isCovered && !hasModal && <NavigationButtonColor />}
    </>
  );
}
