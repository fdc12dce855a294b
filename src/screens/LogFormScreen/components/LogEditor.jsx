import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { Button, Hint, Screen } from '../../../ui'
import { useLogForm } from '../useLogForm'
import { CheckBadges } from './CheckBadges'
import { FormErrorBanner } from './FormErrorBanner'
import { OdometerFields } from './OdometerFields'
import { ReviewBanner } from './ReviewBanner'
import { TakeHomeFields } from './TakeHomeFields'
import { TripFields } from './TripFields'

export function LogEditor ({ log, header }) {
  const { t } = useTranslation()
  const form = useLogForm(log)
  // Above the keyboard, the banner would leave no room for the field on a small screen.
  const isKeyboardVisible = useKeyboardState(state => state.isVisible)

  function handleSubmit () {
    Keyboard.dismiss()
    form.submitForm()
  }

  const footer = (
    <>
      {!isKeyboardVisible && <FormErrorBanner form={form} />}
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
      {form.saveStatus === 'savedOnServer' && <Hint icon='cloud-check-outline' text={t('logs.form.savedOnServer')} />}
      {form.saveStatus === 'savedOnPhone' && <Hint icon='cellphone-check' text={t('logs.form.savedOnPhone')} />}
    </Screen>
  )
}
