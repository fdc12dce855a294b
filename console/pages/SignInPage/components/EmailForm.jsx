import { Button, Stack, Text, TextInput, Title } from '@mantine/core'
import { useForm } from '@mantine/form'
import { useMutation } from '@tanstack/react-query'

import { normalizeTypedText } from '../../../../src/domain/text'
import { validateEmailAddress } from '../../../forms/validateEmailAddress'
import { getSignInErrorMessage, requestCode } from '../signInApi'

export function EmailForm ({ initialEmail, onCodeSent }) {
  const form = useForm({
    initialValues: { email: initialEmail },
    validate: { email: validateEmailAddress }
  })
  const mutation = useMutation({
    mutationFn: requestCode,
    onSuccess: (_, email) => onCodeSent(email),
    onError: (error) => form.setFieldError('email', getSignInErrorMessage(error))
  })

  return (
    <Stack component='form' noValidate onSubmit={form.onSubmit(({ email }) => mutation.mutate(normalizeTypedText(email)))}>
      <div>
        <Title order={2} fz={26}>Sign in to the console</Title>
        <Text c='dimmed' size='md' mt={4}>We’ll e-mail you a six-digit code.</Text>
      </div>
      <TextInput label='E-mail address' size='md' inputMode='email' autoComplete='email' autoCapitalize='none' autoFocus errorProps={{ role: 'alert' }} {...form.getInputProps('email')} />
      <Button type='submit' size='md' loading={mutation.isPending}>Send code</Button>
      <Text c='dimmed' size='xs'>The console is for administrators. Drivers use the phone app.</Text>
    </Stack>
  )
}
