import { Duplex, PDFDocument, PDFName, PrintScaling } from 'pdf-lib';
import type { FittedLabel } from './fitLabel';
import type { PrintOffset } from './labelSettings';
import { PdfFontEmbedder } from './PdfFontEmbedder';
import type { PrintFont } from './PrintFont';
import {
  PAGE_HEIGHT,
  PAGE_WIDTH,
  POINTS_PER_MILLIMETER,
  Slot,
} from './sheetLayouts';

const FONT_KEY = 'F1';

/** A hairline through points, in the coordinates of the slots. */
export type Polyline = [x: number, y: number][];

function formatLength(length: number): string {
  return length.toFixed(2);
}

/** A US Letter PDF of label sheets, whose content is moved by `offset`. */
export class LabelDocument {
  private readonly embedder: PdfFontEmbedder;

  private constructor(
    private readonly document: PDFDocument,
    font: PrintFont,
    private readonly offset: PrintOffset,
  ) {
    this.embedder = new PdfFontEmbedder(document.context, font);
  }

  static async create(
    font: PrintFont,
    offset: PrintOffset,
    title: string,
  ): Promise<LabelDocument> {
    const document = await PDFDocument.create({ updateMetadata: false });
    document.setTitle(title);
    document.setCreator('Kithbook');
    const preferences = document.catalog.getOrCreateViewerPreferences();
    preferences.setPrintScaling(PrintScaling.None);
    preferences.setDuplex(Duplex.Simplex);
    return new LabelDocument(document, font, offset);
  }

  addSheet(slots: Slot<FittedLabel>[], polylines: Polyline[] = []): void {
    const { context } = this.document;
    const offsetX = formatLength(this.offset.x * POINTS_PER_MILLIMETER);
    const offsetY = formatLength(-this.offset.y * POINTS_PER_MILLIMETER);
    // `drawText` shapes each line and makes several objects for it, which takes minutes for 20,000 labels.
    const operators = [
      `1 0 0 1 ${offsetX} ${offsetY} cm 0.4 w`,
      ...polylines.map(formatPolyline),
      ...slots.map(slot => this.formatLabel(slot)),
    ];
    const content = context.stream(operators.join('\n'));
    const { node } = this.document.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
    node.setFontDictionary(PDFName.of(FONT_KEY), this.embedder.fontRef);
    node.set(PDFName.of('Contents'), context.register(content));
  }

  save(): Promise<Uint8Array> {
    this.embedder.embedFont();
    return this.document.save({ useObjectStreams: false, objectsPerTick: 200 });
  }

  private formatLabel({ x, y, label }: Slot<FittedLabel>): string {
    if (!label) {
      return '';
    }
    const left = formatLength(x + label.x);
    const baseline = formatLength(PAGE_HEIGHT - y - label.y);
    const leading = formatLength(label.lineHeight);
    const lines = label.lines.map(line => this.embedder.encodeText(line));
    const text = lines.join('Tj T*');
    return `BT/${FONT_KEY} ${label.fontSize} Tf ${leading} TL ${left} ${baseline} Td${text}Tj ET`;
  }
}

function formatPolyline(points: Polyline): string {
  const segments = points.map(
    ([x, y], index) =>
      `${formatLength(x)} ${formatLength(PAGE_HEIGHT - y)} ${
        index ? 'l' : 'm'
      }`,
  );
  return `${segments.join(' ')} S`;
}
