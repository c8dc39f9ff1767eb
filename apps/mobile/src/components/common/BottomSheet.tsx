import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, type PanGesture } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { TEST_IDS } from "../../testing/testIds";
import { BACKDROP_COLOR } from "../../theme/palettes";
import { ModalLayer, type ModalProps } from "./ModalLayer";
import { NavigationButtonColor } from "./SystemBars";
import { Touchable } from "./Touchable";
import { useBottomSheet } from "./useBottomSheet";

const MAX_SHEET_WIDTH = 520;
const MIN_TOP_GAP = 12;

/** Returns the width available to the content of a sheet. */
export function useSheetContentWidth(): number {
  const horizontalPadding = 2 * 20;
  return Math.min(useSafeAreaFrame().width, MAX_SHEET_WIDTH) - horizontalPadding;
}

type SheetContentProps = { createDismissGesture: () => PanGesture; children: ReactNode };

/** Scrolls its children. At the top, a swipe down moves the sheet instead. */
function SheetContent({ createDismissGesture, children }: SheetContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [isScrolledToTop, setIsScrolledToTop] = useState(true);
  const scrollGesture = Gesture.Native();
  const contentGesture = createDismissGesture()
    .enabled(isScrolledToTop)
    .simultaneousWithExternalGesture(scrollGesture);

  return (
    <GestureDetector gesture={contentGesture}>
      <View collapsable={false} className="shrink">
        <GestureDetector gesture={scrollGesture}>
          <ScrollView
            bounces={false}
            overScrollMode="never"
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) => setIsScrolledToTop(nativeEvent.contentOffset.y <= 0)}
          >
            <View className="px-5" style={{ paddingBottom: insets.bottom + 16 }}>
              {children}
            </View>
          </ScrollView>
        </GestureDetector>
      </View>
    </GestureDetector>
  );
}

export function BottomSheet({
  children,
  ...modalProps
}: ModalProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const sheet = useBottomSheet(modalProps.onClose);
  const handleGesture = sheet.createDismissGesture().withTestId(TEST_IDS.sheet.handle);

  return (
    <ModalLayer {...modalProps} animationType="none" onClose={() => sheet.dismiss()}>
      <NavigationButtonColor />
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: BACKDROP_COLOR }, sheet.backdropStyle]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => sheet.dismiss()}
          className="flex-1"
        />
      </Animated.View>
      <Animated.View
        onLayout={sheet.handleLayout}
        onAccessibilityEscape={() => sheet.dismiss()}
        style={[
          styles.sheet,
          { maxHeight: frame.height - insets.top - MIN_TOP_GAP },
          sheet.sheetStyle,
        ]}
      >
        <View className="shrink rounded-t-sheet border-t border-divider bg-surface">
          <GestureDetector gesture={handleGesture}>
            <View collapsable={false} className="z-10 -mb-5 w-1/3 self-center">
              <Touchable
                aria-label={t("close")}
                onPress={() => sheet.dismiss()}
                testID={TEST_IDS.sheet.handle}
                className="items-center pt-2.5"
              >
                <View className="h-1 w-10 rounded-full bg-secondary opacity-50" />
              </Touchable>
            </View>
          </GestureDetector>
          {/* A new label means new content, which starts scrolled to the top. */}
          <SheetContent key={modalProps.label} createDismissGesture={sheet.createDismissGesture}>
            {children}
          </SheetContent>
        </View>
      </Animated.View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  sheet: { marginTop: "auto", alignSelf: "center", width: "100%", maxWidth: MAX_SHEET_WIDTH },
});
