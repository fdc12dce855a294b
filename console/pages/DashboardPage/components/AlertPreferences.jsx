import { ActionIcon, Button, Divider, Indicator, Popover, Stack, Switch, Text } from '@mantine/core'
import { mdiBellOffOutline, mdiBellRingOutline } from '@mdi/js'
import { useState } from 'react'

import { playAlertSound, useSoundPreference } from '../../../alerts/alertSound'
import { getNotificationPermission } from '../../../alerts/browserNotifications'
import { Icon } from '../../../ui'

const PERMISSION_DESCRIPTIONS = {
  default: 'Be told about alerts while you work in another window.',
  granted: 'On. Alerts appear while the console is open in any tab.',
  denied: 'Blocked. Allow notifications for this site in your browser’s settings.',
  unsupported: 'This browser doesn’t offer them. Alerts still arrive by e-mail.'
}

export function AlertPreferences () {
  const [isSoundOn, setIsSoundOn] = useSoundPreference()
  const [permission, setPermission] = useState(getNotificationPermission)

  function changeSound ({ currentTarget }) {
    setIsSoundOn(currentTarget.checked)
    if (currentTarget.checked) playAlertSound()
  }

  async function requestPermission () {
    setPermission(await window.Notification.requestPermission())
  }

  return (
    <Popover width={320} position='bottom-end' trapFocus returnFocus>
      <Indicator disabled={permission !== 'default'} size={10} offset={3} withBorder zIndex={1}>
        <Popover.Target>
          <ActionIcon variant='default' size='input-sm' aria-label='Sound and notifications'>
            <Icon path={isSoundOn ? mdiBellRingOutline : mdiBellOffOutline} />
          </ActionIcon>
        </Popover.Target>
      </Indicator>
      <Popover.Dropdown p='md'>
        <Stack gap='sm'>
          <Switch
            label='Sound when alcohol is detected'
            description='Your browser plays it once you have clicked anywhere in the console.'
            checked={isSoundOn}
            onChange={changeSound}
          />
          <Divider />
          <div>
            <Text fw={500}>Browser notifications</Text>
            <Text size='xs' c='dimmed'>{PERMISSION_DESCRIPTIONS[permission]}</Text>
          </div>
          {permission === 'default' && <Button variant='light' onClick={requestPermission}>Turn on notifications</Button>}
        </Stack>
      </Popover.Dropdown>
    </Popover>
  )
}
