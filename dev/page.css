/* The sheet library parks a screen-tall view below its frame, and a browser would scroll to it. */
[data-testid='sheet-frame'] {
  overflow: clip !important;
}
