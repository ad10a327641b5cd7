export function getRequestKey(requestId: string) {
  return ['requests', 'detail', requestId] as const;
}
