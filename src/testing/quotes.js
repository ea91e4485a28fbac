import { renderApp } from './renderApp';

export const DRAFT = {
  id: 'quote-1',
  number: 19,
  status: 'draft',
  currency: 'USD',
  clientName: 'Estúdio Sol',
  discount: '0.00',
  validUntil: '2099-03-10',
  items: [{ id: 'line-1', description: 'Linen apron', qty: '2', unitPrice: '75.60' }],
};
const OPTION = {
  id: 'line-2',
  description: 'Pocket',
  qty: '1',
  unitPrice: '10.00',
  isOptional: true,
};
export const SENT = {
  ...DRAFT,
  status: 'sent',
  sentAt: '2027-01-10T12:00:00Z',
  clientContact: '+1 202 555 0142',
  clientUrl: 'https://ourela.example/q/token',
  items: [...DRAFT.items, OPTION],
  photos: [],
  total: '151.20',
};
const ATELIER = { contact: 'marina@atelie.example', paymentInstructions: 'Bank transfer' };
const CONTACT_LINKS = {
  items: [
    { kind: 'whatsapp', address: '(202) 555-0142', url: 'https://wa.me/12025550142' },
    { kind: 'call', address: '(202) 555-0142', url: 'tel:+12025550142' },
  ],
};

/** Render the quote `quote-1`, which is DRAFT unless `responses` replaces it. */
export function openQuote(responses) {
  return renderApp('/quotes/quote-1', {
    responses: {
      'GET /quotes/quote-1': DRAFT,
      'GET /me/atelier': ATELIER,
      'POST /contact-links': CONTACT_LINKS,
      ...responses,
    },
  });
}
