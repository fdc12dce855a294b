.miss {
  display: grid;
  grid-template-areas:
    'reservation reservation outcome'
    'window nearbyChecks nearbyChecks';
  grid-template-columns: 260px 1fr 150px;
  align-items: center;
  gap: 8px 16px;
  padding: 14px 16px;

  & + & {
    border-top: 1px solid var(--color-divider);
  }
}

.reservation {
  grid-area: reservation;
}

.window {
  grid-area: window;
  padding-left: 44px;
}

.nearbyChecks {
  grid-area: nearbyChecks;
}

.outcome {
  grid-area: outcome;
}

.notes {
  grid-column: 1 / -1;
  padding-left: 44px;
  white-space: pre-wrap;
}

@media (min-width: 75em) {
  .miss {
    grid-template-areas: 'reservation window nearbyChecks outcome';
    grid-template-columns: minmax(0, 4fr) 210px 3fr 150px;
  }

  .window {
    padding-left: 0;
  }
}
