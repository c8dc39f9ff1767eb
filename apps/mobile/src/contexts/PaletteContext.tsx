import { vars } from "nativewind";
import { createContext, type ReactElement, type ReactNode, useMemo } from "react";
import { View } from "react-native";

import { useDisplayPreferences } from "../hooks/useDisplayPreferences";
import { useRequiredContext } from "../hooks/useRequiredContext";
import { useTheme } from "../hooks/useTheme";
import { getSkyPalette, getSurfacePalette, type Palette } from "../theme/palettes";

const PaletteContext = createContext<Palette | null>(null);

type PaletteProviderProps = { kind: "sky" | "surface"; children: ReactNode };

/** Fills its parent and sets the colors of the class names and icons below it. */
export function PaletteProvider({ kind, children }: PaletteProviderProps): ReactElement {
  const theme = useTheme();
  const { colorScheme } = useDisplayPreferences();
  const palette = useMemo(
    () => (kind === "sky" ? getSkyPalette(theme) : getSurfacePalette(theme, colorScheme)),
    [kind, theme, colorScheme],
  );
  const variables = useMemo(() => vars(palette.colors), [palette]);

  return (
    <PaletteContext value={palette}>
      <View className="flex-1" style={variables}>
        {children}
      </View>
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return useRequiredContext(PaletteContext, "PaletteContext");
}
