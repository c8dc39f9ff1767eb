import { useEffect } from "react";

import { useServices } from "../contexts/ServicesContext";

/** Has the screen reader speak `message` when it first appears and whenever it changes. */
export function useAnnouncement(message: string | null): void {
  const { screenReader } = useServices().adapters;
  useEffect(() => {
    if (message !== null) {
      screenReader.announce(message);
    }
  }, [screenReader, message]);
}
