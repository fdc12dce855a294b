import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { OptionCard } from './OptionCard'

const MAX_TILE_FONT_SCALE = 1.3

/** A radio group of side-by-side tiles, or of rows at large font scales. Each option holds `id` and OptionCard props. */
export function OptionTiles ({ label, options, selectedId, onSelect }) {
  const isTile = useWindowDimensions().fontScale <= MAX_TILE_FONT_SCALE

  return (
    <View role='radiogroup' aria-label={label} style={[styles.group, isTile && styles.tiles]}>
      {options.map(({ id, ...cardProps }) => (
        <OptionCard key={id} {...cardProps} isTile={isTile} isSelected={id === selectedId} onPress={() => onSelect(id)} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { gap: 12 },
  tiles: { flexDirection: 'row' }
})
