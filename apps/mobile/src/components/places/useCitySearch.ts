import { mergeSearchResults, type Place, searchCatalog } from "@noonmark/domain";
import { useEffect, useMemo, useState } from "react";

import { useLocale } from "../../contexts/LocaleContext";
import { useServices } from "../../contexts/ServicesContext";

const DEBOUNCE_MS = 300;
const MIN_ONLINE_QUERY_LENGTH = 2;

export type SearchStatus = "searching" | "offline" | "complete";

type CitySearch = { places: Place[]; status: SearchStatus };

/** `places` is null when the geocoder failed. */
type GeocoderReply = { query: string; places: Place[] | null };

/** Returns catalog matches at once, and adds the geocoder's when typing has paused. */
export function useCitySearch(query: string): CitySearch {
  const { language } = useLocale();
  const { clock, geocoder } = useServices().adapters;
  const [reply, setReply] = useState<GeocoderReply | null>(null);
  const catalogPlaces = useMemo(() => searchCatalog(query, language), [query, language]);
  const searchesOnline = [...query].length >= MIN_ONLINE_QUERY_LENGTH;

  useEffect(() => {
    if (!searchesOnline) {
      return;
    }
    const controller = new AbortController();
    async function searchOnline(): Promise<void> {
      const places = await geocoder.search(query, language, controller.signal).catch(() => null);
      if (!controller.signal.aborted) {
        setReply({ query, places });
      }
    }
    const cancelTimer = clock.startTimer(() => void searchOnline(), DEBOUNCE_MS);
    return () => {
      cancelTimer();
      controller.abort();
    };
  }, [clock, geocoder, query, language, searchesOnline]);

  if (!searchesOnline) {
    return { places: catalogPlaces, status: "complete" };
  }
  if (reply?.query !== query) {
    return { places: catalogPlaces, status: "searching" };
  }
  return reply.places
    ? { places: mergeSearchResults(catalogPlaces, reply.places), status: "complete" }
    : { places: catalogPlaces, status: "offline" };
}
