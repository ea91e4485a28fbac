import { matchesSearch } from './searchText';

test.each([
  ['', true],
  [' SÃO ', true],
  ['paulo sao', true],
  ['sao tome', false],
])('matchesSearch of "America/São Paulo" with %j is %s', (query, expected) => {
  expect(matchesSearch('America/São Paulo', query)).toBe(expected);
});
