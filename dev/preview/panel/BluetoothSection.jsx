import { Checkbox, Group, NativeSelect, SimpleGrid, Switch, TextInput } from '@mantine/core'
import { useState, useSyncExternalStore } from 'react'

import { Section } from './Section'

const READING_PATTERN = /^\d(\.\d+)?$/
const RADIO_OPTIONS = [
  { value: 'on', label: 'On' },
  { value: 'off', label: 'Off' },
  { value: 'unsupported', label: 'Unsupported' }
]
const FAST_SPEED_FACTOR = 10

export function BluetoothSection ({ controls }) {
  const state = useSyncExternalStore(controls.subscribe, controls.getState)
  const [readingText, setReadingText] = useState(state.valueMgL)

  function changeReading ({ currentTarget: { value } }) {
    setReadingText(value)
    if (READING_PATTERN.test(value)) controls.setReading(value)
  }

  return (
    <Section title='Bluetooth detectors'>
      <SimpleGrid cols={2} spacing='xs'>
        <TextInput
          label='Next reading (mg/L)'
          value={readingText}
          error={!READING_PATTERN.test(readingText) && 'Enter a value like 0.20'}
          onChange={changeReading}
        />
        <NativeSelect
          label='Radio'
          data={RADIO_OPTIONS}
          value={state.radioState}
          onChange={event => controls.setRadioState(event.currentTarget.value)}
        />
      </SimpleGrid>
      {state.peripherals.map(({ deviceId, label, faults, faultId, isInRange }) => (
        <Group key={deviceId} justify='space-between' wrap='nowrap' gap='xs'>
          <Checkbox
            size='xs'
            label={label}
            description={isInRange ? 'In range' : 'Out of range'}
            checked={isInRange}
            onChange={event => controls.setInRange(deviceId, event.currentTarget.checked)}
          />
          <NativeSelect
            size='xs'
            w={150}
            flex='none'
            aria-label={`Fault of ${label}`}
            data={[{ value: '', label: 'No fault' }, ...faults.map(fault => ({ value: fault.id, label: fault.label }))]}
            value={faultId ?? ''}
            onChange={event => controls.setFault(deviceId, event.currentTarget.value || null)}
          />
        </Group>
      ))}
      <Switch
        label='Fast detectors'
        checked={state.speedFactor === FAST_SPEED_FACTOR}
        onChange={event => controls.setSpeedFactor(event.currentTarget.checked ? FAST_SPEED_FACTOR : 1)}
      />
      <Switch
        label='Location services on'
        checked={state.isLocationEnabled}
        onChange={event => controls.setLocationEnabled(event.currentTarget.checked)}
      />
      <Switch
        label='Scanning is throttled'
        checked={state.isScanThrottled}
        onChange={event => controls.setScanThrottled(event.currentTarget.checked)}
      />
    </Section>
  )
}
