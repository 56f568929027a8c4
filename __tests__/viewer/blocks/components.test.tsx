import { fireEvent, screen } from '@testing-library/react-native';
import { renderDocument } from '../../../test/renderDocument';

function createTabs(suffix, groupId = 'os') {
  const createTab = label =>
    `<TabItem label="${label}">\n${label} ${suffix}\n</TabItem>`;
  return `<Tabs groupId="${groupId}">\n${createTab('Linux')}\n${createTab('macOS')}\n</Tabs>\n\n`;
}

async function pressTab(name) {
  await fireEvent.press(screen.getAllByRole('tab', { name })[0]);
}

describe('tabs', () => {
  test('only the selected tab shows', async () => {
    await renderDocument(createTabs('steps'));
    await pressTab('macOS');
    expect(screen.getByRole('tab', { selected: true })).toHaveTextContent(
      'macOS',
    );
    expect(screen.getByText('macOS steps')).toBeOnTheScreen();
    expect(screen.queryByText('Linux steps')).toBeNull();
  });

  test('a choice applies to its group and to no other', async () => {
    await renderDocument(
      createTabs('one') + createTabs('two') + createTabs('three', 'other'),
    );
    await pressTab('macOS');
    expect(screen.getByText('macOS two')).toBeOnTheScreen();
    expect(screen.getByText('Linux three')).toBeOnTheScreen();
  });

  test('a code group copies the selected fence', async () => {
    const { services } = await renderDocument(
      '<CodeGroup>\n```sh npm\nnpm i\n```\n```sh yarn\nyarn add\n```\n</CodeGroup>',
    );
    await pressTab('yarn');
    await fireEvent.press(screen.getByRole('button', { name: 'Copy code' }));
    expect(services.copyText).toHaveBeenCalledWith('yarn add');
  });
});

describe('styled components', () => {
  test('a callout shows its title and body', async () => {
    await renderDocument(':::tip[Save *water*]\nClose it.\n:::');
    expect(screen.getByText('Save water')).toBeOnTheScreen();
    expect(screen.getByText('Close it.')).toBeOnTheScreen();
  });

  test('an accordion opens and closes', async () => {
    await renderDocument('<Accordion title="Why">\nBecause.\n</Accordion>');
    await fireEvent.press(screen.getByRole('button', { expanded: false }));
    expect(screen.getByText('Because.')).toBeOnTheScreen();
    await fireEvent.press(screen.getByRole('button', { expanded: true }));
    expect(screen.queryByText('Because.')).toBeNull();
  });

  test.each([
    '<Step title="Drain">a</Step>\n<Step title="Refill">b</Step>',
    '1. Drain\n2. Refill',
    '### Drain\n### Refill',
  ])('steps are numbered in the form %j', async body => {
    await renderDocument(`<Steps>\n\n${body}\n\n</Steps>`);
    expect(screen.getByLabelText('Step 2')).toBeOnTheScreen();
    expect(screen.getByText('Refill')).toBeOnTheScreen();
  });

  test('a tap on the body of a card follows its link', async () => {
    const { onLinkPress } = await renderDocument(
      '<Card title="Pumps" icon="rocket" href="/pumps">\nAll sizes\n</Card>',
    );
    await fireEvent.press(screen.getByText('All sizes'));
    expect(onLinkPress).toHaveBeenCalledWith('/pumps', expect.anything());
  });

  test('a field shows its name, type, labels and description', async () => {
    await renderDocument(
      '<ParamField path="id" type="string" required>\nThe pump.\n</ParamField>',
    );
    for (const text of ['id', 'string', 'required', 'The pump.']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('a file tree lists its directories and files', async () => {
    await renderDocument(
      '<Files>\n<Folder name="src">\n<File name="a.js" />\n</Folder>\n</Files>',
    );
    expect(screen.getByText('src')).toBeOnTheScreen();
    expect(screen.getByText('a.js')).toBeOnTheScreen();
  });

  test('a frame shows its caption', async () => {
    await renderDocument('<Frame caption="The rig">\nBody\n</Frame>');
    expect(screen.getByText('The rig')).toBeOnTheScreen();
  });

  test('a badge and an icon stay in their line', async () => {
    await renderDocument('Now <Badge>New</Badge> <Icon icon="check" /> here');
    expect(screen.getByText(/^Now New here$/)).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'check icon' })).toBeOnTheScreen();
  });

  test('a block component within a line keeps its title', async () => {
    await renderDocument('See <Card title="Pumps">all sizes</Card> here');
    expect(screen.getByText('See Pumps all sizes here')).toBeOnTheScreen();
  });

  test('a tooltip shows its tip on a tap', async () => {
    await renderDocument('The <Tooltip tip="Pressure">head</Tooltip> drops');
    await fireEvent.press(screen.getByText('head'));
    expect(screen.getByText('Pressure')).toBeOnTheScreen();
  });

  test('a contents list links to the headings', async () => {
    const { onLinkPress } = await renderDocument('[[toc]]\n\n## First run');
    await fireEvent.press(screen.getByRole('link', { name: 'First run' }));
    expect(onLinkPress).toHaveBeenCalledWith('#first-run', expect.anything());
  });

  test('a card list links to the documents beside the page', async () => {
    const { onLinkPress } = await renderDocument('<DocCardList />', {
      relPath: 'guide/index.mdx',
      files: { 'guide/flow rates.md': '' },
    });
    await fireEvent.press(screen.getByRole('link', { name: 'flow rates.md' }));
    expect(onLinkPress).toHaveBeenCalledWith(
      '/guide/flow%20rates.md',
      expect.anything(),
    );
  });
});

describe('partials', () => {
  test('a passage of a partial has its own file and lines', async () => {
    const { onPassageLongPress } = await renderDocument(
      'Intro\n\n<include>./_part.mdx</include>',
      { files: { '_part.mdx': '\n\n\n\nShared text' } },
    );
    await fireEvent(screen.getByText('Shared text'), 'longPress');
    expect(onPassageLongPress).toHaveBeenCalledWith({
      relPath: '_part.mdx',
      startLine: 5,
      endLine: 5,
      hostLine: 3,
    });
  });

  test('a missing partial says so', async () => {
    await renderDocument('<include>./_gone.mdx</include>');
    expect(screen.getByText(/Included file not found/)).toBeOnTheScreen();
  });
});

describe('placeholders', () => {
  test('an unknown block component shows its tag, props and children', async () => {
    await renderDocument(
      '<ApiPlayground method="GET" limits={plans.team}>\nTry it\n</ApiPlayground>',
    );
    expect(screen.getByText('Component: <ApiPlayground>')).toBeOnTheScreen();
    expect(screen.getByText('method = "GET"')).toBeOnTheScreen();
    expect(screen.getByText('limits = {plans.team}')).toBeOnTheScreen();
    expect(screen.getByText('Try it')).toBeOnTheScreen();
  });

  test('an unknown inline component stays in its sentence', async () => {
    await renderDocument('Press <Key id="a">now</Key> to go');
    expect(
      screen.getByText('Press Component: <Key> id = "a" now to go'),
    ).toBeOnTheScreen();
  });
});
