import type { Coordinates } from "@noonmark/domain";

/** The smallest top inset of a phone. */
const STATUS_BAR_HEIGHT = 20;

export type PreviewParameters = {
  startMs: number | null;
  speed: number;
  timeZone: string;
  languageTags: string[];
  position: Coordinates | null;
  location: string | null;
  notifications: string | null;
  geocoder: string | null;
  exactAlarms: string | null;
  liveCountdown: string | null;
  storage: string | null;
  fontScale: number;
  insets: { top: number; bottom: number };
};

export function readPreviewParameters(search: string): PreviewParameters {
  const query = new URLSearchParams(search);
  const now = query.get("now");
  const locale = query.get("locale");
  const [top = STATUS_BAR_HEIGHT, bottom = 0] = query.get("insets")?.split(",").map(Number) ?? [];
  return {
    startMs: now === null ? null : Date.parse(now),
    speed: Number(query.get("speed") ?? 1),
    timeZone: query.get("tz") ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
    languageTags: locale === null ? [...navigator.languages] : [locale],
    position: query.has("lat")
      ? { lat: Number(query.get("lat")), lon: Number(query.get("lon")) }
      : null,
    location: query.get("location"),
    notifications: query.get("notifications"),
    geocoder: query.get("geocoder"),
    exactAlarms: query.get("exactAlarms"),
    liveCountdown: query.get("liveCountdown"),
    storage: query.get("storage"),
    fontScale: Number(query.get("fontScale") ?? 1),
    insets: { top, bottom },
  };
}
