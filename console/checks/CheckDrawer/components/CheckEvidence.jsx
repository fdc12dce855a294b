import { Alert, Paper, SimpleGrid, Stack, Text } from '@mantine/core'

import { Icon } from '../../../ui'
import { CheckPhoto } from '../../CheckPhoto'
import { CHECK_MARKERS, describeCorrection, formatDisplayValue } from '../../checkText'
import { CheckValue } from '../../CheckValue'
import { ResultBadge } from '../../ResultBadge'

/** The value beside its photos, so that the display can be compared with what was recorded. */
export function CheckEvidence ({ check }) {
  const hasDisplayPhoto = check.method === 'ocr'

  return (
    <Stack gap='xs'>
      <SimpleGrid cols={hasDisplayPhoto ? 3 : 2} spacing='xs'>
        <Paper radius={12} p={8} bg={check.result === 'detected' ? 'danger.0' : 'success.0'}>
          <Stack h='100%' gap={8} align='center' justify='center' ta='center'>
            <CheckValue check={check} size={hasDisplayPhoto ? 30 : 40} />
            <ResultBadge result={check.result} />
            {check.unit !== 'mg_l_breath' && <Text size='xs' c='dimmed'>Shown as {formatDisplayValue(check.value_raw, check.unit)}</Text>}
          </Stack>
        </Paper>
        {hasDisplayPhoto && <CheckPhoto check={check} kind='meter' />}
        <CheckPhoto check={check} kind='face' />
      </SimpleGrid>
      {check.ocr_corrected && (
        <Alert role='note' color='warning' radius={12} p='sm' title={CHECK_MARKERS.corrected.label} icon={<Icon path={CHECK_MARKERS.corrected.icon} />}>
          {describeCorrection(check)}.
        </Alert>
      )}
    </Stack>
  )
}
