import { Avatar, Menu, Text, UnstyledButton } from '@mantine/core'
import { notifications } from '@mantine/notifications'
import { mdiLogout } from '@mdi/js'
import { useMutation } from '@tanstack/react-query'

import { requestApi } from '../api/client'
import { replaceSession } from '../api/queryClient'
import { useUnsavedChanges } from '../forms/unsavedChanges'
import { useCurrentUser } from '../session/session'
import { Icon } from '../ui'
import classes from './Navigation.module.css'

export function AccountMenu () {
  const user = useCurrentUser()
  const { confirmDiscard } = useUnsavedChanges()
  const signOut = useMutation({
    mutationFn: () => requestApi('POST', '/auth/sign-out'),
    onSuccess: () => replaceSession(null),
    onError: (error) => notifications.show({ color: 'danger', title: 'You’re still signed in', message: error.message })
  })

  return (
    <Menu position='top-start' width={240} shadow='md' withInitialFocusPlaceholder={false}>
      <Menu.Target>
        <UnstyledButton className={classes.account} aria-label={`Account: ${user.display_name}`}>
          <Avatar name={user.display_name} color='primary' size={34} aria-hidden />
          <div className={classes.label}>
            <Text lh={1.3} truncate>{user.display_name}</Text>
            <Text fz={12} lh={1.3} truncate>{user.organization.name}</Text>
          </div>
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>{user.email}</Menu.Label>
        <Menu.Item leftSection={<Icon path={mdiLogout} size={18} />} onClick={() => confirmDiscard(signOut.mutate)}>Sign out</Menu.Item>
      </Menu.Dropdown>
    </Menu>
  )
}
