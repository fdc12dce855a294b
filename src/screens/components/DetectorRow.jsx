import { useTranslation } from 'react-i18next'

import { formatDetectorName } from '../../domain/detectors'
import { ListRow } from '../../ui'
import { DETECTOR_KIND_ICONS } from './checkAppearance'

/** A detector's name, kind and serial. Other props go to ListRow. */
export function DetectorRow ({ detector, ...rowProps }) {
  const { t } = useTranslation()
  const { kind, serial } = detector
  const subtitle = [t(`detectors.kind.${kind}`), serial].filter(Boolean).join(' · ')

  return <ListRow icon={DETECTOR_KIND_ICONS[kind]} title={formatDetectorName(detector)} subtitle={subtitle} {...rowProps} />
}
