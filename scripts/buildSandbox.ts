/** Builds sandbox/ into one self-contained HTML file. */
import { build, type Plugin } from 'esbuild';
import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { SANDBOX_PAGE_PATH } from './paths';

/** KaTeX lists each font in three formats. Every supported WebView reads WOFF2. */
const omitFallbackFonts: Plugin = {
  name: 'omit-fallback-fonts',
  setup(bundler) {
    bundler.onLoad({ filter: /katex\.css$/ }, async file => ({
      loader: 'css',
      contents: (await readFile(file.path, 'utf8')).replace(
        /, url\([^)]+\) format\("(woff|truetype)"\)/g,
        '',
      ),
    }));
  },
};

async function bundleFile(fileName: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, '../sandbox', fileName)],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari16.4', 'chrome100'],
    loader: { '.woff2': 'dataurl', '.ttf': 'dataurl' },
    plugins: [omitFallbackFonts],
  });
  return outputFiles.map(file => file.text).join('');
}

function createPolicy(script: string): string {
  const scriptHash = createHash('sha256').update(script).digest('base64');
  return [
    "default-src 'none'",
    `script-src 'sha256-${scriptHash}'`,
    "style-src 'unsafe-inline'",
    'font-src data:',
    'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

async function buildSandbox(): Promise<void> {
  const [script, styleSheet] = await Promise.all([
    bundleFile('main.ts'),
    bundleFile('page.css'),
  ]);
  const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${createPolicy(script)}">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=1">
<title>Pilcrow sandbox</title>
<style>${styleSheet}</style>
</head>
<body><script>${script}</script></body>
</html>
`;
  await mkdir(path.dirname(SANDBOX_PAGE_PATH), { recursive: true });
  await writeFile(SANDBOX_PAGE_PATH, html);
}

void buildSandbox();
