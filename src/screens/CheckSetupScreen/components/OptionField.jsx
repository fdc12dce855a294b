import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow, RowGroup, SectionTitle, Text } from '../../../ui'
import { OptionSheet } from './OptionSheet'

/** A titled row that shows the selected option and opens a sheet of the others. `emptyOption` stands for null. */
export function OptionField ({ title, options, emptyOption, selectedId, onSelect }) {
  const { t } = useTranslation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const selectedOption = options.find(({ id }) => id === selectedId)
  const shownOption = selectedOption ?? emptyOption

  return (
    <>
      <SectionTitle title={title} />
      <RowGroup>
        <ListRow
          icon={shownOption.icon}
          tone={selectedOption ? 'primary' : 'neutral'}
          title={shownOption.title}
          subtitle={shownOption.subtitle}
          trailing={<Text variant='smallStrong' color='primary'>{t(selectedOption ? 'checkSetup.change' : 'checkSetup.choose')}</Text>}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <OptionSheet
          title={title}
          options={[{ id: null, ...emptyOption }, ...options]}
          selectedId={selectedOption?.id ?? null}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}
