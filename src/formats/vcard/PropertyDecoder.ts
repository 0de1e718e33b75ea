import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { isomorphicDecode } from '@exodus/bytes/encoding.js';
import { DEFAULT_ENCODING, hasReplacementCharacter } from '../text/encodings';
import { normalizeLineEndings } from '../text/LineBuffer';
import {
  findValueSeparator,
  parsePropertyHead,
  PropertyHead,
} from './propertyHead';
import {
  decodeByteString,
  decodeQuotedPrintable,
  resolveCharset,
} from './valueText';

export interface Property {
  /** Null for a line that is no property; `value` is then the whole line. */
  head: PropertyHead | null;
  /** Decoded text that still has its backslash escapes. */
  value: string;
}

const MAX_CACHED_HEADS = 2000;
/** The escape character starts a shift sequence of ISO-2022-JP. */
// eslint-disable-next-line no-control-regex
const NON_ASCII = /[\x1b\x80-\uffff]/;

/** Turns unfolded lines into properties. */
export class PropertyDecoder {
  hasUndecodableText = false;
  private readonly heads = new Map<string, PropertyHead | null>();

  /** `encoding` is that of lines that are byte strings, or null when the lines are already text. */
  constructor(private readonly encoding: string | null) {}

  decodeLine(line: string): Property {
    const separatorIndex = findValueSeparator(line);
    const head =
      separatorIndex > 0 ? this.getHead(line.slice(0, separatorIndex)) : null;
    const value = head ? line.slice(separatorIndex + 1) : line;
    if (head?.transferEncoding === 'quotedPrintable') {
      return { head, value: this.decodeQuotedValue(value, head) };
    }
    return {
      head,
      value: NON_ASCII.test(value) ? this.decodeText(value, head) : value,
    };
  }

  private getHead(text: string): PropertyHead | null {
    let head = this.heads.get(text);
    if (head === undefined) {
      head = parsePropertyHead(
        NON_ASCII.test(text)
          ? this.decodeText(text, parsePropertyHead(text))
          : text,
      );
      if (this.heads.size < MAX_CACHED_HEADS) {
        this.heads.set(text, head);
      }
    }
    return head;
  }

  private decodeText(text: string, head: PropertyHead | null): string {
    return this.encoding === null
      ? this.checkText(text)
      : this.decodeBytes(text, head);
  }

  private decodeQuotedValue(value: string, head: PropertyHead): string {
    const byteString =
      this.encoding === null
        ? isomorphicDecode(utf8fromStringLoose(value))
        : value;
    return normalizeLineEndings(
      this.decodeBytes(decodeQuotedPrintable(byteString), head),
    );
  }

  private decodeBytes(byteString: string, head: PropertyHead | null): string {
    const encoding = resolveCharset(
      head?.parameters.get('CHARSET'),
      this.encoding ?? DEFAULT_ENCODING,
    );
    return this.checkText(decodeByteString(byteString, encoding));
  }

  private checkText(text: string): string {
    this.hasUndecodableText ||= hasReplacementCharacter(text);
    return text;
  }
}
