import {
  localizePlace,
  type Place,
  resolveDestination,
  resolveLocalSolarLocation,
  type SolarLocation,
} from "@noonmark/domain";
import { useMemo } from "react";

import { useLocale } from "../contexts/LocaleContext";
import { useServices } from "../contexts/ServicesContext";
import { useObservable } from "./useObservable";
import { useSetting } from "./useSetting";

function useLocalizedPlace(place: Place | null): Place | null {
  const { language } = useLocale();
  return useMemo(() => place && localizePlace(place, language), [place, language]);
}

export function useDestination(): Place | null {
  return useLocalizedPlace(resolveDestination(useSetting("destination")));
}

export function useManualSolarPlace(): Place | null {
  return useLocalizedPlace(useSetting("manualSolarPlace"));
}

/** Returns the location of the user's own sun, whatever the destination. */
export function useLocalSolarLocation(): SolarLocation | null {
  const { position } = useObservable(useServices().locationStore.state);
  const manualSolarPlace = useManualSolarPlace();
  const lastKnownLocation = useSetting("lastKnownLocation");
  return useMemo(
    () => resolveLocalSolarLocation(position, { manualSolarPlace, lastKnownLocation }),
    [position, manualSolarPlace, lastKnownLocation],
  );
}

export type ActiveLocation = { timeZone: string; location: SolarLocation | null };

/** Returns the zone and the location that Main follows: the destination's when one is set. */
export function useActiveLocation(): ActiveLocation {
  const deviceTimeZone = useObservable(useServices().clockStore.locale).timeZone;
  const destination = useDestination();
  const localLocation = useLocalSolarLocation();
  return useMemo(
    () =>
      destination
        ? {
            timeZone: destination.tz,
            location: { source: "destination", coordinates: destination, place: destination },
          }
        : { timeZone: deviceTimeZone, location: localLocation },
    [destination, deviceTimeZone, localLocation],
  );
}
