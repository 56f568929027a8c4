import { formatLastOpened } from '../../src/library/formatLastOpened';

const NOW = Date.parse('2027-03-10T15:00:00Z');

it.each([
  ['2027-03-10T14:59:30Z', 'just now'],
  ['2027-03-10T14:55:00Z', '5 min ago'],
  ['2027-03-10T09:00:00Z', '6 h ago'],
  ['2027-03-09T23:00:00Z', 'yesterday'],
  ['2027-03-06T12:00:00Z', '4 days ago'],
  ['2026-12-24T12:00:00Z', '24 Dec 2026'],
])('formats %s as "%s"', (time, expected) => {
  expect(formatLastOpened(Date.parse(time), NOW)).toBe(expected);
});
