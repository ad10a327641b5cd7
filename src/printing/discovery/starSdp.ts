import { NUL, startsWithBytes, toBytes } from '../bytes';
import {
  decodeMacAddresses,
  decodeText,
  type DiscoveryProtocol,
  type HostIdentity,
} from './identity';

const SIGNATURE = toBytes('STR_BCAST');
const REPLY_LENGTH = 302;
const MAC_ADDRESS_OFFSET = 0x4e;
const MODEL_OFFSET = 0xcc;

/** Star Micronics' Discovery Protocol. */
export const starSdp: DiscoveryProtocol = {
  port: 22222,
  initialQuery: toBytes(
    SIGNATURE,
    new Uint8Array(16 - SIGNATURE.length),
    'RQ1.0.0',
    NUL,
    0x00,
    0x1c,
    0x64,
    0x31,
  ),
  followUpQueries: [],
  parseReply,
};

function parseReply(reply: Uint8Array): HostIdentity | null {
  if (reply.length < REPLY_LENGTH || !startsWithBytes(reply, SIGNATURE)) {
    return null;
  }
  return {
    macAddresses: decodeMacAddresses(
      reply.subarray(MAC_ADDRESS_OFFSET, MAC_ADDRESS_OFFSET + 6),
    ),
    makeAndModel: `Star ${decodeText(reply.subarray(MODEL_OFFSET))}`.trim(),
  };
}
