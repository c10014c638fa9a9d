html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: light-dark(#fff, #000);
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws no scrollbar track and no focus ring around a text input. */
* {
  scrollbar-width: none;
}

input:not([type='checkbox']),
textarea {
  outline: none;
}
