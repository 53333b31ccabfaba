/* The browser versions of these native controls look like Android's. These rules resemble iOS. */

/* Switch: the track, then the thumb. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > div:nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }
  > div:nth-child(2) {
    top: 2px;
    left: 2px;
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
    background: #fff !important;
  }
  &:has(:checked) > div:nth-child(2) {
    left: 22px;
  }
  &:has(:disabled) {
    opacity: 0.5;
  }
}

/* Text field: the caret shows the focus. */
input[enterkeyhint] {
  outline: none;
}

/* Text: Yoga shrinks it below the width of its longest word, and CSS does not by default. */
div[dir='auto'] {
  min-width: 0;
}

/* Header title: centered, and clear of the buttons on both sides. */
div:has(> h1:only-child) {
  position: absolute;
  inset: 0 88px;
  align-items: center;
  max-width: none !important;
  margin: 0 !important;
}
h1:only-child {
  font:
    600 17px -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    sans-serif !important;
}
