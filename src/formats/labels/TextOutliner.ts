import memoize from 'lodash/memoize';
import type { PrintFont } from './PrintFont';

/** Converts text to the outlines that the PDF prints, so the preview does not depend on the system's text layout. */
export class TextOutliner {
  constructor(private readonly font: PrintFont) {}

  get unitsPerEm(): number {
    return this.font.source.unitsPerEm;
  }

  /** Returns SVG path data in font units, with the start of the baseline at the origin and y pointing up. */
  createPath(text: string): string {
    return `M0 0${Array.from(text, this.getGlyphPath).join('')}`;
  }

  /** The commands are relative and end at the next glyph's origin, so a line is a plain concatenation. */
  private readonly getGlyphPath = memoize((character: string): string => {
    const { codePoint, width } = this.font.getGlyph(character);
    const { path } = this.font.source.glyphForCodePoint(codePoint);
    let pen = [0, 0];
    let contourStart = pen;
    const commands = path
      .toSVG()
      .replace(/([A-Z])([^A-Z]*)/g, (_, name: string, operands: string) => {
        if (name === 'Z') {
          pen = contourStart;
          return 'z';
        }
        const values = operands.split(' ').map(Number);
        const deltas = values.map((value, index) => value - pen[index % 2]);
        pen = values.slice(-2);
        contourStart = name === 'M' ? pen : contourStart;
        return name.toLowerCase() + deltas.join(' ');
      });
    return `${commands}m${width * this.unitsPerEm - pen[0]} ${-pen[1]}`;
  });
}
