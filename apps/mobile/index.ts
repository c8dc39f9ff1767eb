import "./global.css";

import { registerRootComponent } from "expo";
import { createElement, type ReactElement } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { registerBackgroundTask } from "./src/adapters/backgroundTask";
import { createDeviceAdapters } from "./src/adapters/deviceAdapters";
import { App } from "./src/components/root/App";
import { runBackgroundSync } from "./src/sync/backgroundSync";

const adapters = createDeviceAdapters();

function Root(): ReactElement {
  return createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { adapters }),
  );
}

// A background launch renders nothing, so the task is defined at module scope.
registerBackgroundTask(() => runBackgroundSync(adapters));
registerRootComponent(Root);
