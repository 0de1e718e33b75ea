import { z } from 'zod';
import { LABELS_PER_SHEET } from './sheetLayouts';

export const NAME_FORMATS = [
  'firstLast',
  'lastFirst',
  'withCompany',
  'withTitle',
  'companyOnly',
] as const;
export type NameFormat = (typeof NAME_FORMATS)[number];

/** The text of the outer columns stays on the page up to this offset. */
export const MAX_OFFSET_MM = 5;

const offsetSchema = z.number().min(-MAX_OFFSET_MM).max(MAX_OFFSET_MM).catch(0);

/** Everything that decides the text of the labels and its size. An invalid stored value reads as its default. */
const labelFormatSchema = z.object({
  labelsPerSheet: z.literal(LABELS_PER_SHEET).catch(30),
  nameFormat: z.enum(NAME_FORMATS).catch('firstLast'),
  /** A custom field whose value replaces the name. `nameFormat` applies where it is empty or does not exist. */
  nameFieldId: z.string().nullable().catch(null),
  countryMode: z.enum(['abroad', 'always', 'never']).catch('abroad'),
  usesCapitals: z.boolean().catch(false),
  mergesHouseholds: z.boolean().catch(false),
});
export type LabelFormat = z.infer<typeof labelFormatSchema>;

const labelSettingsSchema = z.object({
  format: labelFormatSchema.catch(() => labelFormatSchema.parse({})),
  /** Millimeters to the right and down, which correct the feed of the user's printer. */
  offset: z.object({ x: offsetSchema, y: offsetSchema }).catch({ x: 0, y: 0 }),
  /** The first unused position of the last sheet that was printed, by labels per sheet. */
  nextFreePositions: z.record(z.string(), z.int().min(1)).catch({}),
});
export type LabelSettings = z.infer<typeof labelSettingsSchema>;
export type PrintOffset = LabelSettings['offset'];

export function parseLabelSettings(storedValue: unknown): LabelSettings {
  return labelSettingsSchema.parse(storedValue ?? {});
}
