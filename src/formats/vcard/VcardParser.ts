import { getBOMEncoding, isomorphicDecode } from '@exodus/bytes/encoding.js';
import { ChunkDecoder } from '../text/encodings';
import { LineBuffer } from '../text/LineBuffer';
import { Property, PropertyDecoder } from './PropertyDecoder';

export interface Card {
  properties: Property[];
  /** Null when the card was read to its END line. */
  damage: 'incomplete' | 'tooLarge' | null;
}

/** Bounds the memory for one card, and leaves room for a full-size camera photo. */
const MAX_CARD_LENGTH = 24 * 1024 * 1024;
/** Joined files can have a byte order mark, or no line break, before BEGIN. */
const CARD_BOUNDARY =
  /^[ \t]*(END: ?VCARD)?(?:\xef\xbb\xbf|\ufeff)?(BEGIN: ?VCARD)?\s*$/i;
const QUOTED_PRINTABLE_HEAD = /^[^:]*[;=]QUOTED-PRINTABLE[;:]/i;
/** Some writers end a value with a soft line break, so a line that starts like this is not its continuation. */
const PROPERTY_START =
  /^(\w+\.)?(BEGIN|END|N|FN|TEL|EMAIL|ADR|LABEL|ORG|TITLE|URL|NOTE|BDAY|PHOTO|CATEGORIES|NICKNAME|REV|UID|X-[A-Z-]+)[;:]/;

/**
 * Splits the bytes of a vCard 2.1, 3.0 or 4.0 file into cards. A fold can fall inside a character, so
 * lines are unfolded as byte strings and decoded afterwards. Only UTF-16 is decoded first.
 */
export class VcardParser {
  private readonly lineBuffer = new LineBuffer(MAX_CARD_LENGTH);
  private utf16Decoder: ChunkDecoder | null = null;
  private propertyDecoder: PropertyDecoder | null = null;
  private finishedCards: Card[] = [];
  private card: Card | null = null;
  /** The card whose AGENT property holds `card`. */
  private parentCard: Card | null = null;
  private cardLength = 0;
  /** The content line so far, without the "=" of a soft line break. */
  private contentLine = '';
  private isQuotedPrintable: boolean | null = null;
  private hasSoftBreak = false;

  constructor(private readonly encoding: string) {}

  get hasUndecodableText(): boolean {
    return this.propertyDecoder?.hasUndecodableText ?? false;
  }

  /** Returns the cards that `bytes` completes. */
  parseChunk(bytes: Uint8Array): Card[] {
    if (this.propertyDecoder === null) {
      const encoding = getBOMEncoding(bytes) ?? this.encoding;
      const isUtf16 = encoding.startsWith('utf-16');
      this.utf16Decoder = isUtf16 ? new ChunkDecoder(encoding) : null;
      this.propertyDecoder = new PropertyDecoder(isUtf16 ? null : encoding);
    }
    const text =
      this.utf16Decoder?.decodeChunk(bytes) ?? isomorphicDecode(bytes);
    this.readLines(this.lineBuffer.takeLines(text));
    return this.finishedCards.splice(0);
  }

  /** Returns the remaining cards at the end of the file. */
  parseRemainder(): Card[] {
    this.readLines(
      this.lineBuffer.takeLastLines(this.utf16Decoder?.decodeRemainder() ?? ''),
    );
    this.finishContentLine();
    while (this.card) {
      this.finishCard('incomplete');
    }
    return this.finishedCards.splice(0);
  }

  private readLines(text: string): void {
    const lines = text.split('\n');
    for (let index = 0; index < lines.length - 1; index += 1) {
      const line = lines[index];
      if (this.hasSoftBreak && !PROPERTY_START.test(line)) {
        this.appendText(line);
      } else if ((line[0] === ' ' || line[0] === '\t') && this.contentLine) {
        this.appendText(line.slice(1));
      } else if (line !== '') {
        this.finishContentLine();
        this.startContentLine(line);
      }
    }
  }

  private startContentLine(line: string): void {
    const boundary = line.length < 40 ? CARD_BOUNDARY.exec(line) : null;
    if (boundary === null) {
      this.appendText(line);
      return;
    }
    if (boundary[1]) {
      this.finishCard(null);
    }
    if (boundary[2]) {
      this.startCard();
    }
  }

  private appendText(text: string): void {
    this.hasSoftBreak = false;
    this.cardLength += text.length;
    if (this.card === null || this.cardLength > MAX_CARD_LENGTH) {
      return;
    }
    if (text[text.length - 1] === '=') {
      this.isQuotedPrintable ??= QUOTED_PRINTABLE_HEAD.test(
        this.contentLine + text,
      );
      this.hasSoftBreak = this.isQuotedPrintable;
    }
    this.contentLine += this.hasSoftBreak ? text.slice(0, -1) : text;
  }

  private finishContentLine(): void {
    if (this.contentLine !== '' && this.card && this.propertyDecoder) {
      this.card.properties.push(
        this.propertyDecoder.decodeLine(this.contentLine),
      );
    }
    this.contentLine = '';
    this.isQuotedPrintable = null;
    this.hasSoftBreak = false;
  }

  private startCard(): void {
    const properties = this.card?.properties ?? [];
    const isAgent = properties[properties.length - 1]?.head?.name === 'AGENT';
    if (isAgent && this.parentCard === null) {
      this.parentCard = this.card;
    } else {
      while (this.card) {
        this.finishCard('incomplete');
      }
    }
    this.card = { properties: [], damage: null };
    this.cardLength = 0;
  }

  private finishCard(damage: Card['damage']): void {
    if (this.card) {
      this.card.damage =
        this.cardLength > MAX_CARD_LENGTH ? 'tooLarge' : damage;
      this.finishedCards.push(this.card);
    }
    this.card = this.parentCard;
    this.parentCard = null;
  }
}
