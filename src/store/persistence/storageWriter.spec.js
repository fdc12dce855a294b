import { waitUntilIdle } from '../../../test/support'
import { createStorageWriter } from './storageWriter'

it('writes only the latest value after a slow write', async () => {
  let finishWrite
  const setItem = jest.fn().mockReturnValueOnce(new Promise(resolve => { finishWrite = resolve }))
  const writer = createStorageWriter({ setItem }, 'key')
  writer.write('first')
  await waitUntilIdle()

  writer.write('second')
  writer.write('third')
  finishWrite()
  await writer.flush()

  expect(setItem.mock.calls).toEqual([['key', 'first'], ['key', 'third']])
})

it('reports a failed write and repeats it at the next flush', async () => {
  const setItem = jest.fn().mockRejectedValueOnce(new Error('Disk is full'))
  const writer = createStorageWriter({ setItem }, 'key')

  expect([await writer.write('value'), await writer.flush()]).toEqual([false, true])
  expect(setItem.mock.calls).toEqual([['key', 'value'], ['key', 'value']])
})
