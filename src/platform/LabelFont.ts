export interface LabelFont {
  /** Returns the TrueType font that label PDFs embed, as base64. */
  readFont(): Promise<string>;
}
