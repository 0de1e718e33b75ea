import {
  BoldBridge,
  BulletListBridge,
  CoreBridge,
  HardBreakBridge,
  HistoryBridge,
  ItalicBridge,
  OrderedListBridge,
} from '@10play/tentap-editor';

/** Keeps typed and pasted `*`, `_` and `1. ` as text, where Tiptap would turn them into formatting. */
const NO_MARKDOWN_SHORTCUTS = { addInputRules: null, addPasteRules: null };

/** The schema of the editor. It drops any other markup on paste, so each document can be serialized. */
export const NOTES_BRIDGES = [
  CoreBridge,
  HistoryBridge,
  HardBreakBridge,
  ...[BoldBridge, ItalicBridge, BulletListBridge, OrderedListBridge].map(
    bridge => bridge.extendExtension(NO_MARKDOWN_SHORTCUTS),
  ),
];
