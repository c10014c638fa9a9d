@font-face {
  font-family: 'CMU Serif';
  src: url('../assets/fonts/CMUSerif-Roman.ttf');
}
@font-face {
  font-family: Spectral;
  src: url('../assets/fonts/Spectral-Regular.ttf');
}
@font-face {
  font-family: 'IBM Plex Mono';
  src: url('../assets/fonts/IBMPlexMono-Medium.ttf');
}

:root {
  --text: #fff;
  --text-secondary: #adadad;
  --border: #666;
  --accent: #ff9670;
  color-scheme: dark;
  font:
    clamp(16px, 2.8vmin, 32px) Spectral,
    serif;
}

body {
  margin: 0;
  background: #000;
  color: var(--text);
  text-align: center;
}

#form:not([hidden]) {
  display: grid;
  place-content: center;
  justify-items: center;
  box-sizing: border-box;
  min-height: 100dvh;
  padding: 1rem;
}
#form img {
  width: 6rem;
  height: 6rem;
}
#form h1 {
  margin: 1rem 0 0.25rem;
  font:
    2rem/1.2 'CMU Serif',
    serif;
}
#form p {
  margin: 0;
  color: var(--text-secondary);
}
#form #message {
  min-height: 3rem;
}
#form #message.error {
  color: var(--accent);
}

.id-field {
  position: relative;
  margin: 1.5rem 0 1rem;
}

/* The input takes the typing and the taps; the cells under it draw its value. */
#id-input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  font-size: 1rem;
  opacity: 0;
}
#id-cells {
  display: flex;
  gap: min(0.6rem, 1.6vw);
}
#id-cells span {
  display: grid;
  place-content: center;
  width: min(3.6rem, 12.5vw);
  height: 4.2rem;
  border: 1px solid var(--border);
  border-radius: 2px;
  font:
    1.9rem 'IBM Plex Mono',
    monospace;
}
#id-input:focus + #id-cells .current {
  border-color: var(--text);
}

#languages button {
  min-height: 44px;
  padding: 0 0.7rem;
  border: 0;
  background: none;
  color: var(--text-secondary);
  font:
    0.7rem 'IBM Plex Mono',
    monospace;
  letter-spacing: 0.14em;
  text-transform: uppercase;
  cursor: pointer;
}
#languages [aria-pressed='true'] {
  color: var(--text);
  text-decoration: underline 2px;
  text-underline-offset: 0.8em;
}

#display:not([hidden]) {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  cursor: none;
  user-select: none;
}
#slide {
  width: 90vw;
  max-height: 86vh;
  overflow: hidden;
  line-height: 1.55;
  text-wrap: nowrap;
}
#slide.wrapped {
  text-wrap: balance;
}
