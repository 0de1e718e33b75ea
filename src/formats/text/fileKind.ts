import { isomorphicDecode, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { isBlank } from '../../domain/text';

export type FileKind =
  | 'vcard'
  | 'csv'
  | 'archive'
  | 'workbook'
  /** Text that is unreadable until the user picks its encoding. */
  | 'undecodable'
  | 'empty'
  | 'binary'
  /** Text in a format other than vCard and CSV. */
  | 'unsupported';

const ZIP_SIGNATURE = 'PK\x03\x04';
const LEGACY_OFFICE_SIGNATURE = '\xd0\xcf\x11\xe0';
const WORKBOOK_NAME = /\.(xls[xmb]?|ods|numbers)$/i;
const WORKBOOK_ENTRY =
  /xl\/(workbook|worksheets|_rels)|opendocument\.spreadsheet|Index\/Document\.iwa/;
const OTHER_TEXT_FORMAT =
  /^(<[?!a-z]|\{\s*"|\[\s*\{|\{\\rtf|BEGIN:VCALENDAR|dn::? )/i;
/* eslint-disable no-control-regex */
const CONTROL_CHARACTERS = /[\x00-\x08\x0e-\x19\x1c-\x1f]/g;
/** UTF-16 without a byte order mark has a NUL beside each ASCII character. */
const INTERLEAVED_NULS = /([\x20-\x7e]\x00){4}/;
const BINARY_NULS = /\x00{4}/;
/* eslint-enable no-control-regex */
const MAX_CONTROL_CHARACTER_SHARE = 0.02;

/** Classifies a file by `head`, its first bytes. `fileName` only settles what the content leaves open. */
export function identifyFile(
  head: Uint8Array,
  fileName: string,
  encoding: string,
): FileKind {
  const rawHead = isomorphicDecode(head);
  if (rawHead.startsWith(ZIP_SIGNATURE)) {
    return WORKBOOK_ENTRY.test(rawHead) || WORKBOOK_NAME.test(fileName)
      ? 'workbook'
      : 'archive';
  }
  if (rawHead.startsWith(LEGACY_OFFICE_SIGNATURE)) {
    return /\.(doc|ppt|msg)$/i.test(fileName) ? 'binary' : 'workbook';
  }
  const text = legacyHookDecode(head, encoding).trimStart();
  if (isBlank(text)) {
    return 'empty';
  }
  const controlCount = text.match(CONTROL_CHARACTERS)?.length ?? 0;
  if (
    text.startsWith('%PDF') ||
    controlCount > text.length * MAX_CONTROL_CHARACTER_SHARE
  ) {
    return INTERLEAVED_NULS.test(text) && !BINARY_NULS.test(text)
      ? 'undecodable'
      : 'binary';
  }
  const cardIndex = text.search(/^[ \t]*BEGIN: ?VCARD[ \t]*$/im);
  if (cardIndex === 0 || (cardIndex > 0 && !/\.[ct]sv$/i.test(fileName))) {
    return 'vcard';
  }
  return OTHER_TEXT_FORMAT.test(text) || /\.vc(f|ard)$/i.test(fileName)
    ? 'unsupported'
    : 'csv';
}
