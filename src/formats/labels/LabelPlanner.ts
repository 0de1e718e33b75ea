import uniq from 'lodash/uniq';
import { Contact, formatDisplayName } from '../../domain/contact';
import {
  CustomField,
  formatCustomValue,
  readCustomValue,
} from '../../domain/customField';
import type { Locale } from '../../domain/locale';
import { findPreferredMethod } from '../../domain/method';
import {
  AddressFormatter,
  PostalAddress,
  readAddress,
} from './AddressFormatter';
import { fitLabel, FittedLabel } from './fitLabel';
import type { LabelFormat } from './labelSettings';
import {
  cleanText,
  convertToCapitals,
  LabelLine,
  splitLines,
} from './labelText';
import { Addressee, formatNameLines } from './nameLines';
import type { PrintFont } from './PrintFont';
import { SHEET_LAYOUTS, SheetLayout } from './sheetLayouts';

export const PROBLEM_KINDS = ['skipped', 'unprintable', 'truncated'] as const;
export type ProblemKind = (typeof PROBLEM_KINDS)[number];

export interface LabelProblem {
  contactId: string;
  name: string;
  /** The characters that the font lacks, or the truncated lines as they print. */
  detail?: string;
}

export interface PlannedLabel extends FittedLabel {
  hasProblem: boolean;
}

/** What the preview draws and the PDF prints. */
export interface LabelPlan {
  font: PrintFont;
  layout: SheetLayout;
  labels: PlannedLabel[];
  problems: Record<ProblemKind, LabelProblem[]>;
}

interface Member extends Addressee {
  contactId: string;
}

interface Recipient {
  address: PostalAddress;
  members: Member[];
}

const MAX_LISTED_CHARACTER_COUNT = 20;

/** Call `addContact` for each contact in order, then `fitLabels` until `pendingCount` is 0. */
export class LabelPlanner {
  readonly plan: LabelPlan;
  private readonly addresses: AddressFormatter;
  private readonly recipients: Recipient[] = [];
  private readonly households = new Map<string, Recipient>();

  constructor(
    font: PrintFont,
    private readonly format: LabelFormat,
    private readonly nameField: CustomField | undefined,
    private readonly locale: Locale,
  ) {
    this.addresses = new AddressFormatter(
      locale.countryCode,
      format.countryMode,
    );
    this.plan = {
      font,
      layout: SHEET_LAYOUTS[format.labelsPerSheet],
      labels: [],
      problems: { skipped: [], unprintable: [], truncated: [] },
    };
  }

  get pendingCount(): number {
    return this.recipients.length - this.plan.labels.length;
  }

  addContact(contact: Contact): void {
    const method = findPreferredMethod(contact.methods, 'address');
    const address = method && readAddress(method);
    if (!address) {
      const name = formatDisplayName(contact);
      this.plan.problems.skipped.push({ contactId: contact.id, name });
      return;
    }
    const member = this.createMember(contact);
    const key = this.format.mergesHouseholds
      ? this.addresses.createHouseholdKey(address)
      : null;
    const household = key === null ? undefined : this.households.get(key);
    if (household) {
      household.members.push(member);
      return;
    }
    const recipient = { address, members: [member] };
    this.recipients.push(recipient);
    if (key !== null) {
      this.households.set(key, recipient);
    }
  }

  /** Adds the next `maxCount` labels to `plan`. */
  fitLabels(maxCount: number): void {
    const start = this.plan.labels.length;
    for (const recipient of this.recipients.slice(start, start + maxCount)) {
      this.addLabel(recipient);
    }
  }

  private createMember(contact: Contact): Member {
    const { nameField, locale } = this;
    const value = nameField ? readCustomValue(nameField, contact.custom) : null;
    return {
      contactId: contact.id,
      givenName: cleanText(contact.givenName),
      middleName: cleanText(contact.middleName),
      familyName: cleanText(contact.familyName),
      company: cleanText(contact.company),
      title: cleanText(contact.title),
      customLines:
        nameField && value !== null
          ? splitLines(formatCustomValue(nameField.type, value, locale))
          : [],
    };
  }

  private formatLines({ address, members }: Recipient): LabelLine[] {
    const lines = formatNameLines(members, this.format.nameFormat)
      .map((text): LabelLine => ({ text }))
      .concat(this.addresses.formatLines(address));
    return this.format.usesCapitals
      ? lines.map(({ text, postcode }) => ({
          text: convertToCapitals(text),
          postcode: postcode && convertToCapitals(postcode),
        }))
      : lines;
  }

  private addLabel(recipient: Recipient): void {
    const { font, layout, labels } = this.plan;
    const lines = this.formatLines(recipient);
    const label = fitLabel(font, layout, lines);
    const missingCharacters = font.findMissingCharacters(label.lines.join(''));
    if (missingCharacters.length > 0) {
      const listedCharacters = uniq(missingCharacters).slice(
        0,
        MAX_LISTED_CHARACTER_COUNT,
      );
      this.addProblem('unprintable', recipient, listedCharacters.join(' '));
    }
    if (label.isTruncated) {
      const cutLines = label.lines.filter(
        text => !lines.some(line => line.text === text),
      );
      this.addProblem('truncated', recipient, cutLines.join('\n'));
    }
    const hasProblem = label.isTruncated || missingCharacters.length > 0;
    labels.push(Object.assign(label, { hasProblem }));
  }

  private addProblem(
    kind: ProblemKind,
    { members }: Recipient,
    detail: string,
  ): void {
    for (const member of members) {
      const name = formatDisplayName(member);
      this.plan.problems[kind].push({
        contactId: member.contactId,
        name,
        detail,
      });
    }
  }
}
