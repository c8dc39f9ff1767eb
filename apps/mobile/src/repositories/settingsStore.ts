import { parseStoredSettings, type Settings } from "@noonmark/domain";
import type { KeyValueStorage } from "@noonmark/platform";

import { createObservable, type Observable } from "../stores/observable";
import { createSerialTask } from "../stores/serialTask";

export const SETTINGS_STORAGE_KEY = "noonmark.settings";

/** The function form derives a nested field from the current settings. */
type SettingsUpdate = Partial<Settings> | ((settings: Settings) => Partial<Settings>);

export type SettingsStore = {
  settings: Observable<Settings>;
  /** True while changes exist only in memory because a read or a write failed. */
  hasUnsavedChanges: Observable<boolean>;
  /** Reads the record unless a read has succeeded, then writes unsaved changes. Never rejects. */
  synchronize: () => Promise<void>;
  /** Applies `update` in memory at once and saves it in the background. */
  update: (update: SettingsUpdate) => void;
  /** False until a read has succeeded. */
  isRead: () => boolean;
  /** False while `field` holds its default only because no read has succeeded. */
  isFieldKnown: (field: keyof Settings) => boolean;
};

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  const settings = createObservable(parseStoredSettings(null).settings);
  const hasUnsavedChanges = createObservable(false);
  /** null until a read has succeeded. Nothing is written before that. */
  let record: Record<string, unknown> | null = null;
  let updatesBeforeRead: SettingsUpdate[] = [];
  let isDirty = false;

  function resolveChanges(update: SettingsUpdate, current: Settings): Partial<Settings> {
    return typeof update === "function" ? update(current) : update;
  }

  async function readRecord(): Promise<void> {
    const stored = parseStoredSettings(await storage.get(SETTINGS_STORAGE_KEY));
    let changes: Partial<Settings> = {};
    for (const update of updatesBeforeRead) {
      changes = { ...changes, ...resolveChanges(update, { ...stored.settings, ...changes }) };
    }
    updatesBeforeRead = [];
    record = { ...stored.record, ...changes };
    isDirty ||= stored.isMigrated;
    settings.set({ ...stored.settings, ...changes });
  }

  async function writeRecord(): Promise<void> {
    const writtenRecord = record;
    await storage.set(SETTINGS_STORAGE_KEY, JSON.stringify(writtenRecord));
    isDirty = record !== writtenRecord;
  }

  const synchronize = createSerialTask(async () => {
    try {
      if (!record) {
        await readRecord();
      }
      if (isDirty) {
        await writeRecord();
      }
      hasUnsavedChanges.set(false);
    } catch {
      hasUnsavedChanges.set(isDirty);
    }
  });

  return {
    settings,
    hasUnsavedChanges,
    synchronize,
    update(update) {
      const changes = resolveChanges(update, settings.get());
      if (record) {
        record = { ...record, ...changes };
      } else {
        updatesBeforeRead.push(update);
      }
      isDirty = true;
      settings.set({ ...settings.get(), ...changes });
      void synchronize();
    },
    isRead: () => record !== null,
    isFieldKnown: (field) =>
      record !== null ||
      updatesBeforeRead.some((update) => field in resolveChanges(update, settings.get())),
  };
}
