import { Buffer } from 'buffer';

/** The tag is explicit because the levels 0 and 1 must be sent as floats. */
export type OscArgument = { tag: 's'; value: string } | { tag: 'i' | 'f'; value: number };

export interface OscMessage {
  address: string;
  args: OscArgument[];
}

interface DecodedField<Value> {
  value: Value;
  endOffset: number;
}

const WORD_BYTES = 4;

/** A string ends with 1 to 4 zero bytes, up to the next word boundary. */
function getPaddedLength(byteCount: number): number {
  return byteCount + WORD_BYTES - (byteCount % WORD_BYTES);
}

function encodeString(text: string): Buffer {
  const bytes = Buffer.alloc(getPaddedLength(Buffer.byteLength(text)));
  bytes.write(text);
  return bytes;
}

function encodeArgument({ tag, value }: OscArgument): Buffer {
  if (tag === 's') return encodeString(value);
  const bytes = Buffer.alloc(WORD_BYTES);
  if (tag === 'i') bytes.writeInt32BE(value, 0);
  else bytes.writeFloatBE(value, 0);
  return bytes;
}

export function encodeOscMessage({ address, args }: OscMessage): Uint8Array {
  const tags = `,${args.map(({ tag }) => tag).join('')}`;
  return Buffer.concat([encodeString(address), encodeString(tags), ...args.map(encodeArgument)]);
}

function decodeString(bytes: Buffer, offset: number): DecodedField<string> | null {
  const terminatorIndex = bytes.indexOf(0, offset);
  const endOffset = getPaddedLength(terminatorIndex);
  if (terminatorIndex < 0 || endOffset > bytes.length) return null;
  return { value: bytes.toString('utf8', offset, terminatorIndex), endOffset };
}

function decodeArgument(
  bytes: Buffer,
  offset: number,
  tag: string,
): DecodedField<OscArgument> | null {
  if (tag === 's') {
    const text = decodeString(bytes, offset);
    return text && { value: { tag, value: text.value }, endOffset: text.endOffset };
  }
  const endOffset = offset + WORD_BYTES;
  if ((tag !== 'i' && tag !== 'f') || endOffset > bytes.length) return null;
  const value = tag === 'i' ? bytes.readInt32BE(offset) : bytes.readFloatBE(offset);
  return { value: { tag, value }, endOffset };
}

/** Returns null for a malformed packet, a bundle, or a tag other than s, i and f. */
export function decodeOscMessage(packet: Uint8Array): OscMessage | null {
  const bytes = Buffer.from(packet);
  const address = decodeString(bytes, 0);
  if (!address?.value.startsWith('/')) return null;
  const tags = decodeString(bytes, address.endOffset);
  if (!tags?.value.startsWith(',')) return null;

  const args: OscArgument[] = [];
  let offset = tags.endOffset;
  for (const tag of tags.value.slice(1)) {
    const argument = decodeArgument(bytes, offset, tag);
    if (!argument) return null;
    args.push(argument.value);
    offset = argument.endOffset;
  }
  return { address: address.value, args };
}
