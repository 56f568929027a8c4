:root {
  color-scheme: light dark;
  background: light-dark(#c9d0dc, #05070a);
  font:
    14px/1.4 system-ui,
    sans-serif;
}
main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 16px;
}
iframe {
  flex: none;
  border: 0;
  border-radius: 28px;
  box-shadow: 0 0 0 1px #8884;
}
aside {
  width: 340px;
  padding: 20px;
  border-radius: 20px;
  background: light-dark(#fff, #161c25);
}
aside,
section,
label {
  display: grid;
  gap: 10px;
}
label {
  gap: 4px;
}
h1,
h2,
p {
  margin: 0;
}
h1,
h2 {
  font-size: 16px;
}
section {
  margin-top: 12px;
}
input,
select,
textarea,
button {
  padding: 8px 10px;
  border: 1px solid #8886;
  border-radius: 8px;
  font: inherit;
}
textarea {
  font: 12px/1.5 monospace;
  resize: vertical;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

/* In a window of a phone's size the app fills it, and the controls follow below. */
@media (width < 480px) {
  body {
    margin: 0;
  }
  main {
    padding: 0;
  }
  iframe {
    width: 100%;
    height: 100dvh;
    border-radius: 0;
  }
  aside {
    box-sizing: border-box;
    width: 100%;
  }
}
