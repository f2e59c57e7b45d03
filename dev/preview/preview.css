/* A hidden toast waits below the screen, and a phone cannot scroll to it. */
#root {
  overflow: clip;
}

:root {
  --expo-router-modal-overlay-background: rgb(0 0 0 / 60%);
}

/* The browser's sheet is as tall as the screen and slides partly off it. A phone's is resized. */
[data-vaul-drawer] > [data-presentation='formSheet'] {
  max-height: calc(100% - var(--snap-point-height, 0px)) !important;
}

/* A text field shows its focus with its own border. */
input:focus {
  outline: none;
}
