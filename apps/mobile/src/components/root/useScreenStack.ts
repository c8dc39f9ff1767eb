import { useCallback, useEffect, useMemo, useState } from "react";
import { Keyboard } from "react-native";

import type { Navigation, Route } from "../../contexts/NavigationContext";
import { useServices } from "../../contexts/ServicesContext";

/** `closingRoute` has left the stack and stays mounted until it has slid out. */
type StackState = { routes: Route[]; closingRoute: Route | null };

type ScreenStackState = StackState & { navigation: Navigation; removeClosingRoute: () => void };

export function useScreenStack(): ScreenStackState {
  const { backButton } = useServices().adapters;
  const [state, setState] = useState<StackState>({ routes: [], closingRoute: null });

  const navigation = useMemo<Navigation>(() => {
    function closeTopRoute(getRemainingRoutes: (routes: Route[]) => Route[]): void {
      Keyboard.dismiss();
      setState(({ routes, closingRoute }) => ({
        routes: getRemainingRoutes(routes),
        closingRoute: routes[routes.length - 1] ?? closingRoute,
      }));
    }
    return {
      // A second tap during the transition must not push the same screen twice.
      push: (route) =>
        setState((current) =>
          current.routes.includes(route)
            ? current
            : { routes: [...current.routes, route], closingRoute: null },
        ),
      pop: () => closeTopRoute((routes) => routes.slice(0, -1)),
      popToMain: () => closeTopRoute(() => []),
    };
  }, []);

  const canGoBack = state.routes.length > 0;
  useEffect(
    () =>
      backButton.subscribe(() => {
        if (canGoBack) {
          navigation.pop();
        }
        return canGoBack;
      }),
    [backButton, canGoBack, navigation],
  );

  const removeClosingRoute = useCallback(
    () => setState(({ routes }) => ({ routes, closingRoute: null })),
    [],
  );

  return { ...state, navigation, removeClosingRoute };
}
