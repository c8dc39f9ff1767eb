export type LiveCountdownStatus =
  "started" | "disabledBySystem" | "permissionDenied" | "unsupported" | "failed";

export type LiveCountdown = {
  /** Replaces any running countdown. Its text and colors come from the stored widget snapshot. */
  start: (endDate: Date) => Promise<LiveCountdownStatus>;
  end: () => Promise<void>;
  /** Returns true once after the user has pressed the stop action of the Android notification. */
  consumeStopRequest: () => Promise<boolean>;
};

export type WidgetStore = {
  /** Stores a serialized WidgetSnapshot and reloads the widgets. */
  write: (snapshotJson: string) => Promise<void>;
};
