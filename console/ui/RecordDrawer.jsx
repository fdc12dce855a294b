import { Drawer } from '@mantine/core'
import { startTransition, useState } from 'react'

import { DiscardDialog } from './DiscardDialog'

/**
 * The drawer that shows or edits one record. While `isDirty`, dismissing it asks first.
 * Set `isCovered` while another dialog is open above it, so that Escape closes only that one.
 */
export function RecordDrawer ({ isOpen, title, size = 520, zIndex, isDirty = false, isCovered = false, onClose, children }) {
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false)

  // Every dialog listens for Escape on the window. An urgent update would open the question in time for the same key press to close it.
  function askToDiscard () {
    startTransition(() => setIsAskingToDiscard(true))
  }

  function discardChanges () {
    setIsAskingToDiscard(false)
    onClose()
  }

  return (
    <>
      <Drawer
        position='right'
        opened={isOpen}
        title={title}
        size={size}
        zIndex={zIndex}
        closeOnEscape={!isCovered && !isAskingToDiscard}
        onClose={isDirty ? askToDiscard : onClose}
      >
        {children}
      </Drawer>
      <DiscardDialog isOpen={isAskingToDiscard} onConfirm={discardChanges} onClose={() => setIsAskingToDiscard(false)} />
    </>
  )
}
