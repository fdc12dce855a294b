import { View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { useStyles } from '../styles'
import { Icon } from './Icon'
import { ListRow } from './ListRow'
import { Text } from './Text'

/** One choice of a radio group: a full-width row, or with `isTile` a tile that shares a row with others. */
export function OptionCard ({ icon, title, subtitle, isSelected, isTile = false, ...pressableProps }) {
  const styles = useStyles(createStyles)
  const accentColor = isSelected ? 'primary' : 'mutedText'

  return (
    <TouchableRipple
      role='radio'
      aria-checked={isSelected}
      borderless
      style={[styles.card, isSelected && styles.selected, isTile && styles.tile]}
      {...pressableProps}
    >
      {isTile
        ? (
          <View style={styles.tileContent}>
            {icon && <Icon name={icon} size={28} color={accentColor} />}
            <View>
              <Text variant='bodyStrong'>{title}</Text>
              {subtitle ? <Text variant='small' color='mutedText'>{subtitle}</Text> : null}
            </View>
          </View>
          )
        : (
          <ListRow
            icon={icon}
            tone={isSelected ? 'primary' : 'neutral'}
            title={title}
            subtitle={subtitle}
            accessory={<Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={accentColor} />}
          />
          )}
    </TouchableRipple>
  )
}

function createStyles ({ colors }) {
  return {
    // The padding gives way to the thicker border, so selecting does not move the content.
    card: { backgroundColor: colors.surface, borderColor: colors.divider, borderRadius: 16, borderWidth: 1, padding: 1 },
    selected: { borderColor: colors.primary, borderWidth: 2, padding: 0 },
    tile: { flex: 1 },
    tileContent: { padding: 14, gap: 8 }
  }
}
