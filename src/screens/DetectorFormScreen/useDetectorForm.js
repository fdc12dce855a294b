import { useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { getErrorMessage } from '../../api'
import { normalizeTypedText } from '../../domain/text'
import { createDetector, deleteDetector, saveDetectorStatus, updateDetector } from '../../store/detectors'
import { closeDetectorFlow } from '../components/closeDetectorFlow'

/** The form for `detector`, or for a new detector of `kind`. Closes the screen after a save or a deletion. */
export function useDetectorForm ({ detector, kind, newPairing }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { maker = '', model = '', serial, unit = null } = detector ?? newPairing ?? {}
  const form = useForm({ defaultValues: { maker, model, serial: serial ?? '', unit } })
  const [failure, setFailure] = useState(null)
  const [isFinished, setIsFinished] = useState(false)
  const hasUnsavedInput = (form.formState.isDirty || Boolean(newPairing)) && !isFinished

  // Closing from an effect lets LeaveConfirmation see `isFinished` first.
  useEffect(() => {
    if (isFinished) closeDetectorFlow(navigation)
  }, [isFinished, navigation])

  async function saveDetector (values) {
    const input = {
      maker: normalizeTypedText(values.maker),
      model: normalizeTypedText(values.model),
      serial: normalizeTypedText(values.serial),
      unit: values.unit,
      kind,
      ble_adapter_id: detector?.ble_adapter_id ?? newPairing?.adapterId,
      ble_device_id: detector?.ble_device_id ?? newPairing?.deviceId
    }

    setFailure(null)
    try {
      const { id } = await dispatch(detector ? updateDetector(detector.id, input) : createDetector(input, newPairing))
      if (newPairing) dispatch(saveDetectorStatus({ detectorId: id, status: newPairing.status }))
      setIsFinished(true)
    } catch (error) {
      const fieldErrors = Object.entries(error.fields ?? {}).filter(([name]) => name in values)
      fieldErrors.forEach(([name, message]) => form.setError(name, { message }))
      if (fieldErrors.length === 0) setFailure({ title: t('detectors.form.saveFailed'), message: getErrorMessage(error) })
    }
  }

  async function removeDetector () {
    setFailure(null)
    try {
      await dispatch(deleteDetector(detector.id))
      setIsFinished(true)
    } catch (error) {
      setFailure({ title: t('detectors.form.deleteFailed'), message: getErrorMessage(error) })
    }
  }

  return { form, failure, hasUnsavedInput, submitForm: form.handleSubmit(saveDetector), removeDetector }
}
