@import 'katex/dist/katex.css';

/* Text is measured here in the same files that the app draws it with. */
@font-face {
  font-family: Arimo;
  src: url('../assets/fonts/Arimo-Regular.ttf');
}
@font-face {
  font-family: Arimo;
  font-weight: bold;
  src: url('../assets/fonts/Arimo-Bold.ttf');
}
@font-face {
  font-family: Arimo;
  font-style: italic;
  src: url('../assets/fonts/Arimo-Italic.ttf');
}
@font-face {
  font-family: Arimo;
  font-weight: bold;
  font-style: italic;
  src: url('../assets/fonts/Arimo-BoldItalic.ttf');
}
@font-face {
  font-family: JetBrainsMono;
  src: url('../assets/fonts/JetBrainsMono-Regular.ttf');
}

html {
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
  text-rendering: geometricPrecision;
  font-synthesis: none;
}

body {
  margin: 0;
}

.layout-root {
  position: absolute;
  width: max-content;
}

/* A phone has no column to align a tag with, so it follows its formula. */
.layout-root .katex-display > .katex > .katex-html > .katex-tag {
  position: static;
  margin-left: 1em;
}

.layout-root .katex-display {
  margin: 0;
}

/* Generated content has no text node to measure. See numberEquations. */
.layout-root .katex .eqn-num::before {
  content: none;
}
