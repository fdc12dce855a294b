.card {
  display: grid;
  grid-template-areas:
    'trip checks'
    'flags actions';
  grid-template-columns: minmax(0, 1fr) 364px;
  align-items: start;
  gap: 12px 16px;
  padding: 16px;
}

.trip {
  grid-area: trip;
  overflow-wrap: anywhere;
}

.checks {
  display: grid;
  grid-area: checks;
  align-self: stretch;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.check {
  min-height: 106px;
  padding: 10px 8px 10px 12px;
  border: 1px solid var(--color-divider);
  border-radius: var(--mantine-radius-md);

  &:is(button):hover {
    background: var(--mantine-color-primary-0);
  }
}

.flags {
  grid-area: flags;
  align-self: center;
}

.actions {
  display: grid;
  grid-area: actions;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 8px;
}

@media (min-width: 75em) {
  .card {
    grid-template-areas:
      'trip checks actions'
      'flags checks actions';
    grid-template-columns: minmax(0, 1fr) 390px 140px;
    grid-template-rows: auto 1fr;
    gap: 0 20px;
  }

  .flags:not(:empty) {
    padding: 8px 0 0 44px;
  }

  .actions {
    grid-auto-flow: row;
  }
}

/* Keeps a focused control from scrolling to a position behind the review form. */
.drawerBody section :is(a, button) {
  scroll-margin-bottom: 220px;
}

.reviewForm {
  position: sticky;
  bottom: 0;
  z-index: 1;
  margin: 0 calc(-1 * var(--mantine-spacing-lg)) calc(-1 * var(--mantine-spacing-lg));
  padding: 12px var(--mantine-spacing-lg) 16px;
  border-top: 1px solid var(--color-divider);
  background: var(--color-surface);
}
