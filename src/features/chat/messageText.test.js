import {
  completeMention,
  findCaretIndex,
  findPartialMention,
  isResolvedMention,
  selectMentionedIds,
  splitMessageText,
} from './messageText';

test.each([
  ['@Ana hi', ['@Ana']],
  ['Thanks @ana.lima.', ['@ana.lima']],
  ['(@joão)', ['@joão']],
  ['shop@ana.example', []],
  ['See https://mill.example/@ana?q=1.', ['https://mill.example/@ana?q=1']],
  ['(www.mill.example)', ['www.mill.example']],
  ['https://wiki.example/Tulle_(fabric)', ['https://wiki.example/Tulle_(fabric)']],
  ['javascript:alert(1) tel:123', []],
])('splitMessageText finds the links and mentions of %j', (text, expectedValues) => {
  const parts = splitMessageText(text);

  expect(parts.filter(({ type }) => type !== 'text').map(({ value }) => value)).toEqual(
    expectedValues,
  );
  expect(parts.map(({ value }) => value).join('')).toBe(text);
});

test.each([
  ['Hi @joa', 'joa'],
  ['@', ''],
  ['Hi @joa ', undefined],
  ['shop@ana', undefined],
])('findPartialMention reads the query of %j', (text, expectedQuery) => {
  expect(findPartialMention(text, text.length)?.query).toBe(expectedQuery);
});

test.each([
  ['Hi @j', 'Hi @jo', 6],
  ['Hi @ there', 'Hi @j there', 5],
  ['Hi @jo there', 'Hi @j there', 5],
  ['@an', '@ann', 4],
])('findCaretIndex follows a change from %j to %j', (previousText, text, expectedIndex) => {
  expect(findCaretIndex(previousText, text)).toBe(expectedIndex);
});

test('completing a mention keeps the text after it', () => {
  const text = 'Hi @jo there';

  expect(completeMention(text, findPartialMention(text, 6), 'joão')).toBe('Hi @joão there');
});

test('a suggested member whose name was edited away is not mentioned', () => {
  const members = [
    { id: '1', username: 'ana' },
    { id: '2', username: 'ana.lima' },
  ];

  expect(selectMentionedIds('Thanks @ana.lima.', members)).toEqual(['2']);
});

test.each([
  ['@Bia', true],
  ['@nobody', false],
])('isResolvedMention of %s beside a mention of bia is %s', (mention, expectedResult) => {
  expect(isResolvedMention(mention, ['bia'])).toBe(expectedResult);
});
