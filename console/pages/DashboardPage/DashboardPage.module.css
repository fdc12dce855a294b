.totalCard {
  padding: 15px;
  color: inherit;
  transition: border-color 150ms;

  &:hover {
    border-color: var(--color-outline);
  }
}

@media (prefers-reduced-motion: no-preference) {
  .newRow {
    animation: highlight 3s ease-out;
  }
}

@keyframes highlight {
  from {
    background: var(--color-primary-container);
  }
}
