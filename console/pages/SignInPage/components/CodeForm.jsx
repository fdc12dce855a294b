import { Anchor, Button, Group, Stack, Text, TextInput, Title } from '@mantine/core'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'

import { CODE_LENGTH } from '../../../../src/domain/signIn'
import { normalizeTypedText } from '../../../../src/domain/text'
import { replaceSession } from '../../../api/queryClient'
import { createSession, getSignInErrorMessage, requestCode } from '../signInApi'

export function CodeForm ({ email, onBack }) {
  const [typedCode, setTypedCode] = useState('')
  const [errorMessage, setErrorMessage] = useState(null)

  const showError = (error) => setErrorMessage(getSignInErrorMessage(error))
  const signIn = useMutation({
    mutationFn: (code) => createSession(email, code),
    onSuccess: replaceSession,
    onError: showError
  })
  const resend = useMutation({ mutationFn: () => requestCode(email), onSuccess: () => changeCode(''), onError: showError })

  function changeCode (text) {
    setTypedCode(text)
    setErrorMessage(null)
  }

  function submitCode (event) {
    event.preventDefault()
    const code = normalizeTypedText(typedCode).replace(/\D/g, '')
    if (code.length === CODE_LENGTH) signIn.mutate(code)
    else setErrorMessage('Enter the six digits from the e-mail')
  }

  return (
    <Stack component='form' noValidate onSubmit={submitCode}>
      <div>
        <Title order={2} fz={26}>Enter your code</Title>
        <Text c='dimmed' size='md' mt={4} role='status'>We sent {resend.isSuccess ? 'a new code' : 'six digits'} to {email}.</Text>
      </div>
      <TextInput
        label='Code'
        size='md'
        inputMode='numeric'
        autoComplete='one-time-code'
        autoFocus
        styles={{ input: { height: 56, fontSize: 26, fontWeight: 500, letterSpacing: '0.5em', textAlign: 'center' } }}
        value={typedCode}
        error={errorMessage}
        errorProps={{ role: 'alert' }}
        onChange={(event) => changeCode(event.currentTarget.value)}
      />
      <Button type='submit' size='md' loading={signIn.isPending}>Sign in</Button>
      <Group justify='space-between'>
        <Anchor component='button' type='button' fw={500} disabled={resend.isPending} onClick={() => resend.mutate()}>Send a new code</Anchor>
        <Anchor component='button' type='button' fw={500} onClick={onBack}>Use another e-mail address</Anchor>
      </Group>
    </Stack>
  )
}
