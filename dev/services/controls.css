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

/* Header title. A long one stays clear of the back button. */
h1:only-child {
  padding-inline: 16px;
  font:
    600 17px -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    sans-serif !important;
}
