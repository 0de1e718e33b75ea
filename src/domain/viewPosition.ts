export interface ViewPosition {
  /** Null when the contact is not in the view. */
  index: number | null;
  previousId: string | undefined;
  nextId: string | undefined;
}

/**
 * Returns the position of `contactId` in `contactIds`. A contact that has left the view keeps the gap that
 * it had in `earlierIds`, the last view that held it. One that was never in the view precedes all others.
 */
export function getViewPosition(
  contactId: string,
  contactIds: string[],
  earlierIds: string[],
): ViewPosition {
  const index = contactIds.indexOf(contactId);
  if (index >= 0) {
    return {
      index,
      previousId: contactIds[index - 1],
      nextId: contactIds[index + 1],
    };
  }
  const remainingIds = new Set(contactIds);
  const previousId = earlierIds
    .slice(0, Math.max(earlierIds.indexOf(contactId), 0))
    .reverse()
    .find(id => remainingIds.has(id));
  const nextIndex = previousId ? contactIds.indexOf(previousId) + 1 : 0;
  return { index: null, previousId, nextId: contactIds[nextIndex] };
}
