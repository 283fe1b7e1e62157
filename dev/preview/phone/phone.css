/*
 * Fixed positioning leaves the body without height. React Navigation would otherwise let the
 * document scroll instead of each screen's ScrollView.
 */
#root {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: clip;
}

* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

/* Browsers match :focus-visible on a clicked text field too; a phone draws no ring there. */
:focus:not(:focus-visible),
input,
textarea {
  outline: none;
}
