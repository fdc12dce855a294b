import { useCallback, useState } from 'react'

import { useServices } from '../../services'
import { useDetectorOperation } from '../components/useDetectorOperation'

/**
 * Scans until the driver selects a device, then connects to it and verifies it. Any failure returns to the scan.
 * @param {{ expectedSerial?: string, onPaired: (pairing: import('../../bluetooth').Pairing) => void }} options `onPaired` is memoized.
 */
export function usePairing ({ expectedSerial, onPaired }) {
  const { bleDetector } = useServices()
  const [devices, setDevices] = useState([])
  const [selectedDevice, selectDevice] = useState(null)

  const runOperation = useCallback(async signal => {
    setDevices([])
    if (!selectedDevice) return bleDetector.scanDetectors({ signal, onDetectors: setDevices })

    const { adapterId, deviceId } = selectedDevice
    onPaired(await bleDetector.pairDetector({ adapterId, deviceId, expectedSerial, signal }))
  }, [bleDetector, expectedSerial, onPaired, selectedDevice])

  const operation = useDetectorOperation(runOperation, { resumesInForeground: true })
  if (operation.errorCode && selectedDevice) selectDevice(null)

  return { ...operation, devices, selectedDevice, selectDevice }
}
