import { DetectorError, DetectorErrorCode } from './errors'

// React Native's AbortController has no `reason`, `throwIfAborted`, `timeout` or `any`.

/** Calls `release` when `signal` aborts, or at once if it already has. */
export function releaseOnAbort (signal, release) {
  if (signal.aborted) release()
  else signal.addEventListener('abort', release, { once: true })
}

/** Calls `callback` after `delayMs`, unless `signal` aborts first. */
export function startTimer (signal, delayMs, callback) {
  const timer = setTimeout(() => {
    signal.removeEventListener('abort', cancelTimer)
    callback()
  }, delayMs)
  const cancelTimer = () => clearTimeout(timer)
  releaseOnAbort(signal, cancelTimer)
}

/**
 * @typedef {object} Operation
 * @property {AbortSignal} signal Aborts when the operation settles. Tie every resource to it.
 * @property {(result?: unknown) => void} finish
 * @property {(error: Error) => void} fail
 */

/**
 * Runs `start` and settles with the first of `finish`, `fail`, an exception from `start`, and the
 * abort of `parentSignal`. Always rejects with a `DetectorError`.
 *
 * @param {AbortSignal} parentSignal
 * @param {(operation: Operation) => void|Promise<void>} start
 */
export function runOperation (parentSignal, start) {
  return new Promise((resolve, reject) => {
    const controller = new AbortController()

    function finish (result) {
      resolve(result)
      controller.abort()
    }
    function fail (cause) {
      reject(cause instanceof DetectorError ? cause : new DetectorError(DetectorErrorCode.CONNECTION_FAILED, { cause }))
      controller.abort()
    }
    function cancel () {
      fail(new DetectorError(DetectorErrorCode.CANCELLED))
    }
    async function run () {
      await start({ signal: controller.signal, finish, fail })
    }

    if (parentSignal.aborted) return cancel()
    parentSignal.addEventListener('abort', cancel)
    releaseOnAbort(controller.signal, () => parentSignal.removeEventListener('abort', cancel))
    run().catch(fail)
  })
}

/** Fails `operation` with `errorCode` unless it settles within `timeoutMs`. */
export function setOperationTimeout (operation, timeoutMs, errorCode) {
  startTimer(operation.signal, timeoutMs, () => operation.fail(new DetectorError(errorCode)))
}

/** Resolves after `delayMs`, or rejects with `cancelled` when `signal` aborts. */
export function waitForDelay (signal, delayMs) {
  return runOperation(signal, (operation) => startTimer(operation.signal, delayMs, operation.finish))
}
