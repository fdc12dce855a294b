import { Text, TextInput } from '@mantine/core'
import { isNotEmpty } from '@mantine/form'

import fieldLimits from '../../../src/api/fieldLimits.json'
import { formatKm, MAX_ODOMETER_KM, parseOdometer } from '../../../src/domain/odometer'
import { requestApi } from '../../api/client'

const RECORD_ROUTE = '/admin/vehicles/{vehicle_id}'
const limits = fieldLimits.VehicleInput

function validateOdometer (text) {
  const { errorCode } = parseOdometer(text)
  if (errorCode === 'odometer_too_large') return `The odometer can’t be above ${formatKm(MAX_ODOMETER_KM)} km`
  if (errorCode === 'odometer_negative') return 'The odometer can’t be negative'
  return errorCode && 'Enter whole kilometres, such as 48,210'
}

function VehicleFields ({ form, record }) {
  return (
    <>
      <TextInput label='Name' description='What drivers call it, such as Hiace 2' required data-autofocus maxLength={limits.name.maxLength} {...form.getInputProps('name')} />
      <TextInput label='Licence plate' required maxLength={limits.plate.maxLength} {...form.getInputProps('plate')} />
      <TextInput
        label='Odometer'
        description='The next driving log starts from this reading'
        inputMode='numeric'
        placeholder={formatKm(record?.odometer_km ?? 0)}
        rightSection={<Text c='dimmed'>km</Text>}
        rightSectionWidth={44}
        {...form.getInputProps('odometer_km')}
      />
    </>
  )
}

/** @type {import('../../records/RecordEditor').Resource} */
export const vehicleResource = {
  noun: 'vehicle',
  listRoute: '/admin/vehicles',
  recordRoute: RECORD_ROUTE,
  Fields: VehicleFields,
  getName: (vehicle) => vehicle.name,
  getInitialValues: ({ name = '', plate = '', odometer_km: odometerKm = null } = {}) => ({ name, plate, odometer_km: formatKm(odometerKm) }),
  validate: {
    name: isNotEmpty('Enter a name'),
    plate: isNotEmpty('Enter the licence plate'),
    odometer_km: validateOdometer
  },
  toBody (values, vehicle) {
    const { km } = parseOdometer(values.odometer_km)
    // Null keeps the stored reading, which a log approval may have advanced while the form was open.
    return { ...values, odometer_km: km === vehicle?.odometer_km ? null : km }
  },
  getActions: (vehicle) => [{
    label: 'Delete vehicle',
    question: `Delete ${vehicle.name}?`,
    consequence: 'Its reservations that haven’t started are cancelled. Its past checks and logs are kept. This can’t be undone.',
    sendRequest: () => requestApi('DELETE', RECORD_ROUTE, { path: { vehicle_id: vehicle.id } }),
    successMessage: `${vehicle.name} deleted`
  }]
}
