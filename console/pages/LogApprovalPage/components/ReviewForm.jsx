import { Alert, Button, Group, Stack, Textarea } from '@mantine/core'
import { mdiAlertCircleOutline } from '@mdi/js'
import { useState } from 'react'

import fieldLimits from '../../../../src/api/fieldLimits.json'
import { useApiForm } from '../../../forms/useApiForm'
import { FormError, Icon } from '../../../ui'
import classes from '../LogApprovalPage.module.css'
import { describeReviewResult, reviewLog } from '../reviewLog'

/** Approves or returns `log`. If another administrator reviews it meanwhile, the form stays, with its comment, and says so. */
export function ReviewForm ({ log, onReviewed }) {
  const isSubmitted = log.status === 'submitted'
  const [wasSubmitted, setWasSubmitted] = useState(isSubmitted)
  if (isSubmitted && !wasSubmitted) setWasSubmitted(true)

  const { form, mutation, saveValues } = useApiForm({
    initialValues: { comment: '' },
    mutationFn: (review) => reviewLog(log.id, review),
    successMessage: describeReviewResult,
    recordParameter: 'log',
    onSuccess: onReviewed
  })

  function getDecisionProps (decision) {
    const isSending = mutation.isPending && mutation.variables.decision === decision
    return {
      loading: isSending,
      disabled: !isSending && (!isSubmitted || mutation.isPending),
      onClick: () => saveValues({ ...form.getValues(), decision })
    }
  }

  if (!wasSubmitted) return null
  const isReviewedElsewhere = !isSubmitted && !mutation.isPending && !mutation.isSuccess

  return (
    <Stack className={classes.reviewForm} gap='sm'>
      <Textarea
        label='Comment to the driver'
        description='Required to return the log, optional to approve it'
        rows={2}
        maxLength={fieldLimits.LogReturn.comment.maxLength}
        {...form.getInputProps('comment')}
      />
      {isReviewedElsewhere
        ? <Alert color='warning' icon={<Icon path={mdiAlertCircleOutline} />}>{log.reviewer.display_name} has already {log.status} this log. Only the first review counts.</Alert>
        : <FormError error={mutation.error} form={form} />}
      <Group justify='flex-end' gap='xs'>
        <Button variant='default' {...getDecisionProps('return')}>Return to driver</Button>
        <Button {...getDecisionProps('approve')}>Approve</Button>
      </Group>
    </Stack>
  )
}
