import { useNavigation } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { useDispatch } from 'react-redux'

import { recordReading } from '../../store/checkFlow'
import { resetToScreen } from './resetToScreen'
import { useBackHandler } from './useBackHandler'

/** Returns `saveReading`, which stores a reading and opens the face photo. The screen cannot be left meanwhile. */
export function useRecordReading () {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const [isSaving, setIsSaving] = useState(false)
  useBackHandler(isSaving)

  const saveReading = useCallback(async reading => {
    setIsSaving(true)
    await dispatch(recordReading(reading))
    resetToScreen(navigation, 'FacePhoto')
  }, [dispatch, navigation])

  return { isSaving, saveReading }
}
