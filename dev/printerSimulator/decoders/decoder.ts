import { concatBytes, decodeLatin1 } from '../../../src/printing/bytes';
import type { SimulatedPrinter } from '../simulatedPrinter';

/** A stream parser: it yields the number of bytes that it needs next, and is resumed with them. */
export type Decoder<Result = void> = Generator<number, Result, Uint8Array>;

export type LanguageDecoder = (
  printer: SimulatedPrinter,
  sendReply: (data: Uint8Array) => void,
) => Decoder;

/** Maps the fixed bytes of each command to a handler that reads its parameters. */
export type CommandTable = Record<string, () => Decoder<unknown> | void>;

/** Returns a function that feeds received data to `decoder`. */
export function startDecoder(decoder: Decoder): (data: Uint8Array) => void {
  let buffer: Uint8Array = new Uint8Array(0);
  let step = decoder.next();
  return data => {
    buffer = concatBytes([buffer, data]);
    while (!step.done && buffer.length >= step.value) {
      const bytes = buffer.subarray(0, step.value);
      buffer = buffer.subarray(step.value);
      step = decoder.next(bytes);
    }
  };
}

/** Runs `commands` on the stream, and prints every other byte as text. */
export function* decodeCommands(
  printer: SimulatedPrinter,
  commands: CommandTable,
): Decoder {
  const prefixes = Object.keys(commands);
  let text = '';
  for (;;) {
    text += decodeLatin1(yield 1);
    if (prefixes.includes(text)) {
      yield* commands[text]() ?? [];
      text = '';
    } else if (!prefixes.some(prefix => prefix.startsWith(text))) {
      printer.addPrintout({ kind: 'text', text });
      text = '';
    }
  }
}

export function* readBytes(byteCount: number): Decoder<Uint8Array> {
  return yield byteCount;
}

export function* readUint16LE(): Decoder<number> {
  const [low, high] = yield 2;
  return low + high * 256;
}

/** Reads up to `terminator`, and returns the text before it. */
export function* readUntil(terminator: string): Decoder<string> {
  let text = '';
  while (!text.endsWith(terminator)) {
    text += decodeLatin1(yield 1);
  }
  return text.slice(0, -terminator.length);
}

export function ignoreCommand(): void {}
