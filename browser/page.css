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
