import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { Button, Screen } from '../../../ui'
import { useLogForm } from '../useLogForm'
import { CheckBadges } from './CheckBadges'
import { OdometerFields } from './OdometerFields'
import { ReviewBanner } from './ReviewBanner'
import { SaveStatus } from './SaveStatus'
import { SubmitErrorBanner } from './SubmitErrorBanner'
import { TakeHomeFields } from './TakeHomeFields'
import { TripFields } from './TripFields'

export function LogEditor ({ log, header }) {
  const { t } = useTranslation()
  const form = useLogForm(log)
  // Above the keyboard, the banner would leave no room for the field on a small screen.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)

  function handleSubmit () {
    Keyboard.dismiss()
    form.submitForm()
  }

  const footer = (
    <>
      {!isKeyboardVisible && <SubmitErrorBanner form={form} />}
      <Button label={t('logs.form.submit')} isLoading={form.isSubmitting} onPress={handleSubmit} />
    </>
  )

  return (
    <Screen header={header} footer={footer}>
      <ReviewBanner log={log} />
      <CheckBadges log={log} />
      <OdometerFields form={form} />
      <TripFields form={form} />
      <TakeHomeFields log={log} form={form} />
      {form.edit && <SaveStatus edit={form.edit} hasInvalidField={form.hasInvalidField} />}
    </Screen>
  )
}
