import fontkit, { type Font } from '@pdf-lib/fontkit';
import { NON_ASCII } from './labelText';

/** Printed for a character that the font lacks. */
const MISSING_CHARACTER = '□';

const ASCII_CODE_COUNT = 128;

export interface PrintGlyph {
  id: number;
  codePoint: number;
  /** The advance, in em. */
  width: number;
}

/** Without shaping, a mark that NFC could not compose would print over the next letter. */
function isCombiningMark(codePoint: number): boolean {
  return codePoint >= 0x300 && codePoint <= 0x36f;
}

/**
 * The metrics that fitting, the preview and the PDF share: one glyph per code point, without kerning or
 * ligatures. Importing this module evaluates fontkit, so modules that load at start import only its types.
 */
export class PrintFont {
  readonly source: Font;
  private readonly glyphs = new Map<string, PrintGlyph | null>();
  private readonly asciiWidths: number[];

  constructor(readonly bytes: Uint8Array) {
    this.source = fontkit.create(bytes);
    this.asciiWidths = Array.from(
      { length: ASCII_CODE_COUNT },
      (_, code) => this.getGlyph(String.fromCharCode(code)).width,
    );
  }

  /** Returns null when the font cannot print `character`, which is one code point. */
  findGlyph(character: string): PrintGlyph | null {
    let glyph = this.glyphs.get(character);
    if (glyph === undefined) {
      const codePoint = character.codePointAt(0) ?? 0;
      const { id, advanceWidth } = this.source.glyphForCodePoint(codePoint);
      glyph =
        id === 0 || isCombiningMark(codePoint)
          ? null
          : { id, codePoint, width: advanceWidth / this.source.unitsPerEm };
      this.glyphs.set(character, glyph);
    }
    return glyph;
  }

  /** Returns the glyph that prints for `character`. */
  getGlyph(character: string): PrintGlyph {
    const glyph =
      this.findGlyph(character) ?? this.findGlyph(MISSING_CHARACTER);
    if (glyph === null) {
      throw new Error(`the label font has no glyph for ${MISSING_CHARACTER}`);
    }
    return glyph;
  }

  /** Returns the width of `text`, in em. */
  measureText(text: string): number {
    let width = 0;
    // Hermes allocates for each step of a string iterator, so ASCII text takes an index loop.
    if (NON_ASCII.test(text)) {
      for (const character of text) {
        width += this.getGlyph(character).width;
      }
    } else {
      const { asciiWidths } = this;
      for (let index = 0, { length } = text; index < length; index += 1) {
        width += asciiWidths[text.charCodeAt(index)];
      }
    }
    return width;
  }

  /** Returns the characters of `text` that print as `MISSING_CHARACTER`. */
  findMissingCharacters(text: string): string[] {
    return NON_ASCII.test(text)
      ? Array.from(text).filter(character => !this.findGlyph(character))
      : [];
  }
}
