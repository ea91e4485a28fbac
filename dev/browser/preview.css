/* A phone draws no focus ring around a text input and no lasting scroll bar. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

:root {
  color-scheme: light dark;
}
