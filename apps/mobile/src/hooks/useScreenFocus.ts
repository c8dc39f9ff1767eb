import { type RefObject, useContext, useEffect, useRef } from "react";
import type { View } from "react-native";

import { IsScreenCoveredContext } from "../contexts/NavigationContext";
import { useServices } from "../contexts/ServicesContext";

// A screen reader ignores a focus request for a view that is still sliding in.
const FOCUS_DELAY_MS = 400;

/**
 * Moves the screen reader's focus to `ref` whenever its screen becomes the top one. The first screen
 * of the stack passes `isRoot`, because the system focuses it at launch.
 */
export function useScreenFocus(ref: RefObject<View | null>, { isRoot = false } = {}): void {
  const { clock, screenReader } = useServices().adapters;
  const isCovered = useContext(IsScreenCoveredContext);
  const needsFocusRef = useRef(!isRoot);

  useEffect(() => {
    needsFocusRef.current ||= isCovered;
    if (isCovered || !needsFocusRef.current) {
      return;
    }
    return clock.startTimer(() => ref.current && screenReader.focus(ref.current), FOCUS_DELAY_MS);
  }, [clock, screenReader, ref, isCovered]);
}
