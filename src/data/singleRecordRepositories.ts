import * as v from 'valibot';
import { createFailure, createSuccess, type Result } from '@/core/result';
import { THEME_CHOICES, type Settings } from '@/domain/settings';
import { SLEEP_MINUTE_OPTIONS } from '@/domain/sleepTimer';
import {
  kpSchema,
  windDensitySchema,
  windSpeedSchema,
  type SpaceWeather,
} from '@/domain/spaceWeather';
import { SETTINGS_KEY, SPACE_WEATHER_KEY } from './keys';
import { encodeRecord, timestampSchema, type RecordSchema } from './recordCodec';
import { readRecord, type ReadError } from './recordReader';
import { writeRecord } from './recordWriter';
import type { StorageQueue, StorageResult } from './storageQueue';

const settingsSchema: RecordSchema<Settings> = v.object({
  theme: v.picklist(THEME_CHOICES),
  defaultSleepMin: v.picklist(SLEEP_MINUTE_OPTIONS),
  lockEnabled: v.boolean(),
});

const spaceWeatherSchema: RecordSchema<SpaceWeather> = v.object({
  kp: kpSchema,
  kpTime: timestampSchema,
  windSpeed: windSpeedSchema,
  windDensity: windDensitySchema,
  windTime: timestampSchema,
  fetchedAt: timestampSchema,
});

export interface SingleRecordRepository<Value> {
  loadRecord: () => Promise<StorageResult<Value, ReadError>>;
  saveRecord: (value: Value) => Promise<StorageResult<Value>>;
  /** Reads the stored record, passes the outcome to `change` and writes the result, in one task. */
  updateRecord: (
    change: (stored: Result<Value, ReadError>) => Value,
  ) => Promise<StorageResult<Value>>;
}

function createRepository<Value extends object>(
  { enqueueTask }: StorageQueue,
  key: string,
  schema: RecordSchema<Value>,
): SingleRecordRepository<Value> {
  return {
    loadRecord: () => enqueueTask((storage) => readRecord(storage, key, schema)),
    saveRecord: (value) =>
      enqueueTask(async (storage) => {
        await storage.setItem(key, encodeRecord(value));
        return createSuccess(value);
      }),
    updateRecord: (change) =>
      enqueueTask(async (storage) => {
        const stored = await readRecord(storage, key, schema).catch(() =>
          createFailure('unreadable'),
        );
        const value = change(stored);
        const json = encodeRecord(value);
        // An unreadable record has no value to roll back to, and a failed write must not remove it.
        if (!stored.ok && stored.error === 'unreadable') await storage.setItem(key, json);
        else await writeRecord(storage, key, json, stored.ok ? stored.value : null);
        return createSuccess(value);
      }),
  };
}

export function createSettingsRepository(queue: StorageQueue): SingleRecordRepository<Settings> {
  return createRepository(queue, SETTINGS_KEY, settingsSchema);
}

export function createSpaceWeatherRepository(
  queue: StorageQueue,
): SingleRecordRepository<SpaceWeather> {
  return createRepository(queue, SPACE_WEATHER_KEY, spaceWeatherSchema);
}
