// The subset of ProseMirror's JSON that the notes editor's schema allows.

export type MarkType = 'bold' | 'italic';

export interface TextNode {
  type: 'text';
  text: string;
  marks?: { type: MarkType }[];
}

export type InlineNode = TextNode | { type: 'hardBreak' };

export interface ParagraphNode {
  type: 'paragraph';
  content?: InlineNode[];
}

export interface ListItemNode {
  type: 'listItem';
  /** Starts with a paragraph. */
  content: BlockNode[];
}

export interface ListNode {
  type: 'bulletList' | 'orderedList';
  attrs?: { start: number };
  content: ListItemNode[];
}

export type BlockNode = ParagraphNode | ListNode;

export interface NotesDocument {
  type: 'doc';
  content: BlockNode[];
}

export function hasMark(node: TextNode, type: MarkType): boolean {
  return node.marks?.some(mark => mark.type === type) ?? false;
}

/** Returns the number of the item at `index` of an ordered list. */
export function getItemNumber(list: ListNode, index: number): number {
  return (list.attrs?.start ?? 1) + index;
}
