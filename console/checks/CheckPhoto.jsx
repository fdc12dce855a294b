import { Text, UnstyledButton } from '@mantine/core'
import { mdiImageOffOutline, mdiRefresh } from '@mdi/js'
import { useState } from 'react'

import { Icon } from '../ui'
import classes from './CheckPhoto.module.css'

const PHOTO_LABELS = { face: 'Face photo', meter: 'Display photo' }

/** The 'face' or 'meter' photo of `check`, as a link to its full size. */
export function CheckPhoto ({ check, kind }) {
  const [hasLoadFailed, setHasLoadFailed] = useState(false)
  const label = PHOTO_LABELS[kind]
  const url = `/admin/checks/${check.id}/photos/${kind}`

  if (!check[`${kind}_photo_key`]) {
    return (
      <div className={classes.placeholder}>
        <Icon path={mdiImageOffOutline} size={28} />
        <Text size='xs'>{label} not received</Text>
      </div>
    )
  }

  if (hasLoadFailed) {
    return (
      <UnstyledButton className={classes.placeholder} onClick={() => setHasLoadFailed(false)}>
        <Icon path={mdiRefresh} size={28} />
        <Text span size='xs'>{label} didn’t load. Try again</Text>
      </UnstyledButton>
    )
  }

  return (
    <a className={classes.frame} href={url} target='_blank' rel='noreferrer' title='Open at full size'>
      <img className={classes.image} data-kind={kind} src={url} alt={label} onError={() => setHasLoadFailed(true)} />
    </a>
  )
}
