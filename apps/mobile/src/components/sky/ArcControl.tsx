import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { TEST_IDS } from "../../testing/testIds";
import { useAdjustableProps } from "../common/useAdjustableProps";
import { type ArcGeometry, findArcPosition } from "./arcGeometry";
import type { TimePreview } from "./useTimePreview";

const LONG_PRESS_DURATION_MS = 450;
// A drag starts beyond this distance; within it a touch is a tap or a long press.
const DRAG_THRESHOLD = 10;

type ArcControlProps = {
  ref: Ref<View>;
  geometry: ArcGeometry;
  label: string;
  valueText: string;
  preview: TimePreview;
  onOpenDetails: () => void;
  onOpenFact: () => void;
};

/** The touch area of the sky: a tap, a long press and a drag, each with an accessibility action. */
export function ArcControl({
  ref,
  geometry,
  label,
  valueText,
  preview,
  onOpenDetails,
  onOpenFact,
}: ArcControlProps): ReactElement {
  const { t } = useTranslation("main");

  // These gestures only set React state, so their callbacks run on the JavaScript thread.
  const drag = Gesture.Pan()
    .withTestId(TEST_IDS.arcGestures.drag)
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(({ x }) => preview.moveTo(findArcPosition(geometry, x)))
    .onUpdate(({ x }) => preview.moveTo(findArcPosition(geometry, x)))
    .onEnd(() => preview.end());
  const longPress = Gesture.LongPress()
    .withTestId(TEST_IDS.arcGestures.longPress)
    .runOnJS(true)
    .minDuration(LONG_PRESS_DURATION_MS)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(() => onOpenFact());
  const tap = Gesture.Tap()
    .withTestId(TEST_IDS.arcGestures.tap)
    .runOnJS(true)
    .maxDuration(LONG_PRESS_DURATION_MS)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(() => onOpenDetails());

  const endPreviewAction = { name: "endPreview", label: t("preview.end"), onAction: preview.end };

  const adjustableProps = useAdjustableProps({
    label,
    hint: t("arc.hint"),
    valueText,
    onAdjust: preview.step,
    otherActions: [
      { name: "activate", label: t("arc.openDetails"), onAction: onOpenDetails },
      { name: "openFact", label: t("arc.openFact"), onAction: onOpenFact },
      ...(preview.previewMs === null ? [] : [endPreviewAction]),
    ],
  });

  return (
    <GestureDetector gesture={Gesture.Race(drag, longPress, tap)}>
      <View collapsable={false} className="flex-1">
        <View
          ref={ref}
          testID={TEST_IDS.main.arc}
          className="flex-1"
          // VoiceOver delivers a double tap here; TalkBack sends the "activate" action.
          onAccessibilityTap={onOpenDetails}
          {...adjustableProps}
        />
      </View>
    </GestureDetector>
  );
}
