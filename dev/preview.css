/* Makes the browser treat touches as a phone does. */
body {
  touch-action: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

/* Gesture Handler disables panning on each control, which would stop the list around it from scrolling. */
[role='button'],
[role='radio'],
[role='switch'] {
  touch-action: pan-y !important;
}
