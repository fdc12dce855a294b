import { DetectorError, DetectorErrorCode } from './errors'
import { runOperation, setOperationTimeout } from './operation'
import { RadioState } from './transport'

const RADIO_START_TIMEOUT_MS = 5000

const ERROR_CODE_BY_PERMISSION_STATUS = {
  denied: DetectorErrorCode.PERMISSION_DENIED,
  blocked: DetectorErrorCode.PERMISSION_BLOCKED,
  unavailable: DetectorErrorCode.BLUETOOTH_UNSUPPORTED
}

const ERROR_CODE_BY_RADIO_STATE = {
  [RadioState.OFF]: DetectorErrorCode.BLUETOOTH_OFF,
  [RadioState.UNSUPPORTED]: DetectorErrorCode.BLUETOOTH_UNSUPPORTED,
  [RadioState.UNAUTHORIZED]: DetectorErrorCode.PERMISSION_BLOCKED
}

/** Resolves once the radio is usable, and fails `operation` whenever it is or becomes unusable. */
export async function requireRadio ({ transport, permissions }, operation) {
  // The permission comes first, because touching the transport makes iOS show its prompt.
  const permissionStatus = await permissions.checkPermission('bluetooth')
  if (permissionStatus !== 'granted') throw new DetectorError(ERROR_CODE_BY_PERMISSION_STATUS[permissionStatus])

  await runOperation(operation.signal, (radioStart) => {
    setOperationTimeout(radioStart, RADIO_START_TIMEOUT_MS, DetectorErrorCode.BLUETOOTH_OFF)
    transport.watchRadioState({
      signal: operation.signal,
      onState (state) {
        const errorCode = ERROR_CODE_BY_RADIO_STATE[state]
        if (errorCode) operation.fail(new DetectorError(errorCode))
        else if (state === RadioState.ON) radioStart.finish()
      }
    })
  })
}
