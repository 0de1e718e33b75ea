import { isomorphicDecode } from '@exodus/bytes/encoding.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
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

/** Turns unfolded lines into properties. */
export class PropertyDecoder {
  hasUndecodableText = false;
  private readonly heads = new Map<string, PropertyHead>();

  /** `encoding` is that of the byte strings that it receives, or null when it receives text. */
  constructor(private readonly encoding: string | null) {}

  /** Decodes `rawLines` in one call, and again each line that declares a transfer encoding or a charset. */
  decodeLines(rawLines: string): Property[] {
    const text =
      this.encoding === null
        ? rawLines
        : decodeByteString(rawLines, this.encoding);
    const hasReplacements = hasReplacementCharacter(text);
    const lines = text.split('\n');
    const properties: Property[] = [];
    let rawLineList: string[] | undefined;
    for (let index = 0; index < lines.length; index += 1) {
      const line = lines[index];
      if (line === '') {
        continue;
      }
      let property = this.parseLine(line);
      if (property.head?.hasOwnEncoding) {
        rawLineList ??= rawLines.split('\n');
        property = this.decodeDeclaredLine(rawLineList[index], property.head);
      } else if (hasReplacements) {
        this.checkText(line);
      }
      properties.push(property);
    }
    return properties;
  }

  private parseLine(line: string): Property {
    const colonIndex = line.indexOf(':');
    const cachedHead =
      colonIndex > 0 ? this.heads.get(line.slice(0, colonIndex)) : undefined;
    if (cachedHead !== undefined) {
      return { head: cachedHead, value: line.slice(colonIndex + 1) };
    }
    const separatorIndex = findValueSeparator(line);
    const headText = separatorIndex < 0 ? '' : line.slice(0, separatorIndex);
    const head = parsePropertyHead(headText);
    // With an open quote, the same text can start a longer head in another line.
    const hasOpenQuote = headText.split('"').length % 2 === 0;
    if (head && !hasOpenQuote && this.heads.size < MAX_CACHED_HEADS) {
      this.heads.set(headText, head);
    }
    return { head, value: head ? line.slice(separatorIndex + 1) : line };
  }

  private decodeDeclaredLine(rawLine: string, head: PropertyHead): Property {
    const encoding = resolveCharset(
      head.parameters.get('CHARSET'),
      this.encoding ?? DEFAULT_ENCODING,
    );
    if (head.transferEncoding !== 'quotedPrintable') {
      return this.parseLine(
        this.checkText(
          this.encoding === null
            ? rawLine
            : decodeByteString(rawLine, encoding),
        ),
      );
    }
    const rawValue = rawLine.slice(findValueSeparator(rawLine) + 1);
    const byteString =
      this.encoding === null
        ? isomorphicDecode(utf8fromStringLoose(rawValue))
        : rawValue;
    const value = decodeByteString(decodeQuotedPrintable(byteString), encoding);
    return { head, value: normalizeLineEndings(this.checkText(value)) };
  }

  private checkText(text: string): string {
    this.hasUndecodableText ||= hasReplacementCharacter(text);
    return text;
  }
}
