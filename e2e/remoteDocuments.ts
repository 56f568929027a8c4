const FENCE = '```';

export function createRemoteSvg(url: string): string {
  return `<?xml-stylesheet href="${url}/sheet.css"?>
<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" width="200" height="100">
  <style>@import url(${url}/import.css); rect { mask: url(${url}/mask.png) }</style>
  <image href="${url}/image.png" width="9" height="9"/>
  <use xlink:href="${url}/use.svg#a"/>
  <filter id="f"><feImage href="${url}/filter.png"/></filter>
  <rect width="50" height="50" filter="url(#f)" fill="url(${url}/fill.svg#a)"/>
</svg>`;
}

function listMarkdownBlocks(url: string): string[] {
  return [
    `---\ntitle: Remote\nimage: ${url}/cover.png\nicon: ${url}/icon.svg\nhero:\n  image: ${url}/hero.png\n---`,
    `# Heading ![badge](${url}/heading.svg)`,
    'Annotated passage.',
    `Some ![inline](${url}/remote-inline.png) text, ${url}/bare and [a link](${url}/link).`,
    `![block](${url}/block.png "Title")`,
    `![reference][image]\n\n[image]: ${url}/reference.png`,
    `[![linked](${url}/linked.png)](${url}/target)`,
    `![upper case](${url.toUpperCase()}/upper.png)`,
    `![no scheme](${url.replace('http:', '')}/relative.png)`,
    `![dark](${url}/dark.png#gh-dark-mode-only)`,
    `| Cell |\n| - |\n| ![cell](${url}/cell.png) |`,
    `--8<-- "${url}/snippet.md"`,
    `<!--@include: ${url}/include.md-->`,
    '![Local SVG](remote.svg)',
  ];
}

function listHtmlBlocks(url: string): string[] {
  return [
    `<img src="${url}/img.png" srcset="${url}/2x.png 2x">`,
    `<img src="images/levels.png" srcset="${url}/local-2x.png 2x">`,
    `<picture><source media="(prefers-color-scheme: dark)" srcset="${url}/source.png"><img src="images/levels.png"></picture>`,
    `<video src="${url}/video.mp4" poster="${url}/poster.png" autoplay></video>`,
    `<audio autoplay><source src="${url}/audio.mp3"></audio>`,
    `<link rel="stylesheet" href="${url}/link.css"><link rel="preconnect" href="${url}">`,
    `<meta http-equiv="refresh" content="0;url=${url}/refresh"><base href="${url}/">`,
    `<style>@import url(${url}/style.css);</style>`,
    `<div style="background: url(${url}/background.png)">Styled</div>`,
    `<table background="${url}/table.png"><tr><td>Cell</td></tr></table>`,
    `<script src="${url}/script.js"></script><iframe src="${url}/frame"></iframe>`,
    `<object data="${url}/object"></object><embed src="${url}/embed">`,
    `<input type="image" src="${url}/input.png">`,
    `<svg><image href="${url}/inline.png"/><use href="${url}/inline.svg#a"/></svg>`,
  ];
}

function listComponentBlocks(url: string): string[] {
  return [
    `import Remote from '${url}/partial.mdx';\nimport picture from '${url}/imported.png';`,
    '<Remote />',
    '<Image src={picture} />',
    `<Card title="Card" icon="${url}/icon.svg" img="${url}/card.png" href="${url}/card">Body</Card>`,
    `<Icon icon="${url}/icon.png" src="${url}/src.svg" />`,
    `<Accordion title="![title](${url}/title.png)" icon="${url}/accordion.svg" defaultOpen>Body</Accordion>`,
    `<Tabs><Tab title="Tab" icon="${url}/tab.svg">![tab](${url}/tab.png)</Tab></Tabs>`,
    `<ThemedImage sources={{ light: '${url}/light.png', dark: '${url}/dark.png' }} />`,
    `<Frame caption="Frame"><img src={"${url}/frame.png"} /></Frame>`,
    `<ImageZoom src="${url}/zoom.png" />`,
    `<Player src="${url}/player.mp4" style={{ background: 'url(${url}/player.png)' }} />`,
    `<include>${url}/include.mdx</include>`,
    `{fetch('${url}/expression')}`,
  ];
}

function listGraphicBlocks(url: string): string[] {
  return [
    `${FENCE}mermaid\nflowchart LR\nA@{ img: "${url}/node.png", label: "Image" } --> B["<img src='${url}/label.png'>"]\nclick B "${url}/click"\n${FENCE}`,
    `$$\\includegraphics[height=1em]{${url}/graphic.png}$$`,
    `Inline $\\href{${url}/href}{x}$ formula.`,
  ];
}

/** Files that refer to `url` in every way. Each document ends with "End of page." */
export function createRemoteDocuments(url: string): Record<string, string> {
  const joinBlocks = (blocks: string[]) =>
    [...blocks, 'End of page.'].join('\n\n');
  return {
    'markdown.md': joinBlocks(listMarkdownBlocks(url)),
    'html.md': joinBlocks(listHtmlBlocks(url)),
    'jsx.mdx': joinBlocks(listHtmlBlocks(url)),
    'components.mdx': joinBlocks(listComponentBlocks(url)),
    'graphics.md': joinBlocks(listGraphicBlocks(url)),
    'remote.svg': createRemoteSvg(url),
  };
}
