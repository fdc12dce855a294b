.navigation {
  position: sticky;
  top: 0;
  display: flex;
  flex: 0 0 232px;
  flex-direction: column;
  min-width: 0;
  height: 100dvh;
  padding: 12px;
  overflow-y: auto;
  background: var(--color-header);
  color: var(--color-on-header);

  :focus-visible {
    outline: 2px solid var(--color-on-header);
    outline-offset: -2px;
  }
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 6px 8px 20px;
  font: 700 20px var(--mantine-font-family-headings);
}

.section {
  display: grid;
  gap: 2px;
  margin-bottom: 20px;

  &[data-section='footer'] {
    margin: auto 0 4px;
  }
}

.item {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 40px;
  padding: 0 12px;
  border-radius: var(--mantine-radius-md);
  color: inherit;
  font-size: var(--mantine-font-size-sm);
  text-decoration: none;

  &:hover {
    background: rgb(255 255 255 / 8%);
  }

  &[aria-current='page'] {
    background: rgb(255 255 255 / 16%);
    font-weight: 500;
  }
}

.account {
  composes: item;
  padding: 6px;
}

.label {
  flex: 1;
  min-width: 0;
}

.badge {
  min-width: 22px;
  padding: 0 6px;
  border-radius: 10px;
  background: var(--color-primary-container);
  color: var(--color-primary);
  font-size: 12px;
  font-weight: 500;
  line-height: 19px;
  text-align: center;
}

.navigation[data-collapsed] {
  flex-basis: 64px;
  padding-inline: 9px;

  .label {
    display: none;
  }

  .item {
    justify-content: center;
    min-height: 46px;
    padding: 0;
  }

  .badge {
    position: absolute;
    top: 0;
    right: -4px;
  }
}
