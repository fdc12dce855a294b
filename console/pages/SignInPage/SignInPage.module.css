.page {
  display: grid;
  grid-template-rows: auto 1fr;
  min-height: 100dvh;
}

.brand {
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: 4px;
  padding: 56px max(24px, 50% - 200px);
  background: var(--color-header);
  color: var(--color-on-header);
}

.form {
  width: min(400px, 100% - 48px);
  margin: 48px auto;
}

@media (min-width: 62em) {
  .page {
    grid-template: 1fr / 5fr 7fr;
  }

  .brand {
    padding-inline: 20%;
  }

  .form {
    margin: auto;
  }
}
