import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** Part of every key on the device. A release that changes a stored shape raises it and migrates the old keys. */
const STORAGE_FORMAT_VERSION = 1;

export function getStorageKey(...segments: string[]): string {
  return ['dayroll', `v${STORAGE_FORMAT_VERSION}`, ...segments].join(':');
}

/** Stores each record of an account under its own key, since Android limits the size of one value. */
export class RecordStorage<Item extends { id: string }> {
  private readonly keyPrefix: string;

  constructor(
    accountId: string,
    collectionName: string,
    private readonly schema: z.ZodType<Item>,
  ) {
    this.keyPrefix = getStorageKey(accountId, collectionName, '');
  }

  async readRecords(): Promise<Item[]> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(this.keyPrefix));
    const entries = await AsyncStorage.multiGet(keys);
    return entries.flatMap(([, value]) => (value === null ? [] : [this.schema.parse(JSON.parse(value))]));
  }

  async writeRecords(records: Item[]): Promise<void> {
    if (records.length === 0) return;
    await AsyncStorage.multiSet(
      records.map((record) => [this.keyPrefix + record.id, JSON.stringify(record)]),
    );
  }

  async deleteRecords(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await AsyncStorage.multiRemove(ids.map((id) => this.keyPrefix + id));
  }
}

export async function deleteAccountRecords(accountId: string): Promise<void> {
  const keyPrefix = getStorageKey(accountId, '');
  await AsyncStorage.multiRemove(
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix)),
  );
}
