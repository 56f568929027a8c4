import { parseDocument } from '../../../src/documents/parseDocument';
import {
  summarizeBlocks,
  parseBlocks,
  parseModel,
} from '../../../test/blockSummary';

function describeText(text, kind = 'md') {
  return summarizeBlocks(parseBlocks(text, kind));
}

describe.each(['md', 'mdx'])('containers in %s', kind => {
  it.each([
    [':::tip', 'tip', 'Tip'],
    ['::: warning', 'warning', 'Warning'],
    [':::danger Hot pipe', 'danger', 'Hot pipe'],
    ['::: info Hot pipe', 'info', 'Hot pipe'],
    [':::note[Hot `pipe`]', 'note', 'Hot `pipe`'],
    [':::caution{icon="a"}', 'warning', 'Caution'],
    [':::tip[Hot]{.wide #hot}', 'tip', 'Hot'],
    [':::tip{title="Hot"}', 'tip', 'Hot'],
    ['::::safety-rule', 'note', 'Safety rule'],
  ])('reads %s as a callout', (opener, tone, title) => {
    expect(parseModel(`${opener}\nBody\n:::`, kind)).toMatchObject({
      kind: 'callout',
      tone,
      title,
    });
  });

  it.each([
    [
      'nests containers',
      '::::note\nA\n:::tip\nB\n:::\nC\n::::\nD',
      'callout(A, callout(B), C), D',
    ],
    [
      'ignores a marker in a fence',
      ':::note\n```\n:::\n```\n:::\nA',
      'callout(code(:::)), A',
    ],
    [
      'ends a list at the closing marker',
      ':::note\n- A\n:::\nB',
      'callout(list(listItem(A))), B',
    ],
    [
      'accepts a closing marker that is indented into a list',
      ':::note\n\n- A\n  :::\n\nB',
      'callout(list(listItem(A))), B',
    ],
    [
      'reads a container in a list item',
      '- A\n\n  :::tip\n  B\n  :::\n- C',
      'list(listItem(A, callout(B)), listItem(C))',
    ],
    ['keeps the text of an unclosed container', ':::note\nA', 'callout(A)'],
    ['closes a one-line container', ':::note A :::\nB', 'callout(), B'],
    ['unwraps a transparent container', '::: v-pre\nA\n:::', 'wrapper(A)'],
    [
      'leaves colons in prose',
      'Open localhost:8000 at 12:30.',
      'Open localhost:8000 at 12:30.',
    ],
  ])('%s', (_, text, expected) => {
    expect(describeText(text, kind)).toBe(expected);
  });
});

describe('containers', () => {
  it('spans the lines of both markers', () => {
    expect(parseBlocks('A\n\n:::tip\nB\n:::\n')[1]).toMatchObject({
      startLine: 3,
      endLine: 5,
      children: [{ startLine: 4, endLine: 4 }],
    });
  });

  it('reads details as an accordion', () => {
    expect(parseModel('::: details More {open}\nA\n:::', 'md')).toMatchObject({
      kind: 'accordion',
      title: 'More',
      isOpen: true,
    });
  });

  it('does not open a container for a mkdocstrings reference', () => {
    expect(describeText('::: pump.Valve\n    options:\n      a: b\n\nA')).toBe(
      'placeholder(), A',
    );
  });

  it('stays text when dialects are off', () => {
    const options = { relPath: 'a.md', kind: 'md', hasDialects: false };

    expect(summarizeBlocks(parseDocument(':::tip', options).children)).toBe(
      ':::tip',
    );
  });
});

describe('MkDocs blocks', () => {
  it.each([
    ['!!! tip', { title: 'Tip', isCollapsible: false, isOpen: true }],
    ['!!! bug inline end "A "B""', { tone: 'danger', title: 'A "B"' }],
    ['??? question', { title: 'Question', isCollapsible: true, isOpen: false }],
    ['???+ note "A"', { title: 'A', isCollapsible: true, isOpen: true }],
    ['/// tip | Hot', { tone: 'tip', title: 'Hot' }],
    ['/// admonition | A\n    type: warning\n', { tone: 'warning' }],
  ])('reads %j as a callout', (opener, expected) => {
    expect(parseModel(`${opener}\n\n    Body`, 'md')).toMatchObject(expected);
  });

  it.each([
    [
      'ends a body at the first outdented block',
      '!!! note\n\n    A\n\n        b()\n\nC',
      'callout(A, code(b())), C',
    ],
    ['reads a type in any script', '!!! 注意 "A"\n    B', 'callout(B)'],
    [
      'nests blocks',
      '!!! note\n    === "A"\n        B\n    === "C"\n        D\n\nE',
      'callout(tabs(section(B), section(D))), E',
    ],
    [
      'reads a block in a list item',
      '- A\n\n    !!! tip\n\n        B\n\n- C',
      'list(listItem(A, callout(B)), listItem(C))',
    ],
    [
      'starts a new tab group after other content',
      '=== "A"\n    B\n\nC\n\n=== "D"\n    E',
      'tabs(section(B)), C, tabs(section(E))',
    ],
    [
      'starts a new tab group at "===!"',
      '=== "A"\n    B\n\n===! "C"\n    D\n\n=== "E"\n    F',
      'tabs(section(B)), tabs(section(D), section(F))',
    ],
    [
      'groups slash tabs',
      '//// tab | A\nB\n////\n\n//// tab | C\nD\n////',
      'tabs(section(B), section(D))',
    ],
    [
      'reads a definition list',
      'Valve\n\n:   Stops flow.\n\n    Twice.',
      'dl(dt(Valve), dd(Stops flow., Twice.))',
    ],
    [
      'reads a definition that has no term',
      '<!-- term -->\n\n:   !!! note\n\n        A\n\nB',
      'dd(callout(A)), B',
    ],
    [
      'reads several definitions of a term',
      'Valve\n:   A\n:   B\n\nPump\n:   C',
      'dl(dt(Valve), dd(A), dd(B), dt(Pump), dd(C))',
    ],
    ['leaves an exclamation', '!!! What a day', '!!! What a day'],
    ['leaves a setext heading', 'Title\n===', 'heading(Title)'],
  ])('%s', (_, text, expected) => {
    expect(describeText(text)).toBe(expected);
  });
});

describe('fences', () => {
  it('unwraps mdx-code-block fences that each hold one tag', () => {
    const text =
      '```mdx-code-block\n<Note>\n```\n\nA\n\n```mdx-code-block\n</Note>\n```\nB';

    expect(describeText(text, 'mdx')).toBe('callout(A), B');
  });

  it('groups only adjacent fences that have a tab label', () => {
    const text =
      '```js tab="A"\na\n```\n\n```ts tab="B"\nb\n```\n```js\nc\n```';

    expect(describeText(text, 'mdx')).toBe('tabs(code(a), code(b)), code(c)');
  });
});

describe('one-line directives', () => {
  it.each([
    ['[[toc]]', { kind: 'contents' }],
    ['[TOC]', { kind: 'contents' }],
    ['<<< @/a.js#setup{2} [A]', { kind: 'include', path: '@/a.js' }],
    ['<!--@include: ./a.md{3,}-->', { kind: 'include', path: './a.md' }],
    ['--8<-- "a.md:2:4"', { kind: 'include', path: 'a.md' }],
    ['::include[./a.md]', { kind: 'include', path: './a.md' }],
    ['*[PSI]: A unit', { kind: 'field', name: 'PSI', description: 'A unit' }],
  ])('reads %s', (text, expected) => {
    expect(parseModel(text, 'md')).toMatchObject(expected);
  });

  it('leaves a merge conflict marker', () => {
    expect(describeText('<<<<<<< feature/a')).toBe('<<<<<<< feature/a');
  });
});

describe.each(['md', 'mdx'])('heading ids in %s', kind => {
  it.each([
    '{#quota}',
    '{ #quota .wide }',
    '{: #quota }',
    '\\{#quota}',
    '{/* #quota */}',
    '<!-- #quota -->',
    '[#quota]',
    '[#quota] [step]',
  ])('reads %s', suffix => {
    const blocks = parseBlocks(`## Limits ${suffix}`, kind);

    expect([summarizeBlocks(blocks), blocks[0].id]).toEqual([
      'heading(Limits)',
      'quota',
    ]);
  });

  it('leaves braces that are not attributes', () => {
    expect(describeText('## GET /pumps/{id}', kind)).toBe(
      'heading(GET /pumps/{id})',
    );
  });
});

describe('pathological input', () => {
  it.each([':::note\n', '!!! note\n', '=== "a"\n', '/// note\n', 'a\n: '])(
    'keeps the text after 5,000 repeats of %j',
    marker => {
      expect(describeText(`${marker.repeat(5000)}\n\nEnd`)).toContain('End');
    },
  );
});
