.section {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 4fr);
  gap: 32px;
  padding: 20px;
}

.saveBar {
  position: sticky;
  bottom: 0;
  z-index: 2;
  margin-block: -8px;
  padding-block: 12px;
  background: var(--color-background);
}

/* Keeps a focused field from scrolling to a position behind the save bar. */
.form input {
  scroll-margin-bottom: 120px;
}
