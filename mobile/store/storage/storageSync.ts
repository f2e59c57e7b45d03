import type { Dispatch } from '@reduxjs/toolkit';
import PQueue from 'p-queue';
import type { Services } from '@/services/types';
import { noticeShown } from '../slices/notices';
import type { RootState } from '../types';
import { clearSavedResults } from './savedResults';
import { storedKeys, type StoredKey } from './storedKeys';
import { getStorageKey, parseStoredText, writeStoredValue } from './storedValues';

interface StoreAccess {
  dispatch: Dispatch;
  getState: () => RootState;
}

export interface StorageSync {
  /** Reads each key that has not been read yet, then writes each key whose state has changed. */
  synchronize: (store: StoreAccess) => Promise<void>;
}

/**
 * A key is never written before it has been read and merged into the state, so neither an early
 * change nor a failed read can overwrite stored data. A failed step is repeated by the next call.
 */
export function createStorageSync(services: Services): StorageSync {
  const queue = new PQueue({ concurrency: 1 });
  const storedJsonByName = new Map<string, string>();
  const corruptTextByName = new Map<string, string>();

  async function readKey(key: StoredKey, store: StoreAccess): Promise<void> {
    const text = await services.storage.getItem(getStorageKey(key.name));
    if (text === null) {
      storedJsonByName.set(key.name, JSON.stringify(key.initialValue));
      return;
    }

    const value = parseStoredText(text);
    const { action, isIntact } = key.restore(value, store.getState());
    if (action) store.dispatch(action);
    if (!isIntact) {
      corruptTextByName.set(key.name, text);
      store.dispatch(noticeShown({ messageKey: 'notices.storageCorrupt' }));
    }
    storedJsonByName.set(key.name, isIntact ? JSON.stringify(value) : '');
  }

  async function writeWithEviction(write: () => Promise<void>): Promise<void> {
    try {
      await write();
    } catch {
      // Storage may be full. The saved results are its largest value, and can be fetched again.
      await clearSavedResults(services);
      await write();
    }
  }

  async function backUpCorruptText(key: StoredKey): Promise<void> {
    const text = corruptTextByName.get(key.name);
    if (text === undefined) return;
    const backupKey = `${getStorageKey(key.name)}.corrupt.${services.clock.getNowMs()}`;
    await writeWithEviction(() => services.storage.setItem(backupKey, text));
    corruptTextByName.delete(key.name);
  }

  async function writeKey(key: StoredKey, store: StoreAccess): Promise<void> {
    const value = key.select(store.getState());
    const json = JSON.stringify(value);
    if (json === storedJsonByName.get(key.name)) return;

    await writeWithEviction(() => writeStoredValue(services, key.name, value));
    storedJsonByName.set(key.name, json);
  }

  async function synchronizeKey(key: StoredKey, store: StoreAccess): Promise<void> {
    if (!storedJsonByName.has(key.name)) await readKey(key, store);
    await backUpCorruptText(key);
    await writeKey(key, store);
  }

  async function synchronizeAllKeys(store: StoreAccess): Promise<void> {
    const outcomes = await Promise.allSettled(storedKeys.map((key) => synchronizeKey(key, store)));
    if (outcomes.some((outcome) => outcome.status === 'rejected')) {
      store.dispatch(noticeShown({ messageKey: 'notices.storageFailed' }));
    }
  }

  return { synchronize: (store) => queue.add(() => synchronizeAllKeys(store)) };
}
