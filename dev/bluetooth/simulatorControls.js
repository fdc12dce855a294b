import { RadioState } from '../../src/bluetooth/transport'
import { listFaults } from './faults'
import { PERIPHERALS } from './peripherals'

/**
 * The simulator's state as immutable snapshots, for `useSyncExternalStore`, and its setters.
 * Every setting holds until it is changed.
 */
export function createSimulatorControls () {
  const listeners = new Set()
  let state = {
    radioState: RadioState.ON,
    isLocationEnabled: true,
    isScanThrottled: false,
    valueMgL: '0.00',
    speedFactor: 1,
    isScanning: false,
    peripherals: PERIPHERALS.map((peripheral) => ({
      deviceId: peripheral.deviceId,
      adapterId: peripheral.adapterId,
      label: peripheral.label,
      serial: peripheral.serial,
      faults: listFaults(peripheral),
      faultId: null,
      isInRange: true,
      isConnected: false
    }))
  }

  function updateState (changes) {
    state = { ...state, ...changes }
    for (const listener of [...listeners]) listener(state)
  }

  function getPeripheralState (deviceId) {
    return state.peripherals.find((peripheral) => peripheral.deviceId === deviceId)
  }

  function updatePeripheral (deviceId, changes) {
    if (!getPeripheralState(deviceId)) throw new Error(`No simulated peripheral has deviceId ${deviceId}`)
    updateState({
      peripherals: state.peripherals.map((peripheral) => peripheral.deviceId === deviceId ? { ...peripheral, ...changes } : peripheral)
    })
  }

  const controls = {
    getState: () => state,

    subscribe (listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },

    /** The result that any peripheral sends next, rounded to its protocol's resolution. */
    setReading (valueMgL) {
      if (!/^\d(\.\d+)?$/.test(valueMgL)) throw new Error(`valueMgL must be a decimal below 10, received "${valueMgL}"`)
      updateState({ valueMgL })
    },

    /** `faultId` is one of the peripheral's `faults`, or null. */
    setFault (deviceId, faultId) {
      if (faultId !== null && !getPeripheralState(deviceId)?.faults.some(({ id }) => id === faultId)) {
        throw new Error(`Peripheral ${deviceId} does not support faultId ${faultId}`)
      }
      updatePeripheral(deviceId, { faultId })
    },

    setInRange: (deviceId, isInRange) => updatePeripheral(deviceId, { isInRange }),
    setRadioState: (radioState) => updateState({ radioState }),
    setLocationEnabled: (isLocationEnabled) => updateState({ isLocationEnabled }),
    setScanThrottled: (isScanThrottled) => updateState({ isScanThrottled }),
    /** Divides the peripherals' delays. The app's own timeouts are unaffected. */
    setSpeedFactor: (speedFactor) => updateState({ speedFactor })
  }

  return { controls, updateState, getPeripheralState, updatePeripheral }
}
