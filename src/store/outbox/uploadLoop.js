import { selectNextRecordUpload, selectNextUpload } from './selectors'
import { backoffSkipped } from './slice'
import { compactOutbox } from './storage'
import { uploadPart } from './uploadPart'

/** Creates the one loop that uploads the outbox. `onProgress` is called after a pass that advanced any entry. */
export function createUploadLoop ({ dispatch, getState, onProgress }) {
  let activeRun = null
  let timer = null
  let photoAbortController = null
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

  // A photo can take 60 s on a weak signal, and no record, least of all a detection, should wait that long.
  function interruptPhotoWhenRecordIsDue () {
    clearTimeout(timer)
    if (shouldSkipBackoff) dispatch(backoffSkipped())

    const upload = selectNextRecordUpload(getState(), Date.now())
    if (upload?.waitMs === 0) photoAbortController.abort()
    else if (upload) timer = setTimeout(interruptPhotoWhenRecordIsDue, upload.waitMs)
  }

  async function uploadInterruptiblePhoto (upload) {
    photoAbortController = new AbortController()
    interruptPhotoWhenRecordIsDue()
    try {
      return await dispatch(uploadPart(upload, photoAbortController.signal))
    } finally {
      photoAbortController = null
      clearTimeout(timer)
    }
  }

  async function runPass () {
    isPassRequested = false
    let hasProgress = false
    for (let upload = getDueUpload(); upload; upload = getDueUpload()) {
      const hasAdvanced = await (upload.part === 'record' ? dispatch(uploadPart(upload)) : uploadInterruptiblePhoto(upload))
      hasProgress ||= hasAdvanced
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
    if (photoAbortController && !isStopped) interruptPhotoWhenRecordIsDue()
    activeRun ??= Promise.resolve().then(runPasses)
    return activeRun
  }

  function stop () {
    isStopped = true
    clearTimeout(timer)
  }

  return { run, stop }
}
