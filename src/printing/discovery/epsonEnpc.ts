import { startsWithBytes, toBytes } from '../bytes';
import {
  decodeMacAddresses,
  decodeText,
  type DiscoveryProtocol,
  type HostIdentity,
} from './identity';

const MAC_ADDRESS_FUNCTION = toBytes(3, 0, 0, 1);
const MODEL_FUNCTION = toBytes(3, 0, 0, 0);
const MAC_ADDRESS_OFFSET = 14;
const MODEL_OFFSET = 19;

/** Epson's ENPC, which TM receipt printers answer. */
export const epsonEnpc: DiscoveryProtocol = {
  port: 3289,
  initialQuery: toBytes('EPSONQ', MAC_ADDRESS_FUNCTION, 0, 0, 0, 0),
  followUpQueries: [toBytes('EPSONQ', MODEL_FUNCTION, 0x10, 0, 0, 0, 0, 0)],
  parseReply,
};

function parseReply(reply: Uint8Array): HostIdentity | null {
  if (startsWithBytes(reply, toBytes('EPSONq', MAC_ADDRESS_FUNCTION))) {
    return {
      macAddresses: decodeMacAddresses(
        reply.subarray(MAC_ADDRESS_OFFSET, MAC_ADDRESS_OFFSET + 6),
      ),
    };
  }
  if (startsWithBytes(reply, toBytes('EPSONq', MODEL_FUNCTION))) {
    const model = decodeText(reply.subarray(MODEL_OFFSET));
    return model ? { makeAndModel: `EPSON ${model}` } : {};
  }
  return null;
}
