import type {
  ExactAlarmAccess,
  Haptics,
  LiveCountdown,
  LiveCountdownStatus,
  WidgetStore,
} from "@noonmark/platform";

export type FakeLiveCountdown = LiveCountdown & {
  calls: ({ method: "start"; endMs: number } | { method: "end" })[];
  startStatus: LiveCountdownStatus;
  isStopRequested: boolean;
};

export function createFakeLiveCountdown(): FakeLiveCountdown {
  const fake: FakeLiveCountdown = {
    calls: [],
    startStatus: "started",
    isStopRequested: false,
    async start(endDate) {
      fake.calls.push({ method: "start", endMs: endDate.getTime() });
      return fake.startStatus;
    },
    async end() {
      fake.calls.push({ method: "end" });
    },
    async consumeStopRequest() {
      const wasRequested = fake.isStopRequested;
      fake.isStopRequested = false;
      return wasRequested;
    },
  };
  return fake;
}

export type FakeWidgetStore = WidgetStore & { snapshotJson: string | null; writeCount: number };

export function createFakeWidgetStore(): FakeWidgetStore {
  const fake: FakeWidgetStore = {
    snapshotJson: null,
    writeCount: 0,
    async write(snapshotJson) {
      fake.snapshotJson = snapshotJson;
      fake.writeCount++;
    },
  };
  return fake;
}

export type FakeExactAlarms = ExactAlarmAccess & { allowed: boolean; openSettingsCount: number };

export function createFakeExactAlarms(): FakeExactAlarms {
  const fake: FakeExactAlarms = {
    allowed: true,
    openSettingsCount: 0,
    isAllowed: () => fake.allowed,
    openSettings() {
      fake.openSettingsCount++;
    },
  };
  return fake;
}

export type FakeHaptics = Haptics & { played: ("selection" | "impact")[] };

export function createFakeHaptics(): FakeHaptics {
  const played: FakeHaptics["played"] = [];
  return {
    played,
    playSelection: () => void played.push("selection"),
    playImpact: () => void played.push("impact"),
  };
}
