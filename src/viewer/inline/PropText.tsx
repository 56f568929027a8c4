import { useContext } from 'react';
import type { PlaceholderModel } from '../../documents/components/models';
import CodeTokens from '../highlight/CodeTokens';
import type { CodeToken } from '../highlight/highlightLines';
import { MatchContext } from '../rows/RenderContext';

type PropTextProps = PlaceholderModel['props'][number];

/** A placeholder's `name = value`. It must be inside a `<Text>`. */
export default function PropText({ name, value }: PropTextProps) {
  const matcher = useContext(MatchContext)?.matcher ?? null;
  const tokens: CodeToken[] = [
    { text: name, role: 'name' },
    { text: name === '' ? '' : ' = ', role: null },
    { text: value, role: value.startsWith('{') ? null : 'string' },
  ];
  return <CodeTokens tokens={tokens} matcher={matcher} currentIndex={null} />;
}
