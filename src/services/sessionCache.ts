import type { KeyValueStore } from '../device/keyValueStore';
import type { Profile } from '../models/session';

const KEY_PREFIX = 'cache|';

/** Storage for one employee's data from one server. */
export type SessionCache = Omit<KeyValueStore, 'getAllKeys'> & {
  keyPrefix: string;
  /** Ignores later writes, so that a response still in flight at sign-out is not stored. */
  close: () => void;
};

export function openSessionCache(
  store: KeyValueStore,
  serverUrl: string,
  profile: Profile,
): SessionCache {
  const keyPrefix = `${KEY_PREFIX}${serverUrl}|${profile.company.id}|${profile.id}|`;
  let isClosed = false;
  return {
    keyPrefix,
    getItem: key => store.getItem(keyPrefix + key),
    removeItem: key => store.removeItem(keyPrefix + key),
    async setItem(key, value) {
      if (!isClosed) {
        await store.setItem(keyPrefix + key, value);
      }
    },
    close() {
      isClosed = true;
    },
  };
}

/** Removes the cached data of every employee, except that of `retainedCache`. */
export async function clearSessionCaches(
  store: KeyValueStore,
  retainedCache?: SessionCache,
): Promise<void> {
  const keys = (await store.getAllKeys()).filter(
    key =>
      key.startsWith(KEY_PREFIX) &&
      !(retainedCache && key.startsWith(retainedCache.keyPrefix)),
  );
  await Promise.all(keys.map(key => store.removeItem(key)));
}
