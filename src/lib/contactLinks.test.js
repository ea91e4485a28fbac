import { findContactLinks } from './contactLinks';

test.each([
  ['+1 (202) 555-0142', ['tel:+12025550142', 'sms:+12025550142']],
  ['ana1234567@mail.example', ['mailto:ana1234567@mail.example']],
  ['912 345 678, ana@mail.example', ['tel:912345678', 'sms:912345678', 'mailto:ana@mail.example']],
  ['ana@mail.example?bcc=other', ['mailto:ana@mail.example']],
  ['@ana.sews', []],
  [null, []],
])('finds the links in %j', (contact, expectedUrls) => {
  expect(findContactLinks(contact).map(({ url }) => url)).toEqual(expectedUrls);
});
