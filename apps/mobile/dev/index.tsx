import "./global.css";

import { registerRootComponent } from "expo";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import {
  type Rect,
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from "react-native-safe-area-context";

import { App } from "../src/components/root/App";
import { readPreviewParameters } from "./previewParameters";
import { completeAriaAttributes } from "./standIns/browserAccessibility";
import { createPreviewAdapters } from "./standIns/previewAdapters";

const parameters = readPreviewParameters(window.location.search);
const adapters = createPreviewAdapters(parameters);
const insets = { ...parameters.insets, left: 0, right: 0 };

function Preview(): ReactElement {
  const [frame, setFrame] = useState<Rect | null>(null);
  return (
    <View role="main" style={{ flex: 1 }} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={insets}>
          {frame && <App adapters={adapters} />}
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </View>
  );
}

completeAriaAttributes();
registerRootComponent(Preview);
