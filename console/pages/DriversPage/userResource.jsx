import { Alert, TextInput } from '@mantine/core'
import { isNotEmpty } from '@mantine/form'
import { mdiAccountOffOutline, mdiAlertCircleOutline } from '@mdi/js'

import fieldLimits from '../../../src/api/fieldLimits.json'
import { requestApi } from '../../api/client'
import { validateEmailAddress } from '../../forms/validateEmailAddress'
import { ChoiceField } from '../../records/ChoiceField'
import { useCurrentUser } from '../../session/session'
import { Icon } from '../../ui'

const RECORD_ROUTE = '/admin/users/{user_id}'
const limits = fieldLimits.UserUpdate

const ROLE_OPTIONS = [
  { value: 'driver', label: 'Driver', description: 'Takes checks in the phone app and sees only their own records' },
  { value: 'admin', label: 'Administrator', description: 'Also uses this console, and sees and manages everything in it' }
]

function UserFields ({ form, record }) {
  const isLosingAccess = useCurrentUser().id === record?.id && form.getValues().role !== 'admin'

  return (
    <>
      {record?.active === false && <Alert color='neutral' role='note' icon={<Icon path={mdiAccountOffOutline} />}>Deactivated. They can’t sign in until you restore them.</Alert>}
      <TextInput label='Name' required data-autofocus autoComplete='off' maxLength={limits.display_name.maxLength} {...form.getInputProps('display_name')} />
      <TextInput
        label='E-mail address'
        description='They sign in with a code sent to this address'
        required
        inputMode='email'
        autoComplete='off'
        autoCapitalize='none'
        maxLength={limits.email.maxLength}
        {...form.getInputProps('email')}
      />
      <ChoiceField label='Role' options={ROLE_OPTIONS} {...form.getInputProps('role')} />
      {isLosingAccess && <Alert color='warning' icon={<Icon path={mdiAlertCircleOutline} />}>This is your own account. As a driver you can’t open this console.</Alert>}
    </>
  )
}

function getDeactivateAction (user, isCurrentUser) {
  return {
    label: 'Deactivate',
    question: isCurrentUser ? 'Deactivate your own account?' : `Deactivate ${user.display_name}?`,
    consequence: isCurrentUser
      ? 'You are signed out at once, and only another administrator can restore you.'
      : 'They are signed out, and their reservations that haven’t started are cancelled. Their checks and logs are kept, and you can restore them later.',
    sendRequest: () => requestApi('DELETE', RECORD_ROUTE, { path: { user_id: user.id } }),
    successMessage: `${user.display_name} deactivated`
  }
}

function getRestoreAction ({ id, ...user }) {
  return {
    label: 'Restore',
    color: 'primary',
    question: `Restore ${user.display_name}?`,
    consequence: `They can sign in again, as ${user.role === 'admin' ? 'an administrator' : 'a driver'}. Cancelled reservations stay cancelled.`,
    sendRequest: () => requestApi('PUT', RECORD_ROUTE, { path: { user_id: id }, body: { ...user, active: true } }),
    successMessage: `${user.display_name} restored`
  }
}

/** @returns {import('../../records/RecordEditor').Resource} */
export function createUserResource ({ currentUserId, defaultRole }) {
  return {
    noun: 'person',
    listRoute: '/admin/users',
    recordRoute: RECORD_ROUTE,
    Fields: UserFields,
    getName: (user) => user.display_name,
    getInitialValues: ({ display_name: displayName = '', email = '', role = defaultRole } = {}) => ({ display_name: displayName, email, role }),
    validate: {
      display_name: isNotEmpty('Enter a name'),
      email: validateEmailAddress
    },
    toBody: (values) => values,
    getActions: (user) => [user.active ? getDeactivateAction(user, user.id === currentUserId) : getRestoreAction(user)]
  }
}
