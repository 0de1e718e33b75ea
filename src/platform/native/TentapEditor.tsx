import type { RichTextEditor } from '../RichTextEditor';

export const TentapEditor: RichTextEditor = () => null;
