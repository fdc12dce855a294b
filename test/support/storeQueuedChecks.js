import { randomUUID } from 'node:crypto'

import { getPhotoFileName, PHOTO_KINDS } from '../../src/domain/outboxEntry'
import { selectEntry } from '../../src/store/outbox'
import { createChunkedStorage } from '../../src/store/persistence/chunkedStorage'
import { recordCheck } from './recordCheck'

const STORAGE_KEY = 'persist:outbox'

/** Kills the app and leaves `checkCount` queued photo checks in its storage, for the next launch. Returns their ids. */
export async function storeQueuedChecks (app, checkCount) {
  const { store, server, services } = app
  const templateId = await recordCheck(app, { method: 'ocr', vehicleId: server.vehicles[0].id, isSubmitted: false })
  const template = selectEntry(store.getState(), templateId)
  app.kill()

  const entries = {}
  services.photoFiles.files.clear()
  for (let index = 0; index < checkCount; index += 1) {
    const record = { ...template.record, id: randomUUID(), measured_at: new Date(Date.now() - checkCount + index).toISOString() }
    entries[record.id] = { ...template, record }
    for (const kind of PHOTO_KINDS) services.photoFiles.files.set(getPhotoFileName(record.id, kind), 'file:///tmp/photo.jpg')
  }

  const storage = createChunkedStorage(services.keyValueStorage)
  await storage.setItem(STORAGE_KEY, JSON.stringify({ ...JSON.parse(await storage.getItem(STORAGE_KEY)), entries: JSON.stringify(entries) }))
  return Object.keys(entries)
}
