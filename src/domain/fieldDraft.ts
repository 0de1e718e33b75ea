import type { CustomField, FieldType } from './customField';
import { LIMITS } from './limits';
import { validateName } from './names';
import { foldText, isBlank } from './text';

export interface ChoiceDraft {
  name: string;
  /** The stored choice that this one renames; null for a new choice. */
  previousName: string | null;
}

/** A custom field's definition while the user edits it. */
export interface FieldDraft {
  name: string;
  type: FieldType;
  choices: ChoiceDraft[];
}

export interface FieldDraftErrors {
  name?: string;
  choices?: string;
}

export function hasChoices(type: FieldType): boolean {
  return type === 'single' || type === 'multi';
}

export function createFieldDraft(field?: CustomField): FieldDraft {
  return {
    name: field?.name ?? '',
    type: field?.type ?? 'text',
    choices: field?.choices.map(name => ({ name, previousName: name })) ?? [],
  };
}

/** Returns `draft` as it is stored: trimmed, without blank choices, and without choices for other types. */
export function normalizeFieldDraft({
  name,
  type,
  choices,
}: FieldDraft): FieldDraft {
  return {
    name: name.trim(),
    type,
    choices: (hasChoices(type) ? choices : [])
      .filter(choice => !isBlank(choice.name))
      .map(choice => ({
        name: choice.name.trim(),
        previousName: choice.previousName,
      })),
  };
}

function validateChoices(choices: ChoiceDraft[]): string | undefined {
  if (choices.length === 0) {
    return 'Add at least one choice.';
  }
  if (choices.length > LIMITS.choicesPerField) {
    return `A field holds up to ${LIMITS.choicesPerField} choices.`;
  }
  const foldedNames = choices.map(choice => foldText(choice.name));
  const repeatedChoice = choices.find(
    (_, index) => foldedNames.indexOf(foldedNames[index]) < index,
  );
  return repeatedChoice && `“${repeatedChoice.name}” is listed twice.`;
}

/** Returns the user's messages, none for a valid draft. `otherFields` are the list's other custom fields. */
export function validateFieldDraft(
  draft: FieldDraft,
  otherFields: CustomField[],
): FieldDraftErrors {
  const { name, type, choices } = normalizeFieldDraft(draft);
  return {
    name:
      validateName(
        name,
        otherFields.map(field => field.name),
      ) ?? undefined,
    choices: hasChoices(type) ? validateChoices(choices) : undefined,
  };
}
