.card {
  overflow: hidden;
}

.table {
  position: relative;
  transition: opacity 150ms 200ms;

  &[aria-busy='true'] {
    opacity: 0.6;
  }

  th {
    padding: 8px;
    color: var(--color-muted-text);
    font-size: var(--mantine-font-size-xs);
    font-weight: 500;
    white-space: nowrap;
  }

  td {
    height: 53px;
    max-width: 300px;
    padding: 8px;
  }

  :is(th, td):first-child {
    padding-left: 16px;
  }

  :is(th, td):last-child {
    padding-right: 16px;
  }

  tr[data-openable]:is(:hover, :focus-within) {
    background: var(--mantine-color-primary-0);
    cursor: pointer;
  }
}

.openButton {
  display: block;
  max-width: 100%;
  min-height: 24px;
  border-radius: 4px;
  font: inherit;
}

.paging {
  padding: 8px 16px;
  border-top: 1px solid var(--color-divider);
}
