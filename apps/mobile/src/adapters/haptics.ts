import type { Haptics } from "@noonmark/platform";
import {
  AndroidHaptics,
  ImpactFeedbackStyle,
  impactAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from "expo-haptics";
import { Platform } from "react-native";

export function createHaptics(): Haptics {
  // The Android call follows the system's touch feedback setting and needs no VIBRATE permission.
  if (Platform.OS === "android") {
    return {
      playSelection: () => void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
      playImpact: () => void performAndroidHapticsAsync(AndroidHaptics.Long_Press),
    };
  }
  return {
    playSelection: () => void selectionAsync(),
    playImpact: () => void impactAsync(ImpactFeedbackStyle.Light),
  };
}
