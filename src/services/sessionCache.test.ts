import { createMemoryKeyValueStore } from '../../test/fakes/createMemoryKeyValueStore';
import { clearSessionCaches, openSessionCache } from './sessionCache';

const SERVER_URL = 'https://hr.factory.example';
const PROFILE = { id: 'mei', company: { id: 'north' } };
const COLLEAGUE = { ...PROFILE, id: 'tom' };

let store;
let cache;

beforeEach(async () => {
  store = createMemoryKeyValueStore({ printers: '[]' });
  cache = openSessionCache(store, SERVER_URL, PROFILE);
  await cache.setItem('queries', 'cached');
});

test.each([
  ['employee', SERVER_URL, COLLEAGUE],
  ['company', SERVER_URL, { ...PROFILE, company: { id: 'south' } }],
  ['server', 'https://other.example', PROFILE],
])('hides data from another %s', async (_, serverUrl, profile) => {
  const otherCache = openSessionCache(store, serverUrl, profile);

  expect(await otherCache.getItem('queries')).toBeNull();
});

test('clearing removes cached data and keeps saved printers', async () => {
  await clearSessionCaches(store);

  expect(await store.getAllKeys()).toEqual(['printers']);
});

test('clearing keeps only the retained cache', async () => {
  const colleagueCache = openSessionCache(store, SERVER_URL, COLLEAGUE);
  await colleagueCache.setItem('queries', 'cached');

  await clearSessionCaches(store, cache);

  expect(await cache.getItem('queries')).toBe('cached');
  expect(await colleagueCache.getItem('queries')).toBeNull();
});

test('ignores a write after closing', async () => {
  cache.close();
  await cache.setItem('templates', 'late response');

  expect(await cache.getItem('templates')).toBeNull();
});
