import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useServices } from '../../../context/ServicesContext';
import { formatLocalIsoDateTime } from '../../../domain/dates';
import { parseNotes } from '../../../formats/notes/parseNotes';
import { serializeNotes } from '../../../formats/notes/serializeNotes';
import type {
  RichTextEditorHandle,
  RichTextEditorProps,
} from '../../../platform/RichTextEditor';
import { useTheme } from '../../../theme';
import {
  createSetUpScript,
  createStampScript,
  createStyleScript,
  createToggleScript,
  FLUSH_SCRIPT,
  NotesFormat,
  PageMessage,
  PageState,
} from './pageScripts';

/** A page that has stopped responding must not block Save. */
const FLUSH_TIMEOUT_MS = 1000;

export interface NotesEditor {
  editorProps: RichTextEditorProps;
  /** Null until the page shows the notes. */
  pageState: PageState | null;
  toggleFormat(format: NotesFormat): void;
  insertStamp(): void;
  /** Resolves once `onChange` has received everything that the user typed. */
  flushChanges(): Promise<void>;
}

/** Drives the rich text page. The page owns the notes, and reads `markdown` only when it loads. */
export function useNotesEditor(
  markdown: string,
  onChange: (markdown: string) => void,
): NotesEditor {
  const { clock } = useServices().adapters;
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const editorRef = useRef<RichTextEditorHandle>(null);
  const resolveFlushRef = useRef<() => void>(undefined);
  const [pageState, setPageState] = useState<PageState | null>(null);
  const [initialNotes] = useState(() => ({
    markdown,
    serialized: serializeNotes(parseNotes(markdown)),
  }));

  useEffect(() => {
    editorRef.current?.runScript(createStyleScript(theme, fontScale));
  }, [theme, fontScale]);

  function handleMessage(data: string): void {
    const message: PageMessage = JSON.parse(data);
    switch (message.type) {
      case 'editor-ready':
        editorRef.current?.runScript(createStyleScript(theme, fontScale));
        editorRef.current?.runScript(createSetUpScript(parseNotes(markdown)));
        break;
      case 'notes-state':
        setPageState(message.payload);
        break;
      case 'notes-change': {
        // An edit that the user has reverted keeps the stored text, with its own line endings.
        const serialized = serializeNotes(message.payload);
        const isReverted = serialized === initialNotes.serialized;
        onChange(isReverted ? initialNotes.markdown : serialized);
        break;
      }
      case 'notes-flushed':
        resolveFlushRef.current?.();
    }
  }

  function runCommand(script: string): void {
    editorRef.current?.runScript(script);
    editorRef.current?.requestFocus();
  }

  async function flushChanges(): Promise<void> {
    if (pageState === null) {
      return;
    }
    await new Promise<void>(resolve => {
      const timer = setTimeout(resolve, FLUSH_TIMEOUT_MS);
      resolveFlushRef.current = () => {
        clearTimeout(timer);
        resolve();
      };
      editorRef.current?.runScript(FLUSH_SCRIPT);
    });
  }

  return {
    editorProps: { ref: editorRef, onMessage: handleMessage },
    pageState,
    toggleFormat: format => runCommand(createToggleScript(format)),
    insertStamp: () =>
      runCommand(createStampScript(formatLocalIsoDateTime(clock.now()))),
    flushChanges,
  };
}
