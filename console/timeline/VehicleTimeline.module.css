.card {
  --name-width: clamp(104px, 10vw, 180px);
  --take-home-pattern: repeating-linear-gradient(135deg, var(--color-primary-container) 0 5px, var(--color-surface) 5px 8px);

  overflow: hidden;
}

.chart {
  padding: 10px 16px 4px;
}

.row {
  display: grid;
  grid-template-columns: var(--name-width) 1fr;
  align-items: center;
  gap: 8px;
  height: 34px;
}

.axis {
  position: relative;
  height: 16px;
}

.tick {
  position: absolute;
  translate: -50%;
  color: var(--color-muted-text);
  font-size: 12px;
  font-weight: 500;

  &[data-offset='0%'] {
    translate: 0;
  }

  &[data-offset='100%'] {
    translate: -100%;
  }
}

.track {
  position: relative;
  height: 26px;
  border-radius: 6px;
  background: var(--color-background);
}

.bar {
  position: absolute;
  display: flex;
  align-items: center;
  gap: 4px;
  height: 100%;
  padding-inline: 6px;
  overflow: hidden;
  border-radius: 6px;
  font-size: 12px;
  font-weight: 500;

  &:hover {
    filter: brightness(0.97);
  }
}

.bookedBar {
  composes: bar;
  background: var(--bar-background);
  box-shadow: inset 0 0 0 1px color-mix(in srgb, var(--bar-color) 16%, transparent);
  color: var(--bar-color);
}

.takeHomeBar {
  composes: bar;
  background: var(--take-home-pattern);
  color: var(--color-primary);
}

/* The text lies above the current-time line, on the bar's own background. */
.barText {
  z-index: 1;
  overflow: hidden;
  background: inherit;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.operatingLine {
  position: absolute;
  bottom: -1px;
  height: 3px;
  border-radius: 2px;
  background: var(--bar-color);
  pointer-events: none;
}

.nowLine {
  position: absolute;
  inset-block: -4px;
  width: 2px;
  background: var(--color-primary);
  pointer-events: none;
}

.footer:not(:empty) {
  padding: 4px 16px 12px calc(var(--name-width) + 24px);
}

.legend {
  flex: 1;
  color: var(--color-muted-text);
  font-size: 12px;

  span::before {
    content: '';
    display: inline-block;
    width: 18px;
    height: 10px;
    margin-right: 6px;
    border-radius: 3px;
    background: var(--color-divider);
    vertical-align: middle;
  }

  [data-key='operating']::before {
    height: 3px;
    background: var(--color-muted-text);
  }

  [data-key='takeHome']::before {
    background: var(--take-home-pattern);
  }
}
