import type { Adapters } from "@noonmark/platform";
import { type ReactElement, useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { LocaleProvider } from "../../contexts/LocaleContext";
import { ServicesContext, useServices } from "../../contexts/ServicesContext";
import { useSetting } from "../../hooks/useSetting";
import { prepareApp, startApp } from "../../stores/appLifecycle";
import { getAppServices } from "../../stores/appServices";
import { OnboardingScreen } from "../onboarding/OnboardingScreen";
import { ErrorBoundary } from "./ErrorBoundary";
import { ScreenStack } from "./ScreenStack";

function AppContent(): ReactElement {
  const services = useServices();
  useEffect(() => startApp(services), [services]);
  return useSetting("onboardingCompleted") ? <ScreenStack /> : <OnboardingScreen />;
}

/** The root of every entry point. It must be rendered below a safe-area provider. */
export function App({ adapters }: { adapters: Adapters }): ReactElement | null {
  const services = getAppServices(adapters);
  const [isPrepared, setIsPrepared] = useState(false);

  useEffect(() => {
    void prepareApp(services).then(() => setIsPrepared(true));
  }, [services]);

  useEffect(() => {
    if (isPrepared) {
      adapters.shell.hideSplashScreen();
    }
  }, [adapters, isPrepared]);

  if (!isPrepared) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <LocaleProvider>
          <ErrorBoundary>
            <AppContent />
          </ErrorBoundary>
        </LocaleProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
