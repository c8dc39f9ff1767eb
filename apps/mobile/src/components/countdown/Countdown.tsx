import type { ReactElement } from "react";
import { View } from "react-native";

import { TEST_IDS } from "../../testing/testIds";
import { AppText } from "../common/AppText";
import { Touchable } from "../common/Touchable";
import type { SkyFrame } from "../sky/skyFrame";
import { CountdownDigits } from "./CountdownDigits";
import { useCountdown } from "./useCountdown";

type CountdownProps = { frame: SkyFrame; fontSize: number; isVisible: boolean };

export function Countdown({ frame, fontSize, isVisible }: CountdownProps): ReactElement {
  const { mode, caption, label, hint, toggleMode } = useCountdown(frame, isVisible);
  return (
    <View>
      <Touchable accessibilityHint={hint} onPress={toggleMode} testID={TEST_IDS.main.countdown}>
        <CountdownDigits
          label={label}
          mode={mode}
          dayBounds={frame.day.bounds}
          previewMs={frame.isPreview ? frame.epochMs : null}
          fontSize={fontSize}
        />
      </Touchable>
      <AppText tone="secondary" className="pointer-events-none -mt-1.5 px-4 text-center">
        {caption}
      </AppText>
    </View>
  );
}
