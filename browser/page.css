html {
  /* Each face is its own family, as on the phone. */
  font-synthesis: none;
  /* This colour and the focus ring's show on the surfaces of both themes. */
  scrollbar-color: #7a879a80 transparent;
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

/* Inset, because cards and lists clip their rows. */
:focus-visible {
  outline: 2px solid #4a86c5;
  outline-offset: -2px;
}

[tabindex='-1']:focus,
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
