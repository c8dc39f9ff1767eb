import { type ReactElement, useRef } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useScreenFocus } from "../../hooks/useScreenFocus";
import { useIsNarrowScreen } from "../../hooks/useScreenSpace";
import { TEST_IDS } from "../../testing/testIds";
import { SystemBars } from "../common/SystemBars";
import { Countdown } from "../countdown/Countdown";
import { ProgressPager } from "../progress/ProgressPager";
import { ArcControl } from "../sky/ArcControl";
import { ArcScene } from "../sky/ArcScene";
import { LocationPrompt } from "../sky/LocationPrompt";
import { SkyBackdrop } from "../sky/SkyBackdrop";
import { SolarSummary } from "../sky/SolarSummary";
import { MainHeader } from "./MainHeader";
import { MainModals } from "./MainModals";
import { useMainLayout } from "./useMainLayout";
import { useMainScreen } from "./useMainScreen";

export function MainScreen(): ReactElement {
  const screen = useMainScreen();
  const { theme, frame, preview, isVisible } = screen;
  const layout = useMainLayout();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowScreen();
  const arcRef = useRef<View>(null);
  const chipRef = useRef<View>(null);
  useScreenFocus(arcRef, { isRoot: true });

  return (
    <View testID={TEST_IDS.main.screen} className="flex-1">
      <SystemBars hasModal={screen.modal !== null} />
      <SkyBackdrop
        theme={theme}
        paletteMinute={frame.paletteMinute}
        starOpacity={frame.starOpacity}
        width={layout.width}
        horizonY={layout.arc.horizonY}
      />
      <ArcScene
        theme={theme}
        geometry={layout.arc}
        width={layout.width}
        marker={frame.marker}
        markerRadius={layout.markerRadius}
        isEased={!frame.isPreview}
      />

      <View style={{ height: layout.arc.horizonY, paddingTop: insets.top }}>
        <MainHeader
          frame={frame}
          chipRef={chipRef}
          onPressDestination={screen.confirmLocalTime}
          onEndPreview={preview.end}
        />
        <ArcControl
          ref={arcRef}
          geometry={layout.arc}
          {...screen.arcLabels}
          preview={preview}
          onOpenDetails={screen.openDetails}
          onOpenFact={screen.openFact}
        />
      </View>

      {/* The ground scrolls only when large text makes it taller than the screen. */}
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
        <View
          className={`min-h-14 self-center pt-3 ${isNarrow ? "px-4" : "px-6"}`}
          style={{ width: layout.contentWidth }}
        >
          {frame.arc ? (
            <SolarSummary arc={frame.arc} day={frame.day} epochMs={frame.epochMs} />
          ) : (
            <LocationPrompt />
          )}
        </View>
        <View className="grow justify-evenly" style={{ paddingBottom: insets.bottom }}>
          <Countdown frame={frame} fontSize={layout.countdownFontSize} isVisible={isVisible} />
          <ProgressPager
            frame={frame}
            timeline={screen.timeline}
            layout={layout}
            isVisible={isVisible}
          />
        </View>
      </ScrollView>

      {screen.modal && (
        <MainModals
          modal={screen.modal}
          arcRef={arcRef}
          chipRef={chipRef}
          onOpenFact={screen.openFact}
          onClose={screen.closeModal}
        />
      )}
    </View>
  );
}
