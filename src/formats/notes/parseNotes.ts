import {
  BlockNode,
  getItemNumber,
  ListItemNode,
  ListNode,
  MarkType,
  NotesDocument,
  ParagraphNode,
  TextNode,
} from './NotesDocument';
import { INLINE_MARKUP } from './plainText';

export const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
const LIST_MARKER = /^(?:-|(\d{1,9})\.) /;
/** Bounds the recursion of renderers. A list marker at a greater depth is text. */
const MAX_LIST_DEPTH = 32;

function parseParagraph(line: string): ParagraphNode {
  const content: TextNode[] = [];
  let isBold = false;
  let isItalic = false;
  let text = '';
  let offset = 0;

  function endRun(): void {
    const marks: { type: MarkType }[] = [];
    if (isBold) {
      marks.push({ type: 'bold' });
    }
    if (isItalic) {
      marks.push({ type: 'italic' });
    }
    if (text !== '') {
      content.push({ type: 'text', text, ...(marks.length > 0 && { marks }) });
    }
    text = '';
  }

  for (const match of line.matchAll(INLINE_MARKUP)) {
    const [markup, escapedCharacter] = match;
    text += line.slice(offset, match.index) + (escapedCharacter ?? '');
    offset = match.index + markup.length;
    if (escapedCharacter === undefined) {
      endRun();
      isBold = isBold !== markup.length % 4 >= 2;
      isItalic = isItalic !== (markup.length % 2 === 1);
    }
  }
  text += line.slice(offset);
  endRun();
  return { type: 'paragraph', ...(content.length > 0 && { content }) };
}

/** Appends `item` to the list that ends `blocks` when it continues that list, else to a new list. */
function appendListItem(
  blocks: BlockNode[],
  item: ListItemNode,
  itemNumber: number | null,
): void {
  const type: ListNode['type'] =
    itemNumber === null ? 'bulletList' : 'orderedList';
  const lastBlock = blocks[blocks.length - 1];
  if (
    lastBlock?.type === type &&
    (itemNumber === null ||
      itemNumber === getItemNumber(lastBlock, lastBlock.content.length))
  ) {
    lastBlock.content.push(item);
  } else {
    blocks.push({
      type,
      ...(itemNumber !== null && { attrs: { start: itemNumber } }),
      content: [item],
    });
  }
}

/** Parses notes in the dialect that plainText.ts describes. Every string is valid. */
export function parseNotes(markdown: string): NotesDocument {
  const document: NotesDocument = { type: 'doc', content: [] };
  // The document and the open list items, outermost first.
  const containers = [{ blocks: document.content, indent: 0 }];
  for (const line of markdown.split(LINE_BREAK)) {
    const lineIndent = line.search(/[^ ]|$/);
    while (containers[containers.length - 1].indent > lineIndent) {
      containers.pop();
    }
    const { blocks, indent } = containers[containers.length - 1];
    const text = line.slice(indent);
    const marker = LIST_MARKER.exec(text);
    if (marker === null || containers.length > MAX_LIST_DEPTH) {
      blocks.push(parseParagraph(text));
    } else {
      const [markerText, digits] = marker;
      const content = [parseParagraph(text.slice(markerText.length))];
      appendListItem(
        blocks,
        { type: 'listItem', content },
        digits === undefined ? null : Number(digits),
      );
      containers.push({ blocks: content, indent: indent + markerText.length });
    }
  }
  return document;
}
