import { SimpleGrid, TextInput } from '@mantine/core'
import { isNotEmpty } from '@mantine/form'
import { mdiBluetooth, mdiCameraOutline } from '@mdi/js'

import fieldLimits from '../../../src/api/fieldLimits.json'
import { formatDetectorName } from '../../../src/domain/detectors'
import { requestApi } from '../../api/client'
import { UNIT_LABELS } from '../../checks/checkText'
import { ChoiceField } from '../../records/ChoiceField'
import { DriverPicker } from '../../ui'

const RECORD_ROUTE = '/admin/detectors/{detector_id}'
const limits = fieldLimits.AdminDetectorInput

export const DETECTOR_KINDS = {
  ble: { label: 'Bluetooth', description: 'Each driver pairs it once in the phone app', icon: mdiBluetooth, color: 'primary' },
  standalone: { label: 'Standalone', description: 'The driver photographs its display', icon: mdiCameraOutline, color: 'neutral' }
}

const KIND_OPTIONS = Object.entries(DETECTOR_KINDS).map(([value, { label, description }]) => ({ value, label, description }))
const UNIT_OPTIONS = [
  { value: 'mg_l_breath', label: UNIT_LABELS.mg_l_breath, description: 'Alcohol in breath' },
  { value: 'percent_bac', label: UNIT_LABELS.percent_bac, description: 'Alcohol in blood, converted to mg/L for each check' }
]

function DetectorFields ({ form }) {
  return (
    <>
      <SimpleGrid cols={2} spacing='sm'>
        <TextInput label='Maker' required data-autofocus maxLength={limits.maker.maxLength} {...form.getInputProps('maker')} />
        <TextInput label='Model' required maxLength={limits.model.maxLength} {...form.getInputProps('model')} />
      </SimpleGrid>
      <TextInput label='Serial number' maxLength={limits.serial.maxLength} {...form.getInputProps('serial')} />
      <ChoiceField label='Type' options={KIND_OPTIONS} {...form.getInputProps('kind')} />
      <ChoiceField label='Unit on its display' options={UNIT_OPTIONS} {...form.getInputProps('unit')} />
      <DriverPicker
        label='Used by'
        description='Leave this empty for a company detector that every driver can use'
        placeholder='All drivers'
        clearable
        comboboxProps={{ width: 'target' }}
        {...form.getInputProps('owner_user_id')}
      />
    </>
  )
}

/** @type {import('../../records/RecordEditor').Resource} */
export const detectorResource = {
  noun: 'detector',
  listRoute: '/admin/detectors',
  recordRoute: RECORD_ROUTE,
  Fields: DetectorFields,
  getName: formatDetectorName,
  // The unit has no default: a %BAC display taken for mg/L would understate every reading fivefold.
  getInitialValues: ({ maker = '', model = '', serial = '', kind = null, unit = null, owner } = {}) => ({ maker, model, serial, kind, unit, owner_user_id: owner?.id ?? null }),
  validate: {
    maker: isNotEmpty('Enter the maker'),
    model: isNotEmpty('Enter the model'),
    kind: isNotEmpty('Choose the type'),
    unit: isNotEmpty('Choose the unit')
  },
  toBody: (values, detector) => ({ ...values, ble_adapter_id: detector?.ble_adapter_id, ble_device_id: detector?.ble_device_id }),
  getActions: (detector) => [{
    label: 'Delete detector',
    question: `Delete ${formatDetectorName(detector)}?`,
    consequence: 'Drivers can no longer choose it. Checks taken with it are kept. This can’t be undone.',
    sendRequest: () => requestApi('DELETE', RECORD_ROUTE, { path: { detector_id: detector.id } }),
    successMessage: `${formatDetectorName(detector)} deleted`
  }]
}
