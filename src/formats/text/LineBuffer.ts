/** CR CR LF is what a CRLF file becomes after a second conversion to Windows line endings. */
const LINE_ENDING = /\r{1,2}\n|\r/g;

export function normalizeLineEndings(text: string): string {
  // A string search is several times faster than a regular expression, which has no JIT.
  const lfText = text.replaceAll('\r\n', '\n');
  return lfText.includes('\r') ? text.replace(LINE_ENDING, '\n') : lfText;
}

/** Turns chunks of text into runs of complete lines that end with a line feed. */
export class LineBuffer {
  private partialLine = '';
  private trailingReturns = '';

  /** Text past `maxLineLength` in one line is dropped, which bounds the memory. */
  constructor(private readonly maxLineLength: number) {}

  takeLines(chunk: string): string {
    // Fixed-width exports pad with NUL, which is never text.
    const rawText = this.trailingReturns + chunk.replaceAll('\0', '');
    // A carriage return at the end of a chunk can be the start of a longer line ending.
    this.trailingReturns = /\r*$/.exec(rawText.slice(-2))?.[0] ?? '';
    const text = normalizeLineEndings(
      rawText.slice(0, rawText.length - this.trailingReturns.length),
    );
    const endIndex = text.lastIndexOf('\n') + 1;
    if (endIndex === 0) {
      if (this.partialLine.length <= this.maxLineLength) {
        this.partialLine += text;
      }
      return '';
    }
    const lines = this.partialLine + text.slice(0, endIndex);
    this.partialLine = text.slice(endIndex);
    return lines;
  }

  takeLastLines(chunk: string): string {
    return this.takeLines(`${chunk}\n`);
  }
}
