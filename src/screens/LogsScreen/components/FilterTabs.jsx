import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { useStyles } from '../../../styles'
import { Text } from '../../../ui'
import { STATUSES_BY_FILTER } from '../logListItems'

/** Continues the header. The tabs take their labels' widths, so large text is not truncated. */
export function FilterTabs ({ selectedFilter, onSelect }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)

  return (
    <View role='tablist' style={styles.bar}>
      {Object.keys(STATUSES_BY_FILTER).map((filter) => {
        const isSelected = filter === selectedFilter
        return (
          <TouchableRipple key={filter} role='tab' aria-selected={isSelected} onPress={() => onSelect(filter)} style={styles.tab}>
            <View style={styles.tabContent}>
              <Text variant='label' color={isSelected ? 'onHeader' : 'onHeaderMuted'} align='center' maxFontSizeMultiplier={1.5}>
                {t(`logs.filter.${filter}`)}
              </Text>
              {isSelected && <View style={styles.indicator} />}
            </View>
          </TouchableRipple>
        )
      })}
    </View>
  )
}

function createStyles ({ colors }) {
  return {
    bar: { flexDirection: 'row', backgroundColor: colors.header },
    tab: { flexGrow: 1, alignItems: 'center' },
    tabContent: { minHeight: 48, paddingHorizontal: 4, paddingVertical: 8, justifyContent: 'center' },
    indicator: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      height: 4,
      borderTopLeftRadius: 4,
      borderTopRightRadius: 4,
      backgroundColor: colors.onHeader
    }
  }
}
