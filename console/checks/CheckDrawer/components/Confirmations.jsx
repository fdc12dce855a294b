import { Button, Group, Paper, Stack, Text, Title } from '@mantine/core'
import { useState } from 'react'

import { formatDateTime } from '../../../../src/domain/time'
import { useTimeZone } from '../../../session/session'
import { PersonName } from '../../../ui'
import { CONFIRMATION_METHOD_LABELS } from '../../checkText'
import { ConfirmationForm } from '../../ConfirmationForm'

function Confirmation ({ confirmation }) {
  const timeZone = useTimeZone()
  const { confirmer, method, instructions, notes } = confirmation

  return (
    <Paper withBorder radius={12} p='sm' style={{ whiteSpace: 'pre-wrap' }}>
      <PersonName name={confirmer.display_name} description={`${CONFIRMATION_METHOD_LABELS[method]} · ${formatDateTime(confirmation.created_at, timeZone)}`} />
      {instructions && <Text mt={8}><Text span c='dimmed'>Instructions: </Text>{instructions}</Text>}
      {notes && <Text mt={8}><Text span c='dimmed'>Notes: </Text>{notes}</Text>}
    </Paper>
  )
}

export function Confirmations ({ check }) {
  const [isFormOpen, setIsFormOpen] = useState(false)
  const openAlert = check.alerts.find((alert) => alert.acknowledged_at === null)
  const closeForm = () => setIsFormOpen(false)

  return (
    <Stack component='section' gap='xs'>
      <Group justify='space-between' mih={36}>
        <Title order={3}>Confirmations</Title>
        {!isFormOpen && <Button color={openAlert && 'danger'} onClick={() => setIsFormOpen(true)}>{openAlert ? 'Acknowledge' : 'Confirm check'}</Button>}
      </Group>
      {check.confirmations.map((confirmation) => <Confirmation key={confirmation.id} confirmation={confirmation} />)}
      {check.confirmations.length === 0 && !isFormOpen && <Text c='dimmed'>Nobody has confirmed this check with the driver yet.</Text>}
      {isFormOpen && <ConfirmationForm checkId={check.id} alertId={openAlert?.id} recordParameter='check' onDone={closeForm} onCancel={closeForm} />}
    </Stack>
  )
}
