/** The contacts that lose a value through a change of a custom field. */
export interface ValueLoss {
  contactCount: number;
  /** The part of `contactCount` that is in Recently deleted. */
  deletedContactCount: number;
}

export function countAffectedContacts(
  contacts: { isDeleted: boolean }[],
): ValueLoss {
  return {
    contactCount: contacts.length,
    deletedContactCount: contacts.filter(contact => contact.isDeleted).length,
  };
}
