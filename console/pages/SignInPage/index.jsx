import { Text, Title } from '@mantine/core'
import { useDocumentTitle } from '@mantine/hooks'
import { useState } from 'react'

import { Logo } from '../../ui'
import { CodeForm } from './components/CodeForm'
import { EmailForm } from './components/EmailForm'
import classes from './SignInPage.module.css'

export function SignInPage () {
  const [email, setEmail] = useState('')
  const [isCodeSent, setIsCodeSent] = useState(false)
  useDocumentTitle('Sign in · Clearstart')

  function showCodeForm (recipient) {
    setEmail(recipient)
    setIsCodeSent(true)
  }

  return (
    <main className={classes.page}>
      <div className={classes.brand}>
        <Logo size={72} />
        <Title order={1} fz={44}>Clearstart</Title>
        <Text size='lg'>Breath checks for every drive.</Text>
      </div>
      <div className={classes.form}>
        {isCodeSent
          ? <CodeForm email={email} onBack={() => setIsCodeSent(false)} />
          : <EmailForm initialEmail={email} onCodeSent={showCodeForm} />}
      </div>
    </main>
  )
}
