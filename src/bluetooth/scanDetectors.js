import { describeModel, detectorAdapters } from './adapters'
import { releaseOnAbort, runOperation } from './operation'
import { requireRadio } from './radio'

const REFRESH_INTERVAL_MS = 1000
const MAX_MISSED_REFRESH_COUNT = 8
const WEAKEST_RSSI = -100
// Consecutive samples differ by 10 dB or more, which would reorder rows under the driver's finger.
const RSSI_SAMPLE_WEIGHT = 0.2

/** Implements `BleDetector.scanDetectors`. */
export function scanDetectors (services, { signal, onDetectors }) {
  return runOperation(signal, async (operation) => {
    await requireRadio(services, operation)

    const sightings = new Map()
    let publishedJson = '[]'

    function publishDetectors () {
      const detectors = Array.from(sightings, describeSighting).sort((first, second) => second.rssi - first.rssi)
      const json = JSON.stringify(detectors)
      if (json === publishedJson) return
      publishedJson = json
      onDetectors(detectors)
    }

    function recordAdvertisement (advertisement) {
      const previous = sightings.get(advertisement.deviceId)
      const adapter = previous?.adapter ?? detectorAdapters.find((candidate) => candidate.matchesAdvertisement(advertisement))
      if (!adapter) return

      sightings.set(advertisement.deviceId, {
        adapter,
        name: advertisement.name ?? previous?.name ?? null,
        rssi: smoothRssi(previous?.rssi, advertisement.rssi),
        missedRefreshCount: 0
      })
      if (!previous) publishDetectors()
    }

    function refreshDetectors () {
      for (const [deviceId, sighting] of sightings) {
        sighting.missedRefreshCount += 1
        if (sighting.missedRefreshCount > MAX_MISSED_REFRESH_COUNT) sightings.delete(deviceId)
      }
      publishDetectors()
    }

    const refreshTimer = setInterval(refreshDetectors, REFRESH_INTERVAL_MS)
    releaseOnAbort(operation.signal, () => clearInterval(refreshTimer))
    services.transport.startScan({ signal: operation.signal, onAdvertisement: recordAdvertisement, onError: operation.fail })
  })
}

function smoothRssi (average, sample) {
  if (sample === null) return average ?? WEAKEST_RSSI
  return average === undefined ? sample : average + (sample - average) * RSSI_SAMPLE_WEIGHT
}

function describeSighting ([deviceId, { adapter, name, rssi }]) {
  const model = describeModel(adapter, { name, serial: null })
  return { deviceId, adapterId: adapter.id, name, maker: adapter.maker, model, rssi: Math.round(rssi) }
}
