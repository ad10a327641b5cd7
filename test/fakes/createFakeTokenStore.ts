/** Set `failure` to make the next biometric checks end with that status. */
export function createFakeTokenStore({ biometryKind = null } = {}) {
  const store = {
    secret: null,
    failure: null,
    getBiometryKind: async () => biometryKind,
    async save(secret) {
      store.secret = store.failure ? store.secret : secret;
      return store.failure ?? 'saved';
    },
    async unlock() {
      if (store.secret === null) {
        return { status: 'missing' };
      }
      return store.failure
        ? { status: store.failure }
        : { status: 'unlocked', secret: store.secret };
    },
    async clear() {
      store.secret = null;
    },
  };
  return store;
}
