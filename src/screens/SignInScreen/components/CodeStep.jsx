import moment from 'moment'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch } from 'react-redux'

import { CODE_LENGTH, parseCodeInput } from '../../../domain/signIn'
import { normalizeTypedText } from '../../../domain/text'
import { useAsyncAction, useNow } from '../../../hooks'
import { useServices } from '../../../services'
import { signIn } from '../../../store/auth'
import { Button, FieldError, Hint, Text } from '../../../ui'
import { CodeInput } from './CodeInput'
import { RequestErrorBanner, SignInLayout } from './SignInLayout'

const RESEND_DELAY_MS = 45000

export function CodeStep ({ email, codeSentAtMs, codeRequest, onChangeEmail }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { permissions } = useServices()
  const [code, setCode] = useState('')
  const verification = useAsyncAction(async enteredCode => {
    await dispatch(signIn({ email, code: enteredCode }))
    // Reminders and the unsent-check notification need this permission before the first shift.
    await permissions.requestPermission('notifications')
  })
  const resendDelayMs = codeSentAtMs + RESEND_DELAY_MS - useNow(1000)
  const isCodeIncorrect = verification.error?.code === 'code_incorrect'

  function changeCode (text) {
    if (verification.isPending) return
    const enteredCode = parseCodeInput(text, code)
    setCode(enteredCode)
    verification.clearError()
    if (enteredCode.length === CODE_LENGTH) verification.run(enteredCode)
  }

  return (
    <SignInLayout
      title={t('signIn.codeTitle')}
      intro={t('signIn.codeIntro', { email: normalizeTypedText(email) })}
      footer={<Button variant='text' label={t('signIn.changeEmail')} onPress={onChangeEmail} />}
    >
      <CodeInput code={code} isInvalid={isCodeIncorrect} onChangeText={changeCode} />
      {isCodeIncorrect && <FieldError message={t('signIn.codeIncorrect')} />}
      {verification.error && !isCodeIncorrect && (
        <RequestErrorBanner error={verification.error} action={{ label: t('common.retry'), onPress: () => verification.run(code) }} />
      )}
      {codeRequest.error && !verification.error && <RequestErrorBanner error={codeRequest.error} />}
      {verification.isPending && <Text role='status' variant='small' color='mutedText'>{t('signIn.verifying')}</Text>}
      {!verification.isPending && resendDelayMs > 0 && (
        <Text variant='small' color='mutedText'>{t('signIn.resendIn', { countdown: moment.utc(resendDelayMs).format('m:ss') })}</Text>
      )}
      {!verification.isPending && resendDelayMs <= 0 && (
        <>
          <Button
            variant='tonal'
            isCompact
            label={t('signIn.resend')}
            isLoading={codeRequest.isPending}
            onPress={() => {
              verification.clearError()
              codeRequest.run()
            }}
            style={styles.resendButton}
          />
          <Hint text={t('signIn.codeHint')} />
        </>
      )}
    </SignInLayout>
  )
}

const styles = StyleSheet.create({
  resendButton: { alignSelf: 'flex-start' }
})
