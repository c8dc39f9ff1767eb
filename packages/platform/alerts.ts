import type { PermissionStatus } from "./location";

export type PendingAlert = { id: string; fireMs: number; title: string; body: string };

export type AlertScheduler = {
  /** Creates or renames the Android notification channel. Must precede the other calls. */
  configureChannel: (channelName: string) => Promise<void>;
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  schedule: (id: string, date: Date, title: string, body: string) => Promise<void>;
  cancel: (ids: string[]) => Promise<void>;
  listPending: () => Promise<PendingAlert[]>;
};

export type ExactAlarmAccess = {
  /** False only on Android 12 and later without the "Alarms & reminders" permission. */
  isAllowed: () => boolean;
  openSettings: () => void;
};
