import { createContext } from "react";

import { useRequiredContext } from "../hooks/useRequiredContext";

/** The screens that can be pushed over Main. */
export type Route = "settings" | "alerts" | "destination" | "manualCity" | "about" | "licenses";

export type Navigation = {
  push: (route: Route) => void;
  pop: () => void;
  popToMain: () => void;
};

export const NavigationContext = createContext<Navigation | null>(null);

/** True while another screen covers the one that reads it. */
export const IsScreenCoveredContext = createContext(false);

export function useNavigation(): Navigation {
  return useRequiredContext(NavigationContext, "NavigationContext");
}
