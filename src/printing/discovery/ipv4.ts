import type { LocalNetwork } from '../../device/networkMonitor';

const MAX_SCAN_ADDRESS_COUNT = 1024;
const SLASH_24_ADDRESS_COUNT = 256;

export type ScanRange = {
  /** Every host address in the range except the phone's own. */
  hosts: string[];
  broadcastAddress: string;
  /** The range in CIDR notation. */
  cidr: string;
  /** True when the subnet is larger than /22, so that only the phone's own /24 is covered. */
  isLimited: boolean;
};

/** Accepts dotted decimal without leading zeros, which some resolvers read as octal. */
export function isIpv4Address(text: string): boolean {
  const octets = text.split('.');
  return (
    octets.length === 4 &&
    octets.every(
      octet => /^(0|[1-9]\d{0,2})$/.test(octet) && Number(octet) <= 255,
    )
  );
}

export function parseIpv4(address: string): number {
  return address
    .split('.')
    .reduce((value, octet) => value * 256 + Number(octet), 0);
}

function formatIpv4(value: number): string {
  return [24, 16, 8, 0].map(shift => (value >>> shift) & 0xff).join('.');
}

export function getScanRange({
  ipAddress,
  subnetMask,
}: LocalNetwork): ScanRange {
  const ownAddress = parseIpv4(ipAddress);
  const subnetSize = 2 ** 32 - parseIpv4(subnetMask);
  const isLimited = subnetSize > MAX_SCAN_ADDRESS_COUNT;
  const rangeSize = isLimited ? SLASH_24_ADDRESS_COUNT : subnetSize;
  const rangeStart = ownAddress - (ownAddress % rangeSize);

  const hosts: string[] = [];
  for (
    let address = rangeStart + 1;
    address < rangeStart + rangeSize - 1;
    address++
  ) {
    if (address !== ownAddress) {
      hosts.push(formatIpv4(address));
    }
  }
  return {
    hosts,
    broadcastAddress: formatIpv4(
      ownAddress - (ownAddress % subnetSize) + subnetSize - 1,
    ),
    cidr: `${formatIpv4(rangeStart)}/${32 - Math.round(Math.log2(rangeSize))}`,
    isLimited,
  };
}
