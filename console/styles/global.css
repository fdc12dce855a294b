@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: url('../../assets/fonts/Roboto-Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: Roboto;
  font-weight: 500 700;
  src: url('../../assets/fonts/Roboto-Medium.ttf');
  font-display: swap;
}

@font-face {
  font-family: 'Roboto Slab';
  font-weight: 700;
  src: url('../../assets/fonts/RobotoSlab-Bold.ttf');
  font-display: swap;
}

body {
  background: var(--color-background);
  font-size: var(--mantine-font-size-sm);
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
}
