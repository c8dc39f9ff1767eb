import type { SolarEventKind } from "@noonmark/domain";
import Sunrise from "lucide-react-native/icons/sunrise";
import Sunset from "lucide-react-native/icons/sunset";

import type { Glyph } from "../common/Icon";

export const SOLAR_EVENT_GLYPHS: Record<SolarEventKind, Glyph> = {
  sunrise: Sunrise,
  sunset: Sunset,
};
