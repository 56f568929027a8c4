import { parsePageMessage } from '../../src/graphics/parsePageMessage';

function createReply(node: object) {
  const nodes = [{ tag: 'g', props: {}, children: [node] }];
  const graphics = [{ width: 1, height: 1, depth: 0, nodes }];
  return { type: 'reply', id: 1, result: { status: 'rendered', graphics } };
}

test('accepts a reply with an embedded bitmap', () => {
  const href = 'data:image/png;base64,AAAA';
  const reply = createReply({ tag: 'image', props: { href } });
  expect(parsePageMessage(JSON.stringify(reply))).toEqual(reply);
});

test.each([
  ['an unknown element', { tag: 'foreignObject', props: {} }],
  ['an unknown prop', { tag: 'rect', props: { onPress: 'x' } }],
  ['an object as a prop', { tag: 'rect', props: { fill: { uri: 'x' } } }],
  [
    'a remote image',
    { tag: 'image', props: { href: 'https://example.com/a.png' } },
  ],
  ['a local file', { tag: 'image', props: { href: 'file:///a.png' } }],
])('turns a reply with %s into a failure', (_name, node) => {
  expect(parsePageMessage(JSON.stringify(createReply(node)))).toMatchObject({
    id: 1,
    result: { status: 'failed' },
  });
});

test.each(['', '<svg/>', 'null', '{"type":"reply"}'])(
  'returns null for the text %j',
  text => {
    expect(parsePageMessage(text)).toBeNull();
  },
);
