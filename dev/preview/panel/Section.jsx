import { Paper, Stack, Title } from '@mantine/core'

export function Section ({ title, children }) {
  return (
    <Paper component='section' aria-label={title} p='md' radius='lg'>
      <Stack gap='xs'>
        <Title order={2} size='h5'>{title}</Title>
        {children}
      </Stack>
    </Paper>
  )
}
