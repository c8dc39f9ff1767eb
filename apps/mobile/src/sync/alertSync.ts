import { type AlertRule, type PlannedAlert, planAlerts } from "@noonmark/domain";
import { createFormatter, createI18n, MESSAGES } from "@noonmark/i18n";
import type { PermissionStatus } from "@noonmark/platform";

import { createObservable, type Observable, setIfChanged } from "../stores/observable";
import { createSerialTask } from "../stores/serialTask";
import { createAlertContent } from "./alertContent";
import { readSyncContext, type SyncContext, type SyncDependencies } from "./syncContext";

type AlertSyncStatus = {
  /** null until the first run has read it. */
  permission: PermissionStatus | null;
  areExactAlarmsAllowed: boolean;
  /** True when the last run could not schedule every planned alert. */
  hasFailure: boolean;
};

export type AlertSync = {
  status: Observable<AlertSyncStatus>;
  /** Makes the pending alerts match the current rules. Never rejects. */
  reschedule: () => Promise<void>;
  /** Shows the notification prompt if the system allows it, then reschedules. */
  requestPermission: () => Promise<PermissionStatus>;
};

function assignScheduledIds(rules: AlertRule[], scheduledAlerts: PlannedAlert[]): AlertRule[] {
  return rules.map((rule) => ({
    ...rule,
    scheduledIds: scheduledAlerts.filter(({ event }) => event === rule.event).map(({ id }) => id),
  }));
}

export function createAlertSync(dependencies: SyncDependencies): AlertSync {
  const { settingsStore } = dependencies;
  const { alertScheduler, exactAlarms } = dependencies.adapters;
  const status = createObservable<AlertSyncStatus>({
    permission: null,
    areExactAlarmsAllowed: true,
    hasFailure: false,
  });

  function updateStatus(changes: Partial<AlertSyncStatus>): void {
    setIfChanged(status, { ...status.get(), ...changes });
  }

  function configureChannel({ language }: SyncContext): Promise<void> {
    return alertScheduler.configureChannel(MESSAGES[language].alerts.notification.channel);
  }

  async function cancelUnplannedAlerts(plan: PlannedAlert[]): Promise<void> {
    const pendingIds = (await alertScheduler.listPending()).map(({ id }) => id);
    await alertScheduler.cancel(pendingIds.filter((id) => !plan.some((alert) => alert.id === id)));
  }

  /** Schedules listed alerts again too: on Android a listed alert may have lost its alarm. */
  async function scheduleAlerts(
    plan: PlannedAlert[],
    context: SyncContext,
  ): Promise<PlannedAlert[]> {
    const i18n = createI18n(context.language);
    const t = i18n.getFixedT(null, "alerts");
    const options = { t, formatter: createFormatter(i18n, context), timeZone: context.timeZone };
    const results = await Promise.allSettled(
      plan.map((alert, index) => {
        const isLast = index === plan.length - 1;
        const { title, body } = createAlertContent(alert, { ...options, isLast });
        return alertScheduler.schedule(alert.id, new Date(alert.fireMs), title, body);
      }),
    );
    return plan.filter((_, index) => results[index]?.status === "fulfilled");
  }

  function saveScheduledIds(scheduledAlerts: PlannedAlert[]): void {
    const rules = settingsStore.settings.get().alerts;
    if (JSON.stringify(assignScheduledIds(rules, scheduledAlerts)) !== JSON.stringify(rules)) {
      settingsStore.update(({ alerts }) => ({
        alerts: assignScheduledIds(alerts, scheduledAlerts),
      }));
    }
  }

  async function applyRules(): Promise<void> {
    const permission = await alertScheduler.getPermission();
    updateStatus({ permission, areExactAlarmsAllowed: exactAlarms.isAllowed() });
    // After a failed read the default rules would cancel the user's alerts.
    if (!settingsStore.isFieldKnown("alerts")) {
      return;
    }

    const context = readSyncContext(dependencies);
    const { settings, coordinates, nowMs } = context;
    const canSchedule = permission === "granted" && coordinates !== null;
    const plan = canSchedule ? planAlerts({ rules: settings.alerts, coordinates, nowMs }) : [];
    // The steps are independent: a failure in one must not keep an old alert or lose a new one.
    const results = await Promise.allSettled([
      configureChannel(context),
      cancelUnplannedAlerts(plan),
    ]);
    const scheduledAlerts = await scheduleAlerts(plan, context);
    saveScheduledIds(scheduledAlerts);
    const hasFailedStep = results.some((result) => result.status === "rejected");
    updateStatus({ hasFailure: hasFailedStep || scheduledAlerts.length < plan.length });
  }

  const reschedule = createSerialTask(() =>
    applyRules().catch(() => updateStatus({ hasFailure: true })),
  );

  async function requestPermission(): Promise<PermissionStatus> {
    // Android 13 shows its prompt only when a channel exists.
    const permission = await configureChannel(readSyncContext(dependencies))
      .then(alertScheduler.requestPermission)
      .catch((): PermissionStatus => "denied");
    updateStatus({ permission });
    void reschedule();
    return permission;
  }

  return { status, reschedule, requestPermission };
}
