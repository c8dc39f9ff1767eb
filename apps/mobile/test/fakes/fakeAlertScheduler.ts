import type { AlertScheduler, PendingAlert, PermissionStatus } from "@noonmark/platform";

export type FakeAlertScheduler = AlertScheduler & {
  pending: Map<string, PendingAlert>;
  channelName: string | null;
  permission: PermissionStatus;
  /** The user's answer when the prompt is shown. */
  promptAnswer: PermissionStatus;
  /** Awaited before each alert is added, so that a test can delay it or make it fail. */
  beforeSchedule: (id: string) => Promise<void>;
};

export function createFakeAlertScheduler(): FakeAlertScheduler {
  const fake: FakeAlertScheduler = {
    pending: new Map(),
    channelName: null,
    permission: "undetermined",
    promptAnswer: "granted",
    beforeSchedule: async () => {},
    async configureChannel(channelName) {
      fake.channelName = channelName;
    },
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === "undetermined") {
        fake.permission = fake.promptAnswer;
      }
      return fake.permission;
    },
    async schedule(id, date, title, body) {
      await fake.beforeSchedule(id);
      fake.pending.set(id, { id, fireMs: date.getTime(), title, body });
    },
    async cancel(ids) {
      for (const id of ids) {
        fake.pending.delete(id);
      }
    },
    listPending: async () =>
      [...fake.pending.values()].sort((first, second) => first.fireMs - second.fireMs),
  };
  return fake;
}
