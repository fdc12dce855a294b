import { createFakeKeyValueStorage } from '../../../test/fakes/storage'
import { createChunkedStorage } from './chunkedStorage'

const LONG_VALUE = '車'.repeat(1200000)
const OTHER_LONG_VALUE = 'x'.repeat(1200000)

// Compares without printing megabytes on failure.
async function isStored (storage, expectedValue) {
  return await createChunkedStorage(storage).getItem('key') === expectedValue
}

it('reads back a value that is too long for Android', async () => {
  const storage = createFakeKeyValueStorage()

  await createChunkedStorage(storage).setItem('key', LONG_VALUE)

  expect(await isStored(storage, LONG_VALUE)).toBe(true)
})

it('does not split a surrogate pair', async () => {
  const storage = createFakeKeyValueStorage()
  const value = `x${'🚚'.repeat(300000)}`

  await createChunkedStorage(storage).setItem('key', value)
  for (const [key, chunk] of storage.values) storage.values.set(key, Buffer.from(chunk).toString())

  expect(await isStored(storage, value)).toBe(true)
})

it.each([0, 1, 2, 3])('keeps the previous value when a write after a restart stops after %i parts', async writtenPartCount => {
  const storage = createFakeKeyValueStorage()
  await createChunkedStorage(storage).setItem('key', LONG_VALUE)
  const setItem = jest.fn().mockRejectedValue(new Error('Disk is full'))
  for (let index = 0; index < writtenPartCount; index += 1) setItem.mockImplementationOnce(storage.setItem)
  const chunkedStorage = createChunkedStorage({ ...storage, setItem })
  await chunkedStorage.getItem('key')

  await expect(chunkedStorage.setItem('key', OTHER_LONG_VALUE)).rejects.toThrow()

  expect(await isStored(storage, LONG_VALUE)).toBe(true)
})

it('removes the chunks when the value becomes short', async () => {
  const storage = createFakeKeyValueStorage()
  const chunkedStorage = createChunkedStorage(storage)
  await chunkedStorage.setItem('key', LONG_VALUE)
  await chunkedStorage.setItem('key', OTHER_LONG_VALUE)

  await chunkedStorage.setItem('key', 'short')

  expect([...storage.values]).toEqual([['key', 'short']])
})

it('reads the chunk layout of the first release', async () => {
  const storage = createFakeKeyValueStorage()
  storage.values = new Map([['key', 'chunks:b:2'], ['key:b:0', 'first '], ['key:b:1', 'second']])

  expect(await createChunkedStorage(storage).getItem('key')).toBe('first second')
})

it('fails rather than return a value without one of its chunks', async () => {
  const storage = createFakeKeyValueStorage()
  storage.values = new Map([['key', 'chunks:a:2'], ['key:a:0', 'first ']])

  await expect(createChunkedStorage(storage).getItem('key')).rejects.toThrow('missing')
})
