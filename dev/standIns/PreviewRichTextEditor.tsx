import type { RichTextEditor } from '../../src/platform/RichTextEditor';

export const PreviewRichTextEditor: RichTextEditor = () => null;
