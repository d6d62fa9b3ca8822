/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* iOS wraps Korean between words (lineBreakStrategyIOS). */
body {
  word-break: keep-all;
}

/* A phone draws no focus outline; a field's own border shows its focus. */
input,
textarea {
  outline: none;
}
