import { Button } from '@mantine/core'
import { mdiPlus } from '@mdi/js'

import { useOpenRecord } from '../hooks/useOpenRecord'
import { Icon } from '../ui'
import { NEW_RECORD_ID } from './RecordEditor'

export function AddRecordButton ({ resource, variant }) {
  const { open } = useOpenRecord(resource.noun)
  return <Button variant={variant} leftSection={<Icon path={mdiPlus} size={18} />} onClick={() => open(NEW_RECORD_ID)}>Add {resource.noun}</Button>
}
