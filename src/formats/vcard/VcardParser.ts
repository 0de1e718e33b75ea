import { getBOMEncoding, isomorphicDecode } from '@exodus/bytes/encoding.js';
import { ChunkDecoder } from '../text/encodings';
import { LineUnfolder } from './LineUnfolder';
import { Property, PropertyDecoder } from './PropertyDecoder';

export interface Card {
  /** Without VERSION and X-ABLabel, which say how to read the others. */
  properties: Property[];
  /** Whether VERSION is 2.1. */
  isLegacy: boolean;
  labelProperties: { group: string; value: string }[];
  /** The number of characters in the values. */
  length: number;
  /** Null when the card was read to its END line. */
  damage: 'incomplete' | 'tooLarge' | null;
}

/** Bounds the memory for one card, and leaves room for a full-size camera photo. */
const MAX_CARD_LENGTH = 24 * 1024 * 1024;
const MAX_PROPERTY_COUNT = 50_000;
/** Properties whose value some writers continue on the next line without a fold. */
const MULTILINE_PROPERTY = /^(NOTE|LABEL|PHOTO|LOGO|SOUND|KEY|X-CUSTOM\d)$/;

function isBoundary(name: string, value: string): boolean {
  return (
    (name === 'BEGIN' || name === 'END') &&
    (value === 'VCARD' || /^ ?VCARD/i.test(value))
  );
}

function addProperty(card: Card, property: Property): void {
  const { head, value } = property;
  const { properties } = card;
  card.length += value.length;
  if (card.length > MAX_CARD_LENGTH || properties.length > MAX_PROPERTY_COUNT) {
    card.damage = 'tooLarge';
  } else if (head === null) {
    const previous = properties[properties.length - 1];
    if (MULTILINE_PROPERTY.test(previous?.head?.name ?? '')) {
      previous.value += `\n${value}`;
    } else {
      properties.push(property);
    }
  } else if (!head.isStructural) {
    properties.push(property);
  } else if (head.name === 'VERSION') {
    card.isLegacy = value.trim() === '2.1';
  } else if (head.name === 'X-ABLABEL' && head.group !== '') {
    card.labelProperties.push({ group: head.group, value });
  } else {
    properties.push(property);
  }
}

/**
 * Splits the bytes of a vCard 2.1, 3.0 or 4.0 file into cards. A fold can fall inside a character, so
 * lines are unfolded as byte strings and decoded afterwards. Only UTF-16 is decoded first.
 */
export class VcardParser {
  private readonly unfolder = new LineUnfolder(MAX_CARD_LENGTH * 2);
  private utf16Decoder: ChunkDecoder | null = null;
  private propertyDecoder: PropertyDecoder | null = null;
  private finishedCards: Card[] = [];
  private card: Card | null = null;
  /** The card whose AGENT property holds `card`. */
  private parentCard: Card | null = null;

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
    this.readLines(this.unfolder.takeLines(text));
    return this.finishedCards.splice(0);
  }

  /** Returns the remaining cards at the end of the file. */
  parseRemainder(): Card[] {
    this.readLines(
      this.unfolder.takeLastLines(this.utf16Decoder?.decodeRemainder() ?? ''),
    );
    this.abandonOpenCards();
    return this.finishedCards.splice(0);
  }

  private readLines(lines: string): void {
    const properties = this.propertyDecoder?.decodeLines(lines) ?? [];
    for (let index = 0; index < properties.length; index += 1) {
      const property = properties[index];
      const { head, value } = property;
      if (head?.isStructural && isBoundary(head.name, value)) {
        this.readBoundary(head.name, value);
      } else if (this.card) {
        addProperty(this.card, property);
      }
    }
  }

  private readBoundary(name: string, value: string): void {
    if (name === 'END') {
      this.finishCard(null);
    }
    // Joined files can lack the line break between two cards.
    if (name === 'BEGIN' || (value !== 'VCARD' && /BEGIN:VCARD/i.test(value))) {
      this.startCard();
    }
  }

  private startCard(): void {
    const properties = this.card?.properties ?? [];
    if (
      properties[properties.length - 1]?.head?.name === 'AGENT' &&
      this.parentCard === null
    ) {
      this.parentCard = this.card;
    } else {
      this.abandonOpenCards();
    }
    this.card = {
      properties: [],
      isLegacy: false,
      labelProperties: [],
      length: 0,
      damage: null,
    };
  }

  private abandonOpenCards(): void {
    while (this.card) {
      this.finishCard('incomplete');
    }
  }

  private finishCard(damage: Card['damage']): void {
    if (this.card) {
      this.card.damage ??= damage;
      this.finishedCards.push(this.card);
    }
    this.card = this.parentCard;
    this.parentCard = null;
  }
}
