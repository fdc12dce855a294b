import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { isEmailAddress } from '../../../domain/signIn'
import { selectIsDeactivated, selectIsSessionExpired } from '../../../store/auth'
import { Button, TextField } from '../../../ui'
import { RequestErrorBanner, SignInLayout } from './SignInLayout'

export function EmailStep ({ email, onChangeEmail, codeRequest }) {
  const { t } = useTranslation()
  const isExpired = useSelector(state => selectIsSessionExpired(state) && !selectIsDeactivated(state))
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const isInvalid = hasSubmitted && !isEmailAddress(email)
  const fieldError = isInvalid ? t('signIn.emailInvalid') : codeRequest.error?.fields?.email

  function submitEmail () {
    setHasSubmitted(true)
    if (isEmailAddress(email)) codeRequest.run()
  }

  return (
    <SignInLayout
      title={t(isExpired ? 'signIn.expiredTitle' : 'signIn.title')}
      intro={t(isExpired ? 'signIn.expiredIntro' : 'signIn.intro')}
      footer={<Button label={t('signIn.sendCode')} isLoading={codeRequest.isPending} onPress={submitEmail} />}
    >
      <TextField
        label={t('signIn.email')}
        value={email}
        error={fieldError}
        inputMode='email'
        autoComplete='email'
        autoCapitalize='none'
        autoCorrect={false}
        enterKeyHint='send'
        onChangeText={onChangeEmail}
        onSubmitEditing={submitEmail}
      />
      {codeRequest.error && !fieldError && <RequestErrorBanner error={codeRequest.error} />}
    </SignInLayout>
  )
}
