import { Code, Text } from '@mantine/core'
import { useQuery } from '@tanstack/react-query'

import { findSignInCode } from '../../inbox.mjs'
import { testLogins } from '../../testLogins.mjs'
import { Section } from './Section'

const POLL_INTERVAL_MS = 1500

export function SignInSection () {
  const { data: message } = useQuery({
    queryKey: ['inbox'],
    queryFn: async () => (await fetch('/inbox/email')).json(),
    select: messages => messages.findLast(findSignInCode),
    refetchInterval: POLL_INTERVAL_MS
  })

  return (
    <Section title='Sign-in'>
      <Text size='sm'>
        Driver <Code>{testLogins.driver}</Code>, administrator <Code>{testLogins.administrator}</Code>
      </Text>
      {message
        ? <Text size='sm'>Latest code, for {message.to[0].address}: <Code fz='xl' fw='bold'>{findSignInCode(message)}</Code></Text>
        : <Text size='sm'>The latest e-mailed code appears here.</Text>}
    </Section>
  )
}
