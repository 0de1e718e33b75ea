import { useMemo } from 'react';
import { View } from 'react-native';
import {
  BlockNode,
  getItemNumber,
  hasMark,
  ListNode,
  ParagraphNode,
  TextNode,
} from '../../formats/notes/NotesDocument';
import { parseNotes } from '../../formats/notes/parseNotes';
import { createThemedStyles } from '../../theme';
import { Text } from '../ui';

export interface NotesTextProps {
  markdown: string;
}

/** Notes, read-only, with their bold, italic and lists. */
export function NotesText({ markdown }: NotesTextProps) {
  const { content } = useMemo(
    () => parseNotes(markdown.replace(/^[\r\n]+/, '').trimEnd()),
    [markdown],
  );
  return <Blocks blocks={content} />;
}

/** Groups consecutive paragraphs, so that a long note is one native view instead of one per line. */
function groupParagraphs(blocks: BlockNode[]): (ParagraphNode[] | ListNode)[] {
  const groups: (ParagraphNode[] | ListNode)[] = [];
  for (const block of blocks) {
    const lastGroup = groups[groups.length - 1];
    if (block.type !== 'paragraph') {
      groups.push(block);
    } else if (Array.isArray(lastGroup)) {
      lastGroup.push(block);
    } else {
      groups.push([block]);
    }
  }
  return groups;
}

function Blocks({ blocks }: { blocks: BlockNode[] }) {
  return groupParagraphs(blocks).map((group, index) =>
    Array.isArray(group) ? (
      <Paragraphs key={index} paragraphs={group} />
    ) : (
      <List key={index} list={group} />
    ),
  );
}

function Paragraphs({ paragraphs }: { paragraphs: ParagraphNode[] }) {
  const nodes = paragraphs.flatMap((paragraph, index) => [
    ...(index > 0 ? [{ type: 'hardBreak' as const }] : []),
    ...(paragraph.content ?? []),
  ]);
  return (
    <Text>
      {nodes.map((node, index) => {
        if (node.type === 'hardBreak') {
          return '\n';
        }
        return node.marks ? <MarkedText key={index} node={node} /> : node.text;
      })}
      {/* An empty last line has no height without a character. */}
      {nodes[nodes.length - 1]?.type !== 'text' && ' '}
    </Text>
  );
}

function MarkedText({ node }: { node: TextNode }) {
  const styles = useStyles();
  return (
    <Text
      weight={hasMark(node, 'bold') ? 'bold' : undefined}
      style={hasMark(node, 'italic') && styles.italic}
    >
      {node.text}
    </Text>
  );
}

function List({ list }: { list: ListNode }) {
  const styles = useStyles();
  return list.content.map((item, index) => (
    <View key={index} style={styles.item}>
      <Text color="muted" align="right" isTabular style={styles.marker}>
        {list.type === 'bulletList' ? '•' : `${getItemNumber(list, index)}.`}
      </Text>
      <View style={styles.itemContent}>
        <Blocks blocks={item.content} />
      </View>
    </View>
  ));
}

const useStyles = createThemedStyles(({ spacing }) => ({
  italic: { fontStyle: 'italic' },
  item: { flexDirection: 'row', gap: spacing.sm },
  marker: { minWidth: spacing.lg },
  itemContent: { flex: 1 },
}));
