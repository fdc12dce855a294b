import { TextInput } from '@mantine/core'

import { simulatedPhone, usePhoneSettings } from '../simulatedPhone'
import { Section } from './Section'
import { SettingSwitch } from './SettingSwitch'

export function CameraSection () {
  const { displayText } = usePhoneSettings()

  return (
    <Section title='Camera'>
      <TextInput
        label='Text on the display'
        description='Recognition returns exactly this. Try O.l5, Err or nothing.'
        value={displayText}
        onChange={event => simulatedPhone.updateSettings({ displayText: event.currentTarget.value })}
      />
      <SettingSwitch name='isCameraBroken' label='Camera fails to start' />
    </Section>
  )
}
