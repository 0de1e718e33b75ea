import clamp from 'lodash/clamp';
import {
  BlockNode,
  getItemNumber,
  hasMark,
  ListNode,
  NotesDocument,
  ParagraphNode,
  TextNode,
} from './NotesDocument';
import { LINE_BREAK } from './parseNotes';
import { escapeInlineText, escapeLineStarts } from './plainText';

const MAX_ITEM_NUMBER = 999_999_999;

function serializeLine(nodes: TextNode[]): string {
  let line = '';
  let isBold = false;
  let isItalic = false;

  function setMarks(shouldBeBold: boolean, shouldBeItalic: boolean): void {
    line += shouldBeBold === isBold ? '' : '**';
    line += shouldBeItalic === isItalic ? '' : '*';
    isBold = shouldBeBold;
    isItalic = shouldBeItalic;
  }

  for (const node of nodes.filter(({ text }) => text !== '')) {
    setMarks(hasMark(node, 'bold'), hasMark(node, 'italic'));
    line += escapeInlineText(node.text);
  }
  setMarks(false, false);
  return escapeLineStarts(line);
}

/** Returns one line, and one more for each line break inside `paragraph`. */
function serializeParagraph(paragraph: ParagraphNode): string[] {
  const lines: TextNode[][] = [[]];
  for (const node of paragraph.content ?? []) {
    if (node.type === 'hardBreak') {
      lines.push([]);
    } else {
      node.text.split(LINE_BREAK).forEach((text, index) => {
        if (index > 0) {
          lines.push([]);
        }
        lines[lines.length - 1].push({ ...node, text });
      });
    }
  }
  return lines.map(serializeLine);
}

function serializeList(list: ListNode): string[] {
  return list.content.flatMap((item, itemIndex) => {
    const marker =
      list.type === 'bulletList'
        ? '- '
        : `${clamp(getItemNumber(list, itemIndex), 0, MAX_ITEM_NUMBER)}. `;
    const indent = ' '.repeat(marker.length);
    return serializeBlocks(item.content).map(
      (line, lineIndex) => (lineIndex === 0 ? marker : indent) + line,
    );
  });
}

function serializeBlocks(blocks: BlockNode[]): string[] {
  return blocks.flatMap(block =>
    block.type === 'paragraph'
      ? serializeParagraph(block)
      : serializeList(block),
  );
}

/** Returns the Markdown of the editor's `document`. `parseNotes` is its inverse. */
export function serializeNotes(document: NotesDocument): string {
  return serializeBlocks(document.content).join('\n');
}
