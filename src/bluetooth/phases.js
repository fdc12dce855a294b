/** The phases of a measurement, in order. A detector may skip `WARMING_UP` or `READY`, and `BLOWING` or `ANALYZING`. */
export const MeasurementPhase = Object.freeze({
  CONNECTING: 'connecting',
  WARMING_UP: 'warming_up',
  READY: 'ready',
  BLOWING: 'blowing',
  ANALYZING: 'analyzing'
})
