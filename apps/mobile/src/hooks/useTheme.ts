import { THEMES, type Theme } from "@noonmark/domain";

import { useSetting } from "./useSetting";

export function useTheme(): Theme {
  return THEMES[useSetting("themeId")];
}
