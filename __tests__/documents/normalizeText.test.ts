import { normalizeText } from '../../src/utils/normalizeText';

it('removes a leading byte order mark', () => {
  expect(normalizeText('\uFEFF# Inlet')).toBe('# Inlet');
});

it('converts CRLF and CR line endings to LF', () => {
  expect(normalizeText('a\r\nb\rc\n')).toBe('a\nb\nc\n');
});
