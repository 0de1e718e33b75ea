import chunk from 'lodash/chunk';
import uniqBy from 'lodash/uniqBy';
import { PDFContext, PDFRef, PDFString } from 'pdf-lib';
import { NON_ASCII } from './labelText';
import type { PrintFont } from './PrintFont';

/** PDF glyph space has this many units per em. */
const GLYPH_UNITS = 1000;
const SYMBOLIC_FLAG = 4;
const MAX_CMAP_BLOCK_SIZE = 100;

function formatCode(code: number): string {
  return code.toString(16).padStart(4, '0');
}

/** Returns the two bytes of `id`, escaped so that neither ends the string or is read as a line break. */
function encodeGlyphId(id: number): string {
  return String.fromCharCode(Math.floor(id / 256), id % 256)
    .replace(/[()\\]/g, '\\$&')
    .replace(/\r/g, '\\r');
}

/**
 * Encodes text as glyph ids, and embeds the whole font with the widths of the glyphs that were used.
 * pdf-lib's `embedFont` shapes each line, measures every glyph and compresses the font, which takes
 * seconds without a JIT, and its subsets of Inter print with gaps.
 */
export class PdfFontEmbedder {
  readonly fontRef: PDFRef;
  private readonly codes = new Map<string, string>();

  constructor(
    private readonly context: PDFContext,
    private readonly font: PrintFont,
  ) {
    this.fontRef = context.nextRef();
  }

  /** Returns `text` as a literal string operand, one character per byte. It is half the size of a hexadecimal one. */
  encodeText(text: string): string {
    const characters = NON_ASCII.test(text) ? Array.from(text) : text.split('');
    const { codes } = this;
    const encodedCharacters = characters.map(
      character => codes.get(character) ?? this.addCharacter(character),
    );
    return `(${encodedCharacters.join('')})`;
  }

  /** Writes the font's objects. Call it after the last `encodeText`. */
  embedFont(): void {
    const { context, font } = this;
    const { bbox, ascent, descent, capHeight, unitsPerEm } = font.source;
    const fontName = font.source.postscriptName ?? 'Font';
    const scale = (length: number) => (length * GLYPH_UNITS) / unitsPerEm;
    const descriptor = context.obj({
      Type: 'FontDescriptor',
      FontName: fontName,
      Flags: SYMBOLIC_FLAG,
      FontBBox: [bbox.minX, bbox.minY, bbox.maxX, bbox.maxY].map(scale),
      ItalicAngle: 0,
      Ascent: scale(ascent),
      Descent: scale(descent),
      CapHeight: scale(capHeight),
      StemV: 0,
      FontFile2: context.register(
        context.stream(font.bytes, { Length1: font.bytes.length }),
      ),
    });
    const cidFont = context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: fontName,
      CIDToGIDMap: 'Identity',
      CIDSystemInfo: {
        Registry: PDFString.of('Adobe'),
        Ordering: PDFString.of('Identity'),
        Supplement: 0,
      },
      FontDescriptor: context.register(descriptor),
      W: this.getUsedGlyphs().flatMap(({ id, width }) => [
        id,
        [width * GLYPH_UNITS],
      ]),
    });
    context.assign(
      this.fontRef,
      context.obj({
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont: fontName,
        Encoding: 'Identity-H',
        DescendantFonts: [context.register(cidFont)],
        ToUnicode: context.register(context.stream(this.formatUnicodeMap())),
      }),
    );
  }

  private addCharacter(character: string): string {
    const code = encodeGlyphId(this.font.getGlyph(character).id);
    this.codes.set(character, code);
    return code;
  }

  private getUsedGlyphs() {
    const glyphs = Array.from(this.codes.keys(), character =>
      this.font.getGlyph(character),
    );
    return uniqBy(glyphs, glyph => glyph.id);
  }

  /** Lets a viewer search and copy the text. */
  private formatUnicodeMap(): string {
    const entries = this.getUsedGlyphs().map(({ id, codePoint }) => {
      const codeUnits = String.fromCodePoint(codePoint).split('');
      const utf16 = codeUnits.map(unit => formatCode(unit.charCodeAt(0)));
      return `<${formatCode(id)}> <${utf16.join('')}>`;
    });
    return [
      '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
      '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
      '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
      '1 begincodespacerange <0000> <ffff> endcodespacerange',
      ...chunk(entries, MAX_CMAP_BLOCK_SIZE).map(
        block => `${block.length} beginbfchar\n${block.join('\n')}\nendbfchar`,
      ),
      'endcmap CMapName currentdict /CMap defineresource pop end end',
    ].join('\n');
  }
}
