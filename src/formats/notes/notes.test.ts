import fc from 'fast-check';
import type {
  BlockNode,
  InlineNode,
  MarkType,
  NotesDocument,
  ParagraphNode,
  TextNode,
} from './NotesDocument';
import { LINE_BREAK, parseNotes } from './parseNotes';
import { escapePlainText, extractPlainText } from './plainText';
import { serializeNotes } from './serializeNotes';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 1000 };
const FRAGMENTS = [
  ...'ab1 *_\\-+#>=`~[]().\t\u00a0é😀',
  ...['**', '  ', '- ', '1. ', '12) ', '<script>', '&amp;', 'http://a.b/c_d'],
];
const MARK_SETS: MarkType[][] = [[], ['bold'], ['italic'], ['bold', 'italic']];

function createText(text: string, ...markTypes: MarkType[]): TextNode {
  const marks = markTypes.map(type => ({ type }));
  return { type: 'text', text, ...(marks.length > 0 && { marks }) };
}

function createParagraph(...content: InlineNode[]): ParagraphNode {
  return { type: 'paragraph', ...(content.length > 0 && { content }) };
}

function createDocument(...content: BlockNode[]): NotesDocument {
  return { type: 'doc', content };
}

const plainTextArbitrary = fc.string({
  unit: fc.constantFrom(...FRAGMENTS, '\n', '\n\n', '\r\n', '\r', '\u2028'),
  maxLength: 30,
});

// As in ProseMirror, adjacent text nodes have different marks.
const paragraphArbitrary = fc
  .array(
    fc.tuple(
      fc.string({ unit: fc.constantFrom(...FRAGMENTS), minLength: 1 }),
      fc.constantFrom(...MARK_SETS),
    ),
    { maxLength: 5 },
  )
  .map(runs =>
    createParagraph(
      ...runs
        .filter(([, marks], index) => marks !== runs[index - 1]?.[1])
        .map(([text, marks]) => createText(text, ...marks)),
    ),
  );

/** Adjacent lists of one type read back as one list, so none are generated. */
function createBlocksArbitrary(depth: number): fc.Arbitrary<BlockNode[]> {
  if (depth === 0) {
    return fc.array(paragraphArbitrary, { maxLength: 2 });
  }
  const content = fc.array(
    fc
      .tuple(paragraphArbitrary, createBlocksArbitrary(depth - 1))
      .map(([first, others]) => ({
        type: 'listItem' as const,
        content: [first, ...others],
      })),
    { minLength: 1, maxLength: 3 },
  );
  const block: fc.Arbitrary<BlockNode> = fc.oneof(
    paragraphArbitrary,
    content.map(items => ({ type: 'bulletList' as const, content: items })),
    fc.tuple(content, fc.nat(100)).map(([items, start]) => ({
      type: 'orderedList' as const,
      attrs: { start },
      content: items,
    })),
  );
  return fc
    .array(block, { minLength: 1, maxLength: 3 })
    .map(blocks =>
      blocks.filter(
        ({ type }, index) =>
          type === 'paragraph' || type !== blocks[index - 1]?.type,
      ),
    );
}

describe('round trips', () => {
  test('a document comes back from its Markdown', () => {
    fc.assert(
      fc.property(createBlocksArbitrary(2), blocks => {
        const document = createDocument(...blocks);
        expect(parseNotes(serializeNotes(document))).toEqual(document);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('plain text comes back from its escaped form', () => {
    fc.assert(
      fc.property(plainTextArbitrary, text => {
        expect(extractPlainText(escapePlainText(text))).toBe(text);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('escaped text shows literally, one paragraph per line', () => {
    fc.assert(
      fc.property(plainTextArbitrary, text => {
        const paragraphs = text
          .split(LINE_BREAK)
          .map(line =>
            line ? createParagraph(createText(line)) : createParagraph(),
          );
        expect(parseNotes(escapePlainText(text)).content).toEqual(paragraphs);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('any string keeps its plain text through the editor', () => {
    fc.assert(
      fc.property(plainTextArbitrary, markdown => {
        const serialized = serializeNotes(parseNotes(markdown));
        expect(extractPlainText(serialized)).toBe(
          markdown.split(LINE_BREAK).map(extractPlainText).join('\n'),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('serializeNotes', () => {
  test('writes bold next to plain text without a space', () => {
    const document = createDocument(
      createParagraph(createText('Note:', 'bold'), createText('text')),
    );
    expect(serializeNotes(document)).toBe('**Note:**text');
  });

  test('closes emphasis at a hard break', () => {
    const document = createDocument(
      createParagraph(
        createText('a', 'bold'),
        { type: 'hardBreak' },
        createText('b', 'bold'),
      ),
    );
    expect(serializeNotes(document)).toBe('**a**\n**b**');
  });

  test('keeps a hard break inside its list item', () => {
    const paragraph = createParagraph(
      createText('a'),
      { type: 'hardBreak' },
      createText('b'),
    );
    const document = createDocument({
      type: 'bulletList',
      content: [{ type: 'listItem', content: [paragraph] }],
    });
    expect(serializeNotes(document)).toBe('- a\n  b');
  });
});

describe('parseNotes', () => {
  test('reads markers past the depth limit as text', () => {
    const lines = Array.from(
      { length: 300 },
      (_, depth) => `${'  '.repeat(depth)}- x`,
    );
    const json = JSON.stringify(parseNotes(lines.join('\n')));
    expect(json.match(/bulletList/g)).toHaveLength(32);
  });
});

describe('extractPlainText', () => {
  test('removes emphasis and keeps list markers', () => {
    expect(extractPlainText('**2027-01-08 09:30** Call\n- *soon*')).toBe(
      '2027-01-08 09:30 Call\n- soon',
    );
  });
});
