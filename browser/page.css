html {
  /* Each face is its own family, as on the phone. */
  font-synthesis: none;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  overflow: clip;
}

input:focus,
textarea:focus {
  outline: none;
}

/*
 * A covered screen keeps its layout, as on the phone. React Navigation sets
 * `display: none`, under which a list measures zero and loses its scroll position.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A browser scrolls `overflow: hidden` to reveal a field that is focused while its sheet slides in. */
[role='dialog'] > * {
  overflow: clip !important;
}
