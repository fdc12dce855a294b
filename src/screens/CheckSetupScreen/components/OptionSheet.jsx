import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { matchesSearch } from '../../../domain/text'
import { BottomSheet, OptionCard, Text, TextField } from '../../../ui'

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 7

/** Picks one of `options`, each `{ id, icon, title, subtitle }`. A long list is virtualized and gets a search field. */
export function OptionSheet ({ title, options, selectedId, onSelect, onClose }) {
  const { t } = useTranslation()
  const [query, setQuery] = useState('')

  function renderOption ({ id, ...cardProps }) {
    function selectOption () {
      onSelect(id)
      onClose()
    }
    return <OptionCard {...cardProps} isSelected={id === selectedId} onPress={selectOption} />
  }

  if (options.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <BottomSheet title={title} onClose={onClose}>
        {options.map(option => <View key={String(option.id)}>{renderOption(option)}</View>)}
      </BottomSheet>
    )
  }

  return (
    <BottomSheet isScrollable={false} title={title} onClose={onClose}>
      <TextField label={t('checkSetup.search')} value={query} autoCorrect={false} enterKeyHint='search' onChangeText={setQuery} style={styles.search} />
      <FlashList
        data={options.filter(option => matchesSearch(`${option.title} ${option.subtitle ?? ''}`, query))}
        renderItem={({ item }) => <View style={styles.option}>{renderOption(item)}</View>}
        keyExtractor={option => String(option.id)}
        keyboardShouldPersistTaps='handled'
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<Text color='mutedText' align='center' style={styles.noMatches}>{t('checkSetup.noMatches', { query })}</Text>}
      />
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: 16, paddingBottom: 12 },
  option: { paddingHorizontal: 16, paddingBottom: 8 },
  noMatches: { padding: 24 }
})
