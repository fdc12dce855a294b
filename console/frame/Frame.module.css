.frame {
  display: flex;
}

.main {
  flex: 1;
  min-width: 0;
}

.page {
  max-width: 1680px;
  margin-inline: auto;
  padding: 24px clamp(12px, 2.25vw, 32px) 48px;
}

.skipLink {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 150;
  padding: 10px 16px;
  border-radius: var(--mantine-radius-md);
  background: var(--color-surface);
  color: var(--color-primary);

  &:not(:focus) {
    transform: translateY(-200%);
  }
}
