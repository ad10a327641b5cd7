import { decodeLatin1 } from '../bytes';

const MAX_TEXT_LENGTH = 1024;

/** What a host says about itself. Each reply supplies a part. */
export type HostIdentity = {
  macAddresses?: string[];
  sysDescr?: string;
  hrDeviceDescr?: string;
  ieee1284Id?: string;
  makeAndModel?: string;
};

/** A UDP protocol that identifies hosts. None of them uses a print port. */
export type DiscoveryProtocol = {
  port: number;
  /** Sent to every address. */
  initialQuery: Uint8Array;
  /** Sent to each host that answers. */
  followUpQueries: Uint8Array[];
  /** Returns null when `reply` is not a valid reply of this protocol. */
  parseReply(reply: Uint8Array): HostIdentity | null;
};

export function mergeIdentities(
  current: HostIdentity,
  update: HostIdentity,
): HostIdentity {
  const macAddresses = new Set([
    ...(current.macAddresses ?? []),
    ...(update.macAddresses ?? []),
  ]);
  return { ...current, ...update, macAddresses: [...macAddresses] };
}

export function haveCommonMacAddress(
  first: HostIdentity,
  second: HostIdentity,
): boolean {
  return (
    first.macAddresses?.some(macAddress =>
      second.macAddresses?.includes(macAddress),
    ) ?? false
  );
}

/** Returns no address for a truncated, all-zero or multicast value. */
export function decodeMacAddresses(bytes: Uint8Array): string[] {
  if (
    bytes.length !== 6 ||
    bytes.every(byte => byte === 0) ||
    bytes[0] & 0x01
  ) {
    return [];
  }
  return [
    Array.from(bytes, byte => byte.toString(16).padStart(2, '0'))
      .join(':')
      .toUpperCase(),
  ];
}

/** Decodes a NUL-terminated field, and replaces everything but printable ASCII with a space. */
export function decodeText(bytes: Uint8Array): string {
  const [text] = decodeLatin1(bytes.subarray(0, MAX_TEXT_LENGTH)).split('\0');
  return text.replace(/[^ -~]+/g, ' ').trim();
}
