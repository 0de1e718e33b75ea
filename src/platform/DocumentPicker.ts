export interface PickedFile {
  /** A copy in the cache directory, which the caller removes. */
  path: string;
  name: string;
  size: number;
}

export interface DocumentPicker {
  /** Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
