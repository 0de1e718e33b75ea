import { LineBuffer } from '../text/LineBuffer';

const QUOTED_PRINTABLE_HEAD = /^[^:]*[;=]QUOTED-PRINTABLE[;:]/i;
/** Some writers end a value with a soft line break, so a line that starts like this is not its continuation. */
const PROPERTY_START =
  /^(\w+\.)?(BEGIN|END|N|FN|TEL|EMAIL|ADR|LABEL|ORG|TITLE|URL|NOTE|BDAY|PHOTO|CATEGORIES|NICKNAME|REV|UID|X-[A-Z-]+)[;:]/;

function isFold(line: string): boolean {
  return line[0] === ' ' || line[0] === '\t';
}

/** Removes the soft line breaks of quoted-printable values. A final "=" in any other value is content. */
function joinSoftBreaks(text: string): string {
  if (!text.includes('=\n') && !text.includes('= ')) {
    return text;
  }
  const parts: string[] = [];
  let isQuotedPrintable = false;
  let hasSoftBreak = false;
  for (const line of text.split('\n')) {
    if (!hasSoftBreak || PROPERTY_START.test(line)) {
      parts.push('\n');
      isQuotedPrintable = isFold(line)
        ? isQuotedPrintable
        : QUOTED_PRINTABLE_HEAD.test(line);
    }
    hasSoftBreak = isQuotedPrintable && line.trimEnd().endsWith('=');
    parts.push(hasSoftBreak ? line.slice(0, line.lastIndexOf('=')) : line);
  }
  return parts.join('');
}

function unfoldLines(text: string): string {
  const lines = joinSoftBreaks(text)
    .replaceAll('\n\n', '\n')
    .replaceAll('\n ', '');
  // A search for one character is much faster than one that stops at every line feed.
  return lines.includes('\t') ? lines.replaceAll('\n\t', '') : lines;
}

/** Returns the index of the last line of `lines` that cannot continue the line before it, or -1. */
function findLastPropertyStart(lines: string): number {
  let endIndex = lines.length - 1;
  while (endIndex > 0) {
    const startIndex = lines.lastIndexOf('\n', endIndex - 1) + 1;
    const line = lines.slice(startIndex, endIndex);
    if (PROPERTY_START.test(line) || /^(BEGIN|END):VCARD/i.test(line)) {
      return startIndex;
    }
    endIndex = startIndex - 1;
  }
  return -1;
}

/** Turns chunks of a vCard file into runs of complete content lines. */
export class LineUnfolder {
  private readonly lineBuffer: LineBuffer;
  /** The last content line so far, which the next chunk can continue. */
  private pendingLines = '';

  /** Text past `maxLineLength` in one content line is dropped, which bounds the memory. */
  constructor(private readonly maxLineLength: number) {
    this.lineBuffer = new LineBuffer(maxLineLength);
  }

  takeLines(chunk: string): string {
    const lines = this.lineBuffer.takeLines(chunk);
    const splitIndex = findLastPropertyStart(lines);
    if (splitIndex < 0) {
      this.pendingLines +=
        this.pendingLines.length > this.maxLineLength ? '' : lines;
      return '';
    }
    const completeLines = this.pendingLines + lines.slice(0, splitIndex);
    this.pendingLines = lines.slice(splitIndex);
    return unfoldLines(completeLines);
  }

  takeLastLines(chunk: string): string {
    return unfoldLines(
      this.pendingLines + this.lineBuffer.takeLastLines(chunk),
    );
  }
}
