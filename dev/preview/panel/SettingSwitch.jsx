import { Switch } from '@mantine/core'

import { simulatedPhone, usePhoneSettings } from '../simulatedPhone'

export function SettingSwitch ({ name, label }) {
  const settings = usePhoneSettings()

  return (
    <Switch
      label={label}
      checked={settings[name]}
      onChange={event => simulatedPhone.updateSettings({ [name]: event.currentTarget.checked })}
    />
  )
}
