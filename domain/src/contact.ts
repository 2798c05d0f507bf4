// A stored contact is a lower-case e-mail address or an E.164 number.

export const isPhone = (contact: string): boolean => /^\+\d+$/.test(contact);

export const formatContact = (contact: string): string =>
  contact.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
