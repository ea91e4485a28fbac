const EMAIL_PATTERN = /[^\s@<>(),;:?&#%/]+@[\w-]+(?:\.[\w-]+)+/;
const PHONE_PATTERN = /\+?\(?\d(?:[ ().-]{0,2}\d){6,14}/;

/** The ways to reach a client whose `contact` is free text: `[{kind, address, url}]`. */
export function findContactLinks(contact) {
  const [email] = contact?.match(EMAIL_PATTERN) ?? [];
  const [phone] = contact?.replace(EMAIL_PATTERN, '').match(PHONE_PATTERN) ?? [];
  const digits = phone?.replace(/[^\d+]/g, '');
  return [
    phone && { kind: 'call', address: phone, url: `tel:${digits}` },
    phone && { kind: 'message', address: phone, url: `sms:${digits}` },
    email && { kind: 'mail', address: email, url: `mailto:${email}` },
  ].filter(Boolean);
}
