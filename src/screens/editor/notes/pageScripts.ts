// Scripts for tentap's page, whose `.ProseMirror` element holds the Tiptap editor.
// Every value enters a script through `JSON.stringify`, and notes enter as ProseMirror JSON, never as HTML.
import type { NotesDocument } from '../../../formats/notes/NotesDocument';
import type { Theme } from '../../../theme';

export type NotesFormat = 'bold' | 'italic' | 'bulletList' | 'orderedList';

export interface PageState {
  /** The formats at the cursor. */
  formats: NotesFormat[];
  isFocused: boolean;
  contentHeight: number;
}

export type PageMessage =
  // Sent by tentap after each load of the page.
  | { type: 'editor-ready' }
  | { type: 'notes-state'; payload: PageState }
  | { type: 'notes-change'; payload: NotesDocument }
  | { type: 'notes-flushed' };

const TOGGLE_COMMANDS: Record<NotesFormat, string> = {
  bold: 'toggleBold',
  italic: 'toggleItalic',
  bulletList: 'toggleBulletList',
  orderedList: 'toggleOrderedList',
};

/** Wraps `body`, which can use `element`, `editor` and `post`. It does nothing while the page loads. */
function createScript(body: string): string {
  return `(() => {
    const element = document.querySelector('.ProseMirror');
    const editor = element && element.editor;
    const post = (type, payload) =>
      window.ReactNativeWebView.postMessage(JSON.stringify({ type, payload }));
    if (editor) { ${body} }
  })()`;
}

/** Loads `document` with the cursor at its end, and starts to report state and changes. */
export function createSetUpScript(document: NotesDocument): string {
  return createScript(`
    editor.setOptions({ editorProps: { attributes: {
      role: 'textbox', 'aria-label': 'Notes', 'aria-multiline': 'true',
    }, scrollMargin: 12 } });
    editor.chain()
      .setMeta('addToHistory', false)
      .setContent(${JSON.stringify(document)}, { emitUpdate: false })
      .setTextSelection(Number.MAX_SAFE_INTEGER)
      .run();
    let reportedState = '';
    const reportState = () => {
      const lastBlock = element.lastElementChild;
      const state = {
        formats: ${JSON.stringify(Object.keys(TOGGLE_COMMANDS))}
          .filter(format => window.hasCursor && editor.isActive(format)),
        isFocused: editor.isFocused,
        contentHeight: lastBlock.offsetTop + lastBlock.offsetHeight +
          parseFloat(getComputedStyle(element).paddingBottom),
      };
      if (JSON.stringify(state) !== reportedState) {
        reportedState = JSON.stringify(state);
        post('notes-state', state);
      }
    };
    editor.on('focus', () => { window.hasCursor = true; reportState(); });
    editor.on('transaction', reportState);
    editor.on('update', () => post('notes-change', editor.getJSON()));
    new ResizeObserver(reportState).observe(element);
  `);
}

export function createStyleScript(theme: Theme, fontScale: number): string {
  const { colors, sizes, spacing, typography } = theme;
  const { fontSize, lineHeight } = typography.body;
  const css = `
    html { background: ${colors.card}; }
    .ProseMirror {
      box-sizing: border-box;
      padding: ${spacing.md}px ${sizes.rowPadding}px;
      color: ${colors.text};
      caret-color: ${colors.accent};
      font: ${fontSize * fontScale}px / ${lineHeight * fontScale}px
        -apple-system, Roboto, sans-serif;
      -webkit-text-size-adjust: none;
    }
    .ProseMirror p, .ProseMirror ul, .ProseMirror ol { margin: 0; }
    .ProseMirror ul, .ProseMirror ol { padding-inline-start: 1.6em; }
    .ProseMirror li::marker { color: ${colors.muted}; }
    .ProseMirror > p:only-child:has(> br:only-child)::before {
      content: 'Add a note';
      float: left;
      height: 0;
      color: ${colors.muted};
    }
    * { scrollbar-color: ${colors.track} transparent; }`;
  return createScript(`
    window.notesStyle = window.notesStyle ||
      document.head.appendChild(document.createElement('style'));
    window.notesStyle.textContent = ${JSON.stringify(css)};
  `);
}

export function createToggleScript(format: NotesFormat): string {
  return createScript(
    `editor.chain().focus().${TOGGLE_COMMANDS[format]}().run();`,
  );
}

/**
 * Inserts `stamp` in bold after the selection, followed by a plain space. Before the user has placed the
 * cursor, the stamp starts a new last line.
 */
export function createStampScript(stamp: string): string {
  return createScript(`
    const { doc, selection: { $to } } = editor.state;
    const space = { type: 'text', text: ' ' };
    const content = [
      { type: 'text', text: ${JSON.stringify(
        stamp,
      )}, marks: [{ type: 'bold' }] },
      space,
    ];
    const isAfterWord = /\\S$/.test(($to.nodeBefore && $to.nodeBefore.text) || '');
    const chain = editor.chain();
    if (!window.hasCursor && doc.lastChild.content.size > 0) {
      chain.insertContentAt(doc.content.size, { type: 'paragraph', content });
    } else {
      chain.setTextSelection($to.pos).insertContent(isAfterWord ? [space, ...content] : content);
    }
    window.hasCursor = true;
    chain.focus().scrollIntoView().run();
  `);
}

/** Messages keep their order, so the reply follows every change that was made before it. */
export const FLUSH_SCRIPT = createScript(`post('notes-flushed');`);
