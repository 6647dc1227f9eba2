import * as v from 'valibot';
import { createSuccess } from '@/core/result';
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
