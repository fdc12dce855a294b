import { useLocalStorage } from '@mantine/hooks'

const TONE_FREQUENCIES_HZ = [880, 660, 880, 660]
const TONE_DURATION_SECONDS = 0.22

/** Returns `[isSoundOn, setIsSoundOn]`, a preference of this browser. */
export function useSoundPreference () {
  return useLocalStorage({ key: 'clearstart.alertSound.v1', defaultValue: true, getInitialValueInEffect: false })
}

export function playAlertSound () {
  const context = new AudioContext()
  const oscillator = new OscillatorNode(context, { type: 'triangle' })
  const volume = new GainNode(context)
  oscillator.connect(volume).connect(context.destination)

  TONE_FREQUENCIES_HZ.forEach((frequencyHz, index) => {
    const startSeconds = index * TONE_DURATION_SECONDS
    oscillator.frequency.setValueAtTime(frequencyHz, startSeconds)
    volume.gain.setValueAtTime(0.4, startSeconds)
    volume.gain.exponentialRampToValueAtTime(0.01, startSeconds + TONE_DURATION_SECONDS)
  })
  oscillator.onended = () => context.close()
  oscillator.start()
  oscillator.stop(TONE_FREQUENCIES_HZ.length * TONE_DURATION_SECONDS)
}
