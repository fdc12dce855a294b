import { Alert, Paper, SimpleGrid, Stack, Text } from '@mantine/core'

import { Icon } from '../../../ui'
import { CheckPhoto } from '../../CheckPhoto'
import { CHECK_MARKERS, describeCorrection, formatDisplayValue } from '../../checkText'
import { CheckValue } from '../../CheckValue'
import { ResultBadge } from '../../ResultBadge'

function ValueCard ({ check }) {
  return (
    <Paper flex={1} radius={12} px={8} py='md' bg={check.result === 'detected' ? 'danger.0' : 'success.0'}>
      <Stack h='100%' gap={8} align='center' justify='center' ta='center'>
        <CheckValue check={check} size={36} />
        <ResultBadge result={check.result} />
        {check.unit !== 'mg_l_breath' && <Text size='xs' c='dimmed'>Shown as {formatDisplayValue(check.value_raw, check.unit)}</Text>}
      </Stack>
    </Paper>
  )
}

/** The value beside its photos, so that the display can be compared with what was recorded. */
export function CheckEvidence ({ check }) {
  const hasDisplayPhoto = check.method === 'ocr'

  return (
    <Stack gap='xs'>
      <SimpleGrid cols={2} spacing='xs'>
        <Stack gap='xs'>
          <ValueCard check={check} />
          {hasDisplayPhoto && <CheckPhoto check={check} kind='face' />}
        </Stack>
        <CheckPhoto check={check} kind={hasDisplayPhoto ? 'meter' : 'face'} />
      </SimpleGrid>
      {check.ocr_corrected && (
        <Alert role='note' color='warning' radius={12} p='sm' title={CHECK_MARKERS.corrected.label} icon={<Icon path={CHECK_MARKERS.corrected.icon} />}>
          {describeCorrection(check)}.
        </Alert>
      )}
    </Stack>
  )
}
