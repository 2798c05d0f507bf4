// A stored contact is a lower-case e-mail address or an E.164 number.

export const isPhone = (contact: string): boolean => /^\+\d+$/.test(contact);

const US_NUMBER_PATTERN = /^(?:\+?1)?(\d{3})(\d{3})(\d{4})$/;

/** Formats a stored or typed US number as "(312) 555-0142". Returns any other `contact` unchanged. */
export function formatContact(contact: string): string {
  const compactContact = contact.replace(/[\s().-]/g, '');
  if (!US_NUMBER_PATTERN.test(compactContact)) return contact;
  return compactContact.replace(US_NUMBER_PATTERN, '($1) $2-$3');
}
