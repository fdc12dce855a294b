import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { useStyles } from '../../../styles'
import { Text } from '../../../ui'
import { STATUSES_BY_FILTER } from '../logSections'

// Three labels share the width of a 320 dp screen.
const MAX_LABEL_FONT_SCALE = 1.5

export function FilterTabs ({ selectedFilter, onSelect }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)

  return (
    <View role='tablist' style={styles.bar}>
      {Object.keys(STATUSES_BY_FILTER).map(filter => {
        const isSelected = filter === selectedFilter
        return (
          <TouchableRipple key={filter} role='tab' aria-selected={isSelected} onPress={() => onSelect(filter)} style={styles.tab}>
            <View style={styles.tabContent}>
              <Text variant='label' color={isSelected ? 'onHeader' : 'onHeaderMuted'} align='center' maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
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
    tabContent: { minHeight: 48, paddingHorizontal: 4, paddingTop: 6, paddingBottom: 12, justifyContent: 'center' },
    indicator: { position: 'absolute', left: 4, right: 4, bottom: 5, height: 3, borderRadius: 2, backgroundColor: colors.onHeader }
  }
}
