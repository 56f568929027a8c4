import {
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { ServicesContext } from '../../src/context/ServicesContext';
import BlockFormula from '../../src/graphics/BlockFormula';
import Diagram from '../../src/graphics/Diagram';
import GraphicsProvider from '../../src/graphics/GraphicsProvider';
import InlineFormula from '../../src/graphics/InlineFormula';
import { useInlineFormulas } from '../../src/graphics/useInlineFormulas';
import type { Services } from '../../src/services';
import FakeSandboxHost from '../../test/FakeSandboxHost';

const services = { SandboxHost: FakeSandboxHost } as Services;

function Providers({ children }: { children: ReactNode }) {
  return (
    <ServicesContext value={services}>
      <GraphicsProvider>{children}</GraphicsProvider>
    </ServicesContext>
  );
}

function Paragraph({ sources }: { sources: string[] }) {
  const { lineHeight, failures } = useInlineFormulas(sources, 16, 26);
  return (
    <Text testID="paragraph" style={{ lineHeight }}>
      {sources.map(source => (
        <InlineFormula
          key={source}
          source={source}
          fontSize={16}
          color="black"
        />
      ))}
      {failures.map(failure => ` (${failure.message})`)}
    </Text>
  );
}

const renderView = (view: React.JSX.Element) =>
  render(view, { wrapper: Providers });

const queryHosts = () =>
  screen.queryAllByTestId('sandbox-host', { includeHiddenElements: true });

const getLineHeight = () =>
  screen.getByTestId('paragraph').props.style.lineHeight;

test('a document without graphics starts no sandbox', async () => {
  await renderView(<Text>Plain text</Text>);
  expect(queryHosts()).toHaveLength(0);
});

test('many formulas share one sandbox', async () => {
  const sources = Array.from({ length: 20 }, (_, index) => `x_${index}`);
  await renderView(<Paragraph sources={sources} />);
  await screen.findByRole('img', { name: 'x_19' });
  expect(queryHosts()).toHaveLength(1);
});

test('a recycled row shows its new formula', async () => {
  await renderView(<BlockFormula source="a" fontSize={16} />);
  await screen.findByRole('img', { name: 'a' });
  await screen.rerender(<BlockFormula source="b" fontSize={16} />);
  expect(await screen.findByRole('img', { name: 'b' })).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: 'a' })).toBeNull();
});

test('a short inline formula keeps the line height', async () => {
  await renderView(<Paragraph sources={['x']} />);
  await screen.findByRole('img', { name: 'x' });
  expect(getLineHeight()).toBe(26);
});

test('a tall inline formula raises the line height', async () => {
  await renderView(<Paragraph sources={['\\frac{a}{b}']} />);
  await screen.findByRole('img');
  expect(getLineHeight()).toBeGreaterThan(26);
});

test('an invalid inline formula shows its source and reports its error', async () => {
  await renderView(<Paragraph sources={['\\invalid']} />);
  expect(
    await screen.findByText('\\invalid (Unexpected token)'),
  ).toBeOnTheScreen();
});

test.each([
  ['Diagram', Diagram],
  ['Formula', BlockFormula],
])('an invalid %s shows the error and the raw block', async (name, Block) => {
  await renderView(<Block source="an invalid block" fontSize={16} />);
  expect(
    await screen.findByText(`${name} could not be rendered`),
  ).toBeOnTheScreen();
  expect(screen.getByText('Unexpected token')).toBeOnTheScreen();
  expect(screen.getByText('an invalid block')).toBeOnTheScreen();
});

describe('the full-screen view', () => {
  beforeEach(async () => {
    await renderView(<Diagram source="flowchart" fontSize={16} />);
    await userEvent.press(
      await screen.findByRole('button', { name: 'Diagram' }),
    );
    await fireEvent(screen.getByTestId('zoom-area'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 700 } },
    });
  });

  test('starts with the whole diagram', () => {
    expect(screen.getByRole('img', { name: 'Diagram' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeDisabled();
  });

  test('zooms with a button', async () => {
    await userEvent.press(screen.getByRole('button', { name: 'Zoom in' }));
    expect(screen.getByText('150%')).toBeOnTheScreen();
  });

  test('closes with its button', async () => {
    await userEvent.press(screen.getByRole('button', { name: 'Close' }));
    expect(screen.queryByTestId('zoom-area')).toBeNull();
  });

  test('closes with the Back button of Android', async () => {
    const [modal] = screen.container.queryAll(({ type }) => type === 'Modal');
    await fireEvent(modal, 'requestClose');
    expect(screen.queryByTestId('zoom-area')).toBeNull();
  });
});
