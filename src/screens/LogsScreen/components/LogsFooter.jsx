import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectMoreLogsLoadState } from '../../../store/logs'
import { Banner, Button, Skeleton } from '../../../ui'

/** Shown while there are more pages. */
export function LogsFooter ({ onLoadMore }) {
  const { t } = useTranslation()
  const { isLoading, error } = useSelector(selectMoreLogsLoadState)

  return (
    <View style={styles.footer}>
      {error && <Banner icon='cloud-off-outline' title={t('logs.moreFailed')} message={error} />}
      {isLoading ? <Skeleton rowCount={2} /> : <Button variant='text' label={t(error ? 'common.retry' : 'logs.loadMore')} onPress={onLoadMore} />}
    </View>
  )
}

const styles = StyleSheet.create({
  footer: { paddingTop: 16, gap: 8 }
})
