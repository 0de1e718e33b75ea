import type { ComponentType } from 'react';

export interface RichTextEditorProps {
  initialHtml: string;
}

export type RichTextEditor = ComponentType<RichTextEditorProps>;
