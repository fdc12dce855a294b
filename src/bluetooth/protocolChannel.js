import { DetectorError, DetectorErrorCode } from './errors'
import { runOperation, startTimer } from './operation'

const STATUS_REPLY_TIMEOUT_MS = 1000

export function findCharacteristic (connection, { serviceUuid, uuid }) {
  return connection.characteristics.find((candidate) => candidate.serviceUuid === serviceUuid && candidate.uuid === uuid)
}

/** Runs an adapter's protocol over a connection: notifications become events, and writes go out in order. */
export function openProtocolChannel ({ connection, adapter, signal, onWriteError }) {
  const { serviceUuid } = adapter
  const writeCharacteristic = findCharacteristic(connection, { serviceUuid, uuid: adapter.writeCharacteristicUuid })
  const notifyCharacteristic = findCharacteristic(connection, { serviceUuid, uuid: adapter.notifyCharacteristicUuid })
  if (!writeCharacteristic || !notifyCharacteristic) throw new DetectorError(DetectorErrorCode.UNSUPPORTED_DETECTOR)

  const withResponse = adapter.prefersWriteWithResponse
    ? writeCharacteristic.isWritableWithResponse
    : !writeCharacteristic.isWritableWithoutResponse
  const protocol = adapter.createProtocol()
  let writeQueue = Promise.resolve()
  let handleEvent = null

  function enqueueWrites (writes) {
    for (const bytes of writes) {
      writeQueue = writeQueue
        .then(() => signal.aborted || connection.write(writeCharacteristic, bytes, { withResponse }))
        .catch(onWriteError)
    }
  }

  connection.subscribe(notifyCharacteristic, (bytes) => {
    const { events, writes } = protocol.handleNotification(bytes)
    enqueueWrites(writes)
    for (const event of events) {
      if (!signal.aborted) handleEvent?.(event)
    }
  })

  return {
    /** Sends each status request in turn and merges the replies. An unanswered request is skipped. */
    async requestStatus () {
      const status = {}
      for (const request of protocol.createStatusRequests()) {
        await runOperation(signal, (exchange) => {
          handleEvent = ({ type, ...fields }) => {
            if (type !== 'device_status') return
            Object.assign(status, fields)
            exchange.finish()
          }
          startTimer(exchange.signal, STATUS_REPLY_TIMEOUT_MS, exchange.finish)
          enqueueWrites([request])
        })
      }
      return status
    },

    startMeasurement (onEvent) {
      handleEvent = onEvent
      enqueueWrites(protocol.startMeasurement().writes)
    }
  }
}
