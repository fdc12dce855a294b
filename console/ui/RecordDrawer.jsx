import { Drawer } from '@mantine/core'

import { useUnsavedChanges } from '../forms/unsavedChanges'

/** The drawer that shows or edits one record. Set `isCovered` while another dialog is open above it, so that Escape closes only that one. */
export function RecordDrawer ({ isOpen, title, zIndex, isCovered = false, onClose, children }) {
  const { isAskingToDiscard } = useUnsavedChanges()

  return (
    <Drawer position='right' opened={isOpen} title={title} size={520} zIndex={zIndex} closeOnEscape={!isCovered && !isAskingToDiscard} onClose={onClose}>
      {children}
    </Drawer>
  )
}
