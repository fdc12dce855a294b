import { Button, Group, SegmentedControl } from '@mantine/core'

import { simulatedPhone, usePhoneSettings } from '../simulatedPhone'
import { Section } from './Section'
import { SettingSwitch } from './SettingSwitch'

const SCREEN_HEIGHT_BY_WIDTH = { 320: 640, 390: 844 }

export function PhoneSection () {
  const { screen, launchCount, backgroundTaskRunCount } = usePhoneSettings()
  const { updateSettings } = simulatedPhone

  return (
    <Section title='Phone'>
      <SettingSwitch name='isAirplaneMode' label='Airplane mode' />
      <SettingSwitch name='isInBackground' label='App is in the background' />
      <SettingSwitch name='isStorageFull' label='Storage is full' />
      <SettingSwitch name='isOldAndroid' label='Android 11 or older' />
      <SettingSwitch name='isDarkMode' label='Dark mode' />
      <SegmentedControl
        aria-label='Screen width'
        data={Object.keys(SCREEN_HEIGHT_BY_WIDTH).map(width => ({ value: width, label: `${width} dp` }))}
        value={String(screen.width)}
        onChange={width => updateSettings({ screen: { width: Number(width), height: SCREEN_HEIGHT_BY_WIDTH[width] } })}
      />
      <Group gap='xs'>
        <Button variant='default' size='xs' onClick={() => updateSettings({ launchCount: launchCount + 1 })}>
          Restart the app
        </Button>
        <Button variant='default' size='xs' onClick={() => updateSettings({ backgroundTaskRunCount: backgroundTaskRunCount + 1 })}>
          Run the background task
        </Button>
      </Group>
    </Section>
  )
}
