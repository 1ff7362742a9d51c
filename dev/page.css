/* The sheet library parks a screen-tall view below its frame, and a browser would scroll to it. */
[data-testid='sheet-frame'] {
  overflow: clip !important;
}

/* Scroll bars and the focus ring's halo follow the theme. */
:root {
  color-scheme: light dark;
}

/* Drawn inside, where no scroll view can clip it, and in two tones, to show on any fill. */
[tabindex='0']:focus-visible {
  outline: 2px solid CanvasText;
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px Canvas;
}

:where([tabindex='0']:focus-visible) {
  border-radius: 10px;
}
