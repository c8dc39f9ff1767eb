import { z } from "zod/v3";

import { migrateVersion1 } from "./migrateVersion1";
import { SETTINGS_SCHEMA_VERSION, type Settings } from "./settings";
import { settingsSchema } from "./settingsSchema";

export type StoredSettings = {
  settings: Settings;
  /** The record that changes are merged into before a write. It keeps fields of newer versions. */
  record: Record<string, unknown>;
  isMigrated: boolean;
};

const recordSchema = z.record(z.string(), z.unknown());

function parseRecord(storedJson: string | null): Record<string, unknown> {
  try {
    return recordSchema.parse(JSON.parse(storedJson ?? "{}"));
  } catch {
    return {};
  }
}

export function parseStoredSettings(storedJson: string | null): StoredSettings {
  const storedRecord = parseRecord(storedJson);
  const isMigrated = storedRecord.schemaVersion === 1;
  const record = isMigrated ? migrateVersion1(storedRecord) : storedRecord;
  const settings = settingsSchema.parse(record);
  // A value that is invalid here, such as an added theme, can be valid in the version that wrote it.
  const isFromNewerVersion = settings.schemaVersion > SETTINGS_SCHEMA_VERSION;
  return {
    settings,
    record: isFromNewerVersion ? { ...settings, ...record } : { ...record, ...settings },
    isMigrated,
  };
}

/** Migrates and validates a stored record. Never throws: invalid fields get their defaults. */
export function parseSettings(storedJson: string | null): Settings {
  return parseStoredSettings(storedJson).settings;
}
