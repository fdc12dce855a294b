import { Alert } from '@mantine/core'
import { mdiAlertCircleOutline } from '@mdi/js'

import { Icon } from './Icon'

/** Shows a mutation's `error`, unless all of it is already shown at the fields of `form`. */
export function FormError ({ error, form }) {
  if (!error) return null

  const fieldNames = Object.keys(error.fields ?? {})
  if (form && fieldNames.length > 0 && fieldNames.every((name) => name in form.getValues())) return null

  return <Alert color='danger' icon={<Icon path={mdiAlertCircleOutline} />}>{error.message}</Alert>
}
