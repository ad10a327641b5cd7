/** Returns an ID that is unique on this phone. It is not secret: Hermes has no `crypto`. */
export function createUniqueId(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}
