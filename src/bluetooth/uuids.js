/** Expands a 16-bit UUID such as `fff0` with the Bluetooth base UUID. */
export function expandUuid (shortUuid) {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`
}

export const SERIAL_CHARACTERISTIC = { serviceUuid: expandUuid('180a'), uuid: expandUuid('2a25') }
export const BATTERY_CHARACTERISTIC = { serviceUuid: expandUuid('180f'), uuid: expandUuid('2a19') }
