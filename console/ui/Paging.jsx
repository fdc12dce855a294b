import { ActionIcon, Group, Text } from '@mantine/core'
import { mdiChevronLeft, mdiChevronRight } from '@mdi/js'

import { Icon } from './Icon'

/** Previous and next buttons; a null handler disables its button. A list with one page shows nothing. */
export function Paging ({ name, label, onPrevious, onNext, ...groupProps }) {
  if (!onPrevious && !onNext) return null

  return (
    <Group component='nav' aria-label={`Pages of ${name}`} justify='flex-end' gap={8} {...groupProps}>
      <Text size='xs' c='dimmed' mr={4} aria-live='polite'>{label}</Text>
      <ActionIcon variant='default' size='lg' aria-label='Previous page' disabled={!onPrevious} onClick={onPrevious}>
        <Icon path={mdiChevronLeft} />
      </ActionIcon>
      <ActionIcon variant='default' size='lg' aria-label='Next page' disabled={!onNext} onClick={onNext}>
        <Icon path={mdiChevronRight} />
      </ActionIcon>
    </Group>
  )
}
