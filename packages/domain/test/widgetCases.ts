import type { Coordinates } from "../places/place";
import type { Language } from "../settings/language";
import widgetCases from "./fixtures/widget_cases.json";

/** A snapshot written at one instant and viewed at another. Solar values are from astronomy-engine. */
type WidgetCase = {
  name: string;
  writtenAt: string;
  timeZone: string;
  coordinates: Coordinates | null;
  language: Language;
  uses24HourClock: boolean;
  viewedAt: string;
  viewedTimeZone: string;
  expected: {
    remainingSeconds: number;
    /** null for the countdown-only layout. */
    sky: {
      body: "sun" | "moon";
      position: number;
      /** null by day, and at new moon. */
      moonLitSide: "left" | "right" | null;
      nextEventAt: string;
      label: string;
      value: string;
    } | null;
  };
};

export const WIDGET_CASES = widgetCases as WidgetCase[];
