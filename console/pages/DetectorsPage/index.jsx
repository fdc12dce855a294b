import { Text } from '@mantine/core'
import { mdiGauge } from '@mdi/js'

import { formatDetectorName } from '../../../src/domain/detectors'
import { UNIT_LABELS } from '../../checks/checkText'
import { IconName } from '../../records/cells'
import { RecordListPage } from '../../records/RecordListPage'
import { PersonName, StatusBadge } from '../../ui'
import { DETECTOR_KINDS, detectorResource } from './detectorResource'

const COLUMNS = [
  { header: 'Detector', width: '30%', render: (detector) => <IconName icon={mdiGauge} name={formatDetectorName(detector)} /> },
  { header: 'Serial number', render: (detector) => detector.serial || <Text c='dimmed'>None</Text> },
  { header: 'Type', render: ({ kind }) => <StatusBadge color={DETECTOR_KINDS[kind].color} icon={DETECTOR_KINDS[kind].icon} label={DETECTOR_KINDS[kind].label} /> },
  { header: 'Unit', visibleFrom: 'md', render: (detector) => UNIT_LABELS[detector.unit] },
  { header: 'Used by', width: '26%', render: ({ owner }) => owner ? <PersonName name={owner.display_name} /> : <Text c='dimmed'>All drivers</Text> }
]
const EMPTY_STATE = { icon: mdiGauge, title: 'No detectors yet', description: 'Add the company’s detectors here. Drivers can also add their own in the phone app.' }

export function DetectorsPage () {
  return <RecordListPage title='Detectors' resource={detectorResource} searchLabel='Search model, serial or driver' columns={COLUMNS} empty={EMPTY_STATE} />
}
