import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import {
  IsScreenCoveredContext,
  NavigationContext,
  type Route,
} from "../../contexts/NavigationContext";
import { PaletteProvider } from "../../contexts/PaletteContext";
import { AboutScreen } from "../about/AboutScreen";
import { LicensesScreen } from "../about/LicensesScreen";
import { AlertsScreen } from "../alerts/AlertsScreen";
import { MainScreen } from "../main/MainScreen";
import { PlacePickerScreen } from "../places/PlacePickerScreen";
import { SettingsScreen } from "../settings/SettingsScreen";
import { SlidingScreen } from "./SlidingScreen";
import { useScreenStack } from "./useScreenStack";

// Constant elements let React skip the screens when only the stack changes.
const MAIN_SCREEN = <MainScreen />;
const SCREENS: Record<Route, ReactElement> = {
  settings: <SettingsScreen />,
  alerts: <AlertsScreen />,
  destination: <PlacePickerScreen purpose="destination" />,
  manualCity: <PlacePickerScreen purpose="manual" />,
  about: <AboutScreen />,
  licenses: <LicensesScreen />,
};

type StackLayerProps = { isCovered: boolean; children: ReactNode };

function StackLayer({ isCovered, children }: StackLayerProps): ReactElement {
  return (
    <View aria-hidden={isCovered} collapsable={false} className="flex-1">
      <IsScreenCoveredContext value={isCovered}>{children}</IsScreenCoveredContext>
    </View>
  );
}

export function ScreenStack(): ReactElement {
  const { routes, closingRoute, navigation, removeClosingRoute } = useScreenStack();
  const mountedRoutes = closingRoute ? [...routes, closingRoute] : routes;

  return (
    <NavigationContext value={navigation}>
      <View className="flex-1 overflow-hidden">
        <StackLayer isCovered={routes.length > 0}>
          <PaletteProvider kind="sky">{MAIN_SCREEN}</PaletteProvider>
        </StackLayer>
        {mountedRoutes.map((route, index) => (
          <SlidingScreen
            key={route}
            isClosing={route === closingRoute}
            onBack={navigation.pop}
            onClosed={removeClosingRoute}
          >
            <StackLayer isCovered={index !== routes.length - 1}>
              <PaletteProvider kind="surface">{SCREENS[route]}</PaletteProvider>
            </StackLayer>
          </SlidingScreen>
        ))}
      </View>
    </NavigationContext>
  );
}
