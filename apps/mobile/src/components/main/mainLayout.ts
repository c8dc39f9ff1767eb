import { clamp } from "@noonmark/domain";
import type { EdgeInsets, Rect } from "react-native-safe-area-context";

import type { ArcGeometry } from "../sky/arcGeometry";

// The design is drawn for this screen; the other lengths are at that size.
const DESIGN_SIZE = { width: 390, height: 844 };
const HORIZON_FRACTION = 0.38;
const ARC_INSET = 44;
const ARC_HEIGHT = 150;
const MARKER_RADIUS = 15;
const COUNTDOWN_FONT_SIZE = 76;
const MAX_PAGER_HEIGHT = 200;
const MIN_PAGER_HEIGHT = 128;
const HEADER_HEIGHT = 48;
/** The solar labels, the countdown's caption, the page indicator and the least gaps between them. */
const OTHER_GROUND_CONTENT_HEIGHT = 144;
const MAX_CONTENT_WIDTH = 620;
const MAX_SCALE = 1.45;
const MAX_PROGRESS_TEXT_SCALE = 1.2;

export type MainLayout = {
  width: number;
  contentWidth: number;
  arc: ArcGeometry;
  markerRadius: number;
  countdownFontSize: number;
  pagerHeight: number;
  progressScale: number;
};

export function getMainLayout(
  { width, height }: Rect,
  insets: EdgeInsets,
  fontScale: number,
  horizonFraction: number = HORIZON_FRACTION,
): MainLayout {
  const contentWidth = Math.min(width, MAX_CONTENT_WIDTH);
  const widthScale = contentWidth / DESIGN_SIZE.width;
  const screenScale = clamp(Math.min(widthScale, height / DESIGN_SIZE.height), 1, MAX_SCALE);
  const horizonY = Math.round(height * horizonFraction);
  const markerRadius = MARKER_RADIUS * screenScale;
  const arcInset = (width - contentWidth) / 2 + ARC_INSET * Math.min(1, widthScale);
  const arcSpace = horizonY - insets.top - HEADER_HEIGHT - 2 * markerRadius;

  // The digits span most of the width, so they follow the screen and not the text size.
  const isShortScreen = height < 600;
  const countdownFontSize = Math.floor(
    COUNTDOWN_FONT_SIZE * Math.min(widthScale, isShortScreen ? 0.78 : screenScale),
  );
  const groundHeight = height - horizonY - insets.bottom;
  const pagerSpace = groundHeight - OTHER_GROUND_CONTENT_HEIGHT - countdownFontSize * 1.26;

  return {
    width,
    contentWidth,
    arc: {
      left: arcInset,
      right: width - arcInset,
      horizonY,
      height: Math.min(ARC_HEIGHT * Math.max(1, widthScale), arcSpace),
    },
    markerRadius,
    countdownFontSize,
    pagerHeight: Math.floor(clamp(pagerSpace, MIN_PAGER_HEIGHT, MAX_PAGER_HEIGHT * screenScale)),
    progressScale: Math.max(screenScale, Math.min(fontScale, MAX_PROGRESS_TEXT_SCALE * widthScale)),
  };
}
