.frame {
  position: relative;
  display: block;
  width: 100%;
  max-width: 100%;
  align-self: stretch;
  aspect-ratio: 1;
  overflow: hidden;
  border-radius: 12px;
  background: var(--color-neutral-container);
}

.placeholder {
  composes: frame;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding: 8px;
  color: var(--color-muted-text);
  text-align: center;
}

.image {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;

  /* Cropping could hide a digit. */
  &[data-kind='meter'] {
    object-fit: contain;
  }
}
