import { Input, TextInput } from '@mantine/core'
import { useDebouncedCallback } from '@mantine/hooks'
import { mdiMagnify } from '@mdi/js'
import { useState } from 'react'

import { Icon } from './Icon'
import { MAX_SEARCH_LENGTH, SEARCH_DELAY_MS } from './search'

/** A search field that calls `onChange(text)` when typing pauses. `label` is its placeholder and accessible name. */
export function SearchInput ({ label, value, onChange, w = 280 }) {
  // Text that is typed but not yet reflected in `value`, or null.
  const [draft, setDraft] = useState(null)
  const commitDraft = useDebouncedCallback(onChange, SEARCH_DELAY_MS)
  if (draft === value) setDraft(null)
  const text = draft ?? value

  function changeText (nextText) {
    setDraft(nextText)
    commitDraft(nextText)
  }

  return (
    <TextInput
      role='searchbox'
      aria-label={label}
      placeholder={label}
      w={w}
      maxLength={MAX_SEARCH_LENGTH}
      leftSection={<Icon path={mdiMagnify} />}
      rightSection={text && <Input.ClearButton aria-label='Clear search' onClick={() => changeText('')} />}
      value={text}
      onChange={(event) => changeText(event.currentTarget.value)}
    />
  )
}
