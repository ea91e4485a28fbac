/* A phone draws no focus ring around a text input and no lasting scroll bar. */
input,
textarea {
  outline: none;
}

/* A native multiline input grows with its text. */
textarea {
  field-sizing: content;
}

* {
  scrollbar-width: none;
}

:root {
  color-scheme: light dark;
  /* On a phone, rem does not follow the text size. */
  font-size: 16px;
}
