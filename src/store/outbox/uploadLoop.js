import { selectNextUpload } from './selectors'
import { backoffSkipped } from './slice'
import { compactOutbox } from './storage'
import { uploadPart } from './uploadPart'

/** Creates the one loop that uploads the outbox. `onProgress` is called after a pass that advanced any entry. */
export function createUploadLoop ({ dispatch, getState, onProgress }) {
  let activeRun = null
  let timer = null
  let isPassRequested = false
  let shouldSkipBackoff = false
  let isStopped = false

  function getDueUpload () {
    // Applied between uploads, so that it also covers a request that was in flight and then failed.
    if (shouldSkipBackoff) dispatch(backoffSkipped())
    shouldSkipBackoff = false

    const upload = selectNextUpload(getState(), Date.now())
    return !isStopped && upload?.waitMs === 0 ? upload : null
  }

  async function runPass () {
    isPassRequested = false
    let hasProgress = false
    for (let upload = getDueUpload(); upload; upload = getDueUpload()) {
      if (await dispatch(uploadPart(upload))) hasProgress = true
    }
    await dispatch(compactOutbox())
    if (hasProgress) onProgress()
  }

  function scheduleNextRun () {
    const upload = selectNextUpload(getState(), Date.now())
    if (upload && !isStopped) timer = setTimeout(() => run(), upload.waitMs)
  }

  async function runPasses () {
    clearTimeout(timer)
    try {
      do {
        await runPass()
      } while (isPassRequested)
    } finally {
      activeRun = null
      scheduleNextRun()
    }
  }

  /** Uploads everything that is due, or joins the active run. Resolves when nothing more is due. */
  function run ({ skipBackoff = false } = {}) {
    shouldSkipBackoff ||= skipBackoff
    isPassRequested = true
    activeRun ??= Promise.resolve().then(runPasses)
    return activeRun
  }

  function stop () {
    isStopped = true
    clearTimeout(timer)
  }

  return { run, stop }
}
