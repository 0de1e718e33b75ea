import type { ComponentType, Ref } from 'react';

export interface RichTextEditorHandle {
  /** Runs JavaScript in the editor's page. */
  runScript(script: string): void;
  /** Gives the page the keyboard focus, without which its scripts cannot open the keyboard. */
  requestFocus(): void;
}

export interface RichTextEditorProps {
  ref: Ref<RichTextEditorHandle>;
  /** Receives what the page passes to `ReactNativeWebView.postMessage`, tentap's own messages included. */
  onMessage(data: string): void;
}

/** Hosts tentap's editor page with `NOTES_BRIDGES`, transparent and filling its parent. */
export type RichTextEditor = ComponentType<RichTextEditorProps>;
