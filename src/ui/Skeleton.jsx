import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../styles'
import { RowGroup } from './Card'

/** Placeholder rows in the shape of ListRow, shown while a list loads for the first time. */
export function Skeleton ({ rowCount = 3 }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <View accessible role='progressbar' aria-label={t('common.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, { width: '62%' }]} />
              <View style={[styles.line, { width: '38%' }]} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  )
}

function createStyles ({ colors }) {
  return {
    row: { paddingHorizontal: 16, paddingVertical: 14, flexDirection: 'row', alignItems: 'center', gap: 12 },
    tile: { width: 44, height: 44, borderRadius: 12, backgroundColor: colors.neutralContainer },
    lines: { flex: 1, gap: 10 },
    line: { height: 12, borderRadius: 6, backgroundColor: colors.neutralContainer }
  }
}
