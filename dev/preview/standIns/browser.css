/* A phone draws neither of these. */
input,
textarea {
  outline: none;
}
* {
  scrollbar-width: none;
}

dialog.stand-in {
  width: 280px;
  margin: auto;
  padding: 20px 20px 8px;
  border-radius: 16px;
  font:
    15px system-ui,
    sans-serif;
}
dialog.stand-in h2 {
  margin-bottom: 6px;
  font-size: 18px;
  font-weight: 700;
}
dialog.stand-in button {
  min-height: 48px;
  margin-right: 20px;
  font-weight: 700;
}

/* On a phone a switch's thumb keeps its colour when it is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
