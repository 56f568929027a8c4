import { listCardDocuments } from '../../../src/documents/components/listCardDocuments';
import { getCodeModel } from '../../../src/documents/dialects/code/getCodeModel';
import { summarizeBlocks, parseModel } from '../../../test/blockSummary';

const fence = (info, code) => `\`\`\`${info}\n${code}\n\`\`\`\n`;

describe('tabs', () => {
  function describeTabs(text) {
    return parseModel(text).tabs.map(
      tab => `${tab.label}: ${summarizeBlocks(tab.blocks)}`,
    );
  }

  it.each([
    [
      '<Tabs>',
      '<TabItem label="A">x</TabItem>',
      '<TabItem value="B">y</TabItem>',
    ],
    [
      "<Tabs values={[{label: 'B', value: 'b'}, {label: 'A', value: 'a'}]}>",
      '<TabItem value="a">x</TabItem>',
      '<TabItem value="b">y</TabItem>',
    ],
    ['<Tabs>', '<Tab title="A">x</Tab>', '<Tab title="B">y</Tab>'],
    ["<Tabs items={['A', 'B']}>", '<Tab>x</Tab>', '<Tab value="B">y</Tab>'],
    [
      "<Tabs items={['A', {label: 'B'}]}>",
      '<Tabs.Tab>x</Tabs.Tab>',
      '<Tabs.Tab>y</Tabs.Tab>',
    ],
    [
      '<Tabs>\n<TabsList>\n<TabsTrigger value="a">A</TabsTrigger>\n</TabsList>',
      '<TabsContent value="a">x</TabsContent>',
      '<TabsContent value="B">y</TabsContent>',
    ],
  ])('reads the labels of %s %s', (...lines) => {
    expect(describeTabs([...lines, '</Tabs>'].join('\n'))).toEqual([
      'A: x',
      'B: y',
    ]);
  });

  it.each([
    `<CodeGroup>\n${fence('js a.js', 'x')}${fence('py', 'y')}</CodeGroup>`,
    `::: code-group\n${fence('js [a.js]', 'x')}${fence('py', 'y')}:::`,
    `${fence('js tab="a.js"', 'x')}${fence('py tab="py"', 'y')}`,
    `${fence('js tab title="a.js"', 'x')}${fence('py tab', 'y')}`,
  ])('makes a tab of each fence in %j', text => {
    expect(describeTabs(text)).toEqual(['a.js: code(x)', 'py: code(y)']);
  });

  it('shows the label of a MkDocs tab without its markup', () => {
    expect(
      describeTabs('=== ":material-apple: `mac` <b>OS</b>"\n    x'),
    ).toEqual(['mac OS: x']);
  });

  it('puts fences with one tab label in one tab', () => {
    const text = ['A', 'A', 'B'].map(label => fence(`js tab="${label}"`, 'x'));

    expect(describeTabs(text.join(''))).toEqual([
      'A: code(x), code(x)',
      'B: code(x)',
    ]);
  });

  it('numbers a repeated label', () => {
    const text = `<CodeGroup>\n${fence('js', 'x')}${fence('js', 'y')}</CodeGroup>`;

    expect(describeTabs(text)).toEqual(['js: code(x)', 'js (2): code(y)']);
  });

  it('keeps prose that is outside every tab', () => {
    expect(
      describeTabs('<Tabs>\n\nBefore\n\n<Tab>x</Tab>\n\nAfter\n\n</Tabs>'),
    ).toEqual(['Tab 1: Before, x, After']);
  });

  it.each([
    ['defaultValue="b"', ''],
    ['defaultIndex={1}', ''],
    ['', 'default'],
  ])('selects the default from %j and %j', (groupProps, tabProps) => {
    const text = `<Tabs ${groupProps}>\n<Tab value="a" />\n<Tab value="b" ${tabProps} />\n</Tabs>`;

    expect(parseModel(text).defaultIndex).toBe(1);
  });

  it('takes the group id from its prop', () => {
    expect(parseModel('<Tabs syncKey="os">\n<Tab />\n</Tabs>').groupId).toBe(
      'os',
    );
  });

  it('shows the children of a group with no tab', () => {
    expect(parseModel('<Tabs>\nText\n</Tabs>').kind).toBe('wrapper');
  });
});

describe('steps', () => {
  it.each([
    [
      '<Step title="Drain">x</Step>\n<Step>y</Step>',
      ['1 Drain: x', '2 null: y'],
    ],
    ['3. x\n4. y', ['3 null: x', '4 null: y']],
    [
      '### A\nx\n#### B\n### C',
      ['1 null: heading(A), x, heading(B)', '2 null: heading(C)'],
    ],
  ])('reads %j', (body, expected) => {
    const { steps } = parseModel(`<Steps>\n${body}\n</Steps>`);

    expect(
      steps.map(
        step =>
          `${step.ordinal} ${step.title}: ${summarizeBlocks(step.blocks)}`,
      ),
    ).toEqual(expected);
  });

  it('keeps prose before the first step', () => {
    const { leadingBlocks } = parseModel('<Steps>\nFirst:\n\n1. x\n</Steps>');

    expect(summarizeBlocks(leadingBlocks)).toBe('First:');
  });
});

describe('file trees', () => {
  it.each([
    '<FileTree>\n- src/\n  - **a.js**\n- b.md\n</FileTree>',
    '<Files>\n<Folder name="src">\n<File name="a.js" active />\n</Folder>\n<File name="b.md" />\n</Files>',
  ])('reads %j', text => {
    expect(parseModel(text).entries).toMatchObject([
      { name: 'src', depth: 0, isDirectory: true, line: 2 },
      { name: 'a.js', depth: 1, isDirectory: false, isHighlighted: true },
      { name: 'b.md', depth: 0, isHighlighted: false },
    ]);
  });

  it('separates a name from its comment', () => {
    expect(
      parseModel('<FileTree>\n- a.js the **entry** point\n</FileTree>').entries,
    ).toMatchObject([{ name: 'a.js', comment: 'the entry point' }]);
  });
});

describe('components from props', () => {
  it.each([
    ['<Check>A</Check>', { kind: 'callout', tone: 'check', title: 'Check' }],
    ['<Callout type="warn">A</Callout>', { tone: 'warning', title: 'Warning' }],
    ['<Aside type="tip" title="Hot">A</Aside>', { tone: 'tip', title: 'Hot' }],
    ['<Note title={<>Hot <b>pipe</b></>} />', { title: 'Hot <b>pipe</b>' }],
    ['<Note title={run()} />', { title: '{run()}' }],
    [
      '<Expandable title="A" defaultOpen />',
      { kind: 'accordion', isOpen: true },
    ],
    [
      '<LinkCard title="A" description="B" href="/c" icon={<BookOpenIcon />} />',
      { kind: 'card', description: 'B', href: '/c', icon: 'book-open' },
    ],
    ['<Card title="A" href="javascript:run()" />', { href: null }],
    [
      '<ParamField query="limit" type="number" default={20} required />',
      {
        name: 'limit',
        defaultValue: '20',
        isRequired: true,
        labels: ['query'],
      },
    ],
    [
      "<TypeTable type={{ size: { type: 'number', default: 2 } }} />",
      { fields: [{ name: 'size', type: 'number', defaultValue: '2' }] },
    ],
    [
      "<OptionTable options={[['size', 'number', 'Bore']]} />",
      { fields: [{ name: 'size', description: 'Bore' }] },
    ],
    ['<Visibility for="agents" />', { kind: 'accordion', isOpen: false }],
    ['<Button href="/a">{"Go"}</Button>', { label: 'Go' }],
    ['<Code>{a + b}</Code>', { node: { lines: ['{a + b}'] } }],
    ['<Frame caption="A" />', { kind: 'frame', caption: 'A' }],
    ['<Update label="v2" tags={["API"]} />', { title: 'v2', labels: ['API'] }],
    ['<Badge text="New" variant="tip" />', { label: 'New', tone: 'tip' }],
    ['<Badge color="red">Old</Badge>', { label: 'Old', tone: 'danger' }],
    ['<LinkButton href="/a">Go</LinkButton>', { label: 'Go', isButton: true }],
    ["<Image img={require('./a.png')} />", { kind: 'image', url: './a.png' }],
    [
      "<ThemedImage sources={{ light: useBaseUrl('/a.svg'), dark: '/b.svg' }} />",
      { url: '/a.svg', darkUrl: '/b.svg' },
    ],
    [
      '<YouTube id="abcdefghijk" />',
      { href: 'https://www.youtube.com/watch?v=abcdefghijk' },
    ],
    ['<Mermaid chart="graph LR" />', { node: { content: 'graph LR' } }],
    ['<TOCInline maxHeadingLevel={4} />', { minLevel: 2, maxLevel: 4 }],
  ])('reads %s', (text, expected) => {
    expect(parseModel(text)).toMatchObject(expected);
  });

  it.each([
    '<Code lang="js" title="a.js" code={`a()\nb()`} />',
    '<CodeBlock language="js" title="a.js">\n{`a()\nb()`}\n</CodeBlock>',
  ])('makes a fence of %j', text => {
    expect(getCodeModel(parseModel(text).node)).toMatchObject({
      language: 'js',
      title: 'a.js',
      lines: [{ text: 'a()' }, { text: 'b()' }],
    });
  });

  it('reads a component in Markdown as in MDX', () => {
    const text = '<Badge type="tip" text="New" />';

    expect(parseModel(text, 'md')).toEqual(parseModel(text, 'mdx'));
  });
});

describe('placeholders', () => {
  it('lists the props as source text', () => {
    expect(parseModel('<ApiPlayground method="GET" max={a.b} live />')).toEqual(
      {
        kind: 'placeholder',
        tag: 'ApiPlayground',
        props: [
          { name: 'method', value: '"GET"' },
          { name: 'max', value: '{a.b}' },
          { name: 'live', value: 'true' },
        ],
      },
    );
  });

  it('cuts a value at 120 characters', () => {
    const { props } = parseModel(`<Chart data={[${'1, '.repeat(100)}]} />`);

    expect(props[0].value).toMatch(/^.{119}…$/);
  });

  it.each(['<auto-table />', '<Image src={logo} />', '<Code code={sample} />'])(
    'stands in for %s',
    text => {
      expect(parseModel(text).kind).toBe('placeholder');
    },
  );
});

describe('listCardDocuments', () => {
  it('lists sibling pages and the index pages of sibling directories', () => {
    const documents = [
      'a/index.md',
      'a/b.md',
      'a/_part.md',
      'a/c/index.md',
      'a/c/d.md',
      'e.md',
    ].map(relPath => ({ relPath }));

    expect(listCardDocuments(documents, 'a/index.md')).toEqual([
      { relPath: 'a/b.md' },
      { relPath: 'a/c/index.md' },
    ]);
  });
});
