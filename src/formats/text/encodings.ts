import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

export const DEFAULT_ENCODING = 'utf-8';

/** The encoding menu, in its order. `name` is a WHATWG encoding name. */
export const ENCODINGS = [
  { name: 'windows-1252', label: 'Western European (Windows)' },
  { name: 'macintosh', label: 'Western European (Mac)' },
  { name: 'windows-1250', label: 'Central European (Windows)' },
  { name: 'iso-8859-2', label: 'Central European (ISO)' },
  { name: 'windows-1257', label: 'Baltic (Windows)' },
  { name: 'windows-1251', label: 'Cyrillic (Windows)' },
  { name: 'koi8-r', label: 'Cyrillic (KOI8-R)' },
  { name: 'windows-1253', label: 'Greek (Windows)' },
  { name: 'windows-1254', label: 'Turkish (Windows)' },
  { name: 'windows-1255', label: 'Hebrew (Windows)' },
  { name: 'windows-1256', label: 'Arabic (Windows)' },
  { name: 'windows-874', label: 'Thai (Windows)' },
  { name: 'windows-1258', label: 'Vietnamese (Windows)' },
  { name: 'shift_jis', label: 'Japanese (Shift JIS)' },
  { name: 'euc-kr', label: 'Korean (EUC-KR)' },
  { name: 'gb18030', label: 'Simplified Chinese (GB 18030)' },
  { name: 'big5', label: 'Traditional Chinese (Big5)' },
  { name: 'utf-16le', label: 'Unicode (UTF-16 little-endian)' },
  { name: 'utf-16be', label: 'Unicode (UTF-16 big-endian)' },
  { name: DEFAULT_ENCODING, label: 'Unicode (UTF-8)' },
];

/** Returns whether decoding replaced some bytes of `text` with U+FFFD. */
export function hasReplacementCharacter(text: string): boolean {
  return text.includes('\ufffd');
}

/** Decodes the chunks of one file. A byte order mark overrides `encoding`. */
export class ChunkDecoder {
  private decoder: InstanceType<typeof TextDecoder> | undefined;

  constructor(private readonly encoding: string) {}

  decodeChunk(bytes: Uint8Array): string {
    this.decoder ??= new TextDecoder(getBOMEncoding(bytes) ?? this.encoding);
    return this.decoder.decode(bytes, { stream: true });
  }

  decodeRemainder(): string {
    return this.decoder?.decode() ?? '';
  }
}
