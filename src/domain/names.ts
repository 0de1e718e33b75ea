import { UserError } from './errors';
import { LIMITS } from './limits';
import { foldText } from './text';

/**
 * Validates the name of a list, group, custom field or saved search.
 * Returns the user's message, or null when `name` is valid and not among `existingNames`.
 */
export function validateName(
  name: string,
  existingNames: string[] = [],
): string | null {
  const trimmedName = name.trim();
  if (trimmedName === '') {
    return 'Enter a name.';
  }
  if (Array.from(trimmedName).length > LIMITS.nameLength) {
    return `Use ${LIMITS.nameLength} characters or fewer.`;
  }
  const foldedName = foldText(trimmedName);
  if (existingNames.some(existing => foldText(existing) === foldedName)) {
    return `“${trimmedName}” is already in use.`;
  }
  return null;
}

/** Throws the message of `validateName` as a `UserError`. */
export function requireValidName(
  name: string,
  existingNames: string[] = [],
): void {
  const message = validateName(name, existingNames);
  if (message !== null) {
    throw new UserError(message);
  }
}

/** Returns `name`, shortened to the length limit and numbered until it is not among `existingNames`. */
export function createUniqueName(
  name: string,
  existingNames: string[],
): string {
  const foldedNames = new Set(existingNames.map(foldText));
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? '' : ` ${copyNumber}`;
    const characters = Array.from(name.trim());
    const candidate =
      characters.slice(0, LIMITS.nameLength - suffix.length).join('') + suffix;
    if (!foldedNames.has(foldText(candidate))) {
      return candidate;
    }
  }
}

/** Orders named items by folded name, then by id. */
export function compareByName(
  first: { id: string; name: string },
  second: { id: string; name: string },
): number {
  const firstKey = `${foldText(first.name)}\0${first.id}`;
  const secondKey = `${foldText(second.name)}\0${second.id}`;
  return firstKey < secondKey ? -1 : 1;
}
