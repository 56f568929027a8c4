import type { LanguageFn } from 'highlight.js';
import c from 'highlight.js/lib/languages/c';
import clojure from 'highlight.js/lib/languages/clojure';
import cmake from 'highlight.js/lib/languages/cmake';
import cpp from 'highlight.js/lib/languages/cpp';
import csharp from 'highlight.js/lib/languages/csharp';
import css from 'highlight.js/lib/languages/css';
import dart from 'highlight.js/lib/languages/dart';
import diff from 'highlight.js/lib/languages/diff';
import django from 'highlight.js/lib/languages/django';
import dockerfile from 'highlight.js/lib/languages/dockerfile';
import dos from 'highlight.js/lib/languages/dos';
import elixir from 'highlight.js/lib/languages/elixir';
import erlang from 'highlight.js/lib/languages/erlang';
import go from 'highlight.js/lib/languages/go';
import graphql from 'highlight.js/lib/languages/graphql';
import groovy from 'highlight.js/lib/languages/groovy';
import handlebars from 'highlight.js/lib/languages/handlebars';
import haskell from 'highlight.js/lib/languages/haskell';
import http from 'highlight.js/lib/languages/http';
import ini from 'highlight.js/lib/languages/ini';
import java from 'highlight.js/lib/languages/java';
import javascript from 'highlight.js/lib/languages/javascript';
import json from 'highlight.js/lib/languages/json';
import julia from 'highlight.js/lib/languages/julia';
import kotlin from 'highlight.js/lib/languages/kotlin';
import latex from 'highlight.js/lib/languages/latex';
import less from 'highlight.js/lib/languages/less';
import lua from 'highlight.js/lib/languages/lua';
import makefile from 'highlight.js/lib/languages/makefile';
import nginx from 'highlight.js/lib/languages/nginx';
import nix from 'highlight.js/lib/languages/nix';
import objectivec from 'highlight.js/lib/languages/objectivec';
import perl from 'highlight.js/lib/languages/perl';
import php from 'highlight.js/lib/languages/php';
import powershell from 'highlight.js/lib/languages/powershell';
import properties from 'highlight.js/lib/languages/properties';
import protobuf from 'highlight.js/lib/languages/protobuf';
import python from 'highlight.js/lib/languages/python';
import r from 'highlight.js/lib/languages/r';
import ruby from 'highlight.js/lib/languages/ruby';
import rust from 'highlight.js/lib/languages/rust';
import scala from 'highlight.js/lib/languages/scala';
import scss from 'highlight.js/lib/languages/scss';
import shell from 'highlight.js/lib/languages/shell';
import sql from 'highlight.js/lib/languages/sql';
import swift from 'highlight.js/lib/languages/swift';
import typescript from 'highlight.js/lib/languages/typescript';
import xml from 'highlight.js/lib/languages/xml';
import yaml from 'highlight.js/lib/languages/yaml';
import { createBashGrammar } from './createBashGrammar';
import { createMarkdownGrammar } from './createMarkdownGrammar';

interface Language {
  /** A function, so that Metro's inline requires load the grammar on first use. */
  loadGrammar: () => LanguageFn;
  aliases?: string[];
  /** The grammars that this one delegates to. */
  embeds?: string[];
}

export const languages: Record<string, Language> = {
  bash: {
    loadGrammar: () => createBashGrammar,
    aliases: ['sh', 'zsh', 'fish', 'npm', 'package-install', 'env', 'dotenv'],
  },
  c: { loadGrammar: () => c, aliases: ['h'] },
  clojure: { loadGrammar: () => clojure, aliases: ['clj'] },
  cmake: { loadGrammar: () => cmake },
  cpp: { loadGrammar: () => cpp, aliases: ['c++', 'cc', 'hpp'] },
  csharp: { loadGrammar: () => csharp, aliases: ['cs', 'c#'] },
  css: { loadGrammar: () => css },
  dart: { loadGrammar: () => dart },
  diff: { loadGrammar: () => diff, aliases: ['patch'] },
  django: {
    loadGrammar: () => django,
    aliases: ['jinja', 'jinja2', 'liquid', 'twig', 'njk'],
    embeds: ['xml'],
  },
  dockerfile: {
    loadGrammar: () => dockerfile,
    aliases: ['docker'],
    embeds: ['bash'],
  },
  dos: { loadGrammar: () => dos, aliases: ['bat', 'batch', 'cmd'] },
  elixir: { loadGrammar: () => elixir, aliases: ['ex', 'exs'] },
  erlang: { loadGrammar: () => erlang },
  go: { loadGrammar: () => go, aliases: ['golang'] },
  graphql: { loadGrammar: () => graphql, aliases: ['gql'] },
  groovy: { loadGrammar: () => groovy, aliases: ['gradle'] },
  handlebars: {
    loadGrammar: () => handlebars,
    aliases: ['hbs'],
    embeds: ['xml'],
  },
  haskell: { loadGrammar: () => haskell, aliases: ['hs'] },
  http: { loadGrammar: () => http },
  ini: { loadGrammar: () => ini, aliases: ['toml', 'cfg', 'conf'] },
  java: { loadGrammar: () => java },
  javascript: {
    loadGrammar: () => javascript,
    aliases: ['js', 'jsx', 'mjs', 'cjs', 'node'],
    embeds: ['xml'],
  },
  json: { loadGrammar: () => json, aliases: ['jsonc', 'json5', 'jsonl'] },
  julia: { loadGrammar: () => julia },
  kotlin: { loadGrammar: () => kotlin, aliases: ['kt', 'kts'] },
  latex: { loadGrammar: () => latex, aliases: ['tex'] },
  less: { loadGrammar: () => less },
  lua: { loadGrammar: () => lua },
  makefile: { loadGrammar: () => makefile, aliases: ['make'] },
  markdown: {
    loadGrammar: () => createMarkdownGrammar,
    aliases: ['md', 'mdx', 'markdoc', 'mdoc'],
    embeds: ['xml', 'yaml'],
  },
  nginx: { loadGrammar: () => nginx },
  nix: { loadGrammar: () => nix },
  objectivec: { loadGrammar: () => objectivec, aliases: ['objc'] },
  perl: { loadGrammar: () => perl },
  php: { loadGrammar: () => php },
  powershell: { loadGrammar: () => powershell, aliases: ['ps1', 'ps', 'pwsh'] },
  properties: { loadGrammar: () => properties },
  protobuf: { loadGrammar: () => protobuf, aliases: ['proto'] },
  python: { loadGrammar: () => python, aliases: ['py'] },
  r: { loadGrammar: () => r },
  ruby: { loadGrammar: () => ruby, aliases: ['rb'] },
  rust: { loadGrammar: () => rust, aliases: ['rs'] },
  scala: { loadGrammar: () => scala },
  scss: { loadGrammar: () => scss, aliases: ['sass'] },
  shell: {
    loadGrammar: () => shell,
    aliases: ['console', 'shell-session', 'shellsession', 'terminal'],
    embeds: ['bash'],
  },
  sql: { loadGrammar: () => sql },
  swift: { loadGrammar: () => swift },
  typescript: {
    loadGrammar: () => typescript,
    aliases: ['ts', 'tsx', 'mts', 'cts'],
    embeds: ['xml'],
  },
  xml: {
    loadGrammar: () => xml,
    aliases: ['html', 'svg', 'vue', 'svelte', 'astro', 'vue-html', 'plist'],
    embeds: ['css', 'javascript'],
  },
  yaml: { loadGrammar: () => yaml, aliases: ['yml'] },
};

/** Returns the key in `languages` for a fence's language name or alias. */
export function findLanguageName(name: string): string | undefined {
  const lowerCaseName = name.toLowerCase();
  return Object.keys(languages).find(
    key =>
      key === lowerCaseName || languages[key]?.aliases?.includes(lowerCaseName),
  );
}
