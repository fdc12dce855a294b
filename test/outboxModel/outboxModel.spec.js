import fc from 'fast-check'

import { waitUntilIdle } from '../support'
import { commandArbitrary, runCommand } from './commands'
import { Simulation } from './simulation'

const RUN_COUNT = Number(process.env.OUTBOX_MODEL_RUNS ?? 50)
const SEED = Number(process.env.OUTBOX_MODEL_SEED ?? 1)
const TIMEOUT_PER_RUN_MS = 3000

async function simulateCommands (commands) {
  jest.useFakeTimers({ now: new Date('2027-01-11T00:00:00Z') })
  const simulation = await Simulation.create()
  try {
    for (const command of commands) {
      await runCommand(simulation, command)
      await waitUntilIdle()
      if (simulation.app.isKilled()) await simulation.crashAndRestart()
    }
    await simulation.removeFaults()
    await simulation.drainOutbox(simulation.server.driver)
    await simulation.drainOutbox(simulation.server.otherDriver)
    return simulation
  } finally {
    simulation.app.kill()
    jest.clearAllTimers()
  }
}

function expectCheckOnServer ({ server }, checkId, { driverId, measuredAt, valueRaw, promisedPhotoKinds }) {
  expect(server.checks.filter(({ id }) => id === checkId)).toEqual([
    expect.objectContaining({ driver_id: driverId, measured_at: measuredAt, value_raw: valueRaw })
  ])
  for (const kind of promisedPhotoKinds) expect(server.photos.get(`${checkId}/${kind}.jpg`)).toBe(`${checkId}-${kind}.jpg`)
}

it('delivers every saved check once, with its photos and measured_at, and shows none as sent early', async () => {
  const property = fc.asyncProperty(fc.array(commandArbitrary, { minLength: 1, maxLength: 40, size: 'max' }), async commands => {
    const simulation = await simulateCommands(commands)

    expect([...simulation.violations]).toEqual([])
    expect(simulation.server.checks.filter(({ id }) => !simulation.expectedChecks.has(id))).toEqual([])
    for (const [checkId, expected] of simulation.expectedChecks) {
      if (expected.promisedPhotoKinds) expectCheckOnServer(simulation, checkId, expected)
    }
  })

  await fc.assert(property, { numRuns: RUN_COUNT, seed: SEED })
}, RUN_COUNT * TIMEOUT_PER_RUN_MS)
