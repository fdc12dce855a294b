import { describeModel, getAdapter } from './adapters'
import { connectDetector } from './connectDetector'
import { DetectorErrorCode } from './errors'
import { runOperation, setOperationTimeout } from './operation'
import { requireRadio } from './radio'

const PAIRING_TIMEOUT_MS = 40000

/** Implements `BleDetector.pairDetector`. */
export function pairDetector (services, { adapterId, deviceId, expectedSerial, signal }) {
  return runOperation(signal, async (operation) => {
    setOperationTimeout(operation, PAIRING_TIMEOUT_MS, DetectorErrorCode.CONNECTION_FAILED)
    const adapter = getAdapter(adapterId)
    await requireRadio(services, operation)

    await connectDetector(services.transport, {
      adapter,
      deviceId,
      expectedSerial,
      signal: operation.signal,
      onConnected ({ name, serial, status }) {
        const model = describeModel(adapter, { name, serial })
        operation.finish({ adapterId, deviceId, maker: adapter.maker, model, serial, unit: adapter.unit, status })
      }
    })
  })
}
