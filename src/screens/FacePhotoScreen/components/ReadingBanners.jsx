import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectCheck } from '../../../store/checks'
import { saveOutbox } from '../../../store/outbox'
import { Banner } from '../../../ui'

/** What cannot wait for the result screen: a detected reading, and a reading that storage refused. */
export function ReadingBanners ({ checkId }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { result, value_mg_l: value, sync } = useSelector(state => selectCheck(state, checkId))

  return (
    <>
      {result === 'detected' && (
        <Banner tone='danger' icon='hand-back-right' isProminent title={t('common.doNotDrive')} message={t('photo.face.detected', { value })} />
      )}
      {!sync.isSaved && (
        <Banner
          icon='content-save-alert-outline'
          title={t('photo.face.unsavedTitle', { value })}
          message={t('photo.face.unsavedMessage')}
          action={{ label: t('common.retry'), onPress: () => dispatch(saveOutbox()) }}
        />
      )}
    </>
  )
}
