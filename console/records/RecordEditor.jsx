import { useState } from 'react'

import { useRecordQuery } from '../api/queries'
import { useUnsavedChanges } from '../forms/unsavedChanges'
import { useOpenRecord } from '../hooks/useOpenRecord'
import { RecordDrawer } from '../ui'
import { FreshRecord } from './FreshRecord'
import { RecordActionDialog } from './RecordActionDialog'
import { RecordForm } from './RecordForm'

export const NEW_RECORD_ID = 'new'

/**
 * Describes one kind of record to `RecordEditor` and `RecordTable`. `record` is undefined while creating.
 *
 * @typedef {object} Resource
 * @property {string} noun Names the record in text, and is the URL parameter that holds the open record's id.
 * @property {string} listRoute
 * @property {string} recordRoute
 * @property {(record: object) => string} getName
 * @property {(record?: object) => object} getInitialValues
 * @property {object} validate Mantine form rules.
 * @property {(values: object, record?: object) => object} toBody
 * @property {(record: object) => import('./RecordActionDialog').RecordAction[]} getActions
 * @property {(record: object) => boolean} [isReadOnly]
 * @property {import('react').ComponentType<{ form: object, record?: object }>} Fields
 * @property {import('react').ComponentType<{ record: object }>} [Details] Shown above the fields of a stored record.
 */

/**
 * The drawer that creates, edits and deletes the record named in the URL. `onSaved(record)` replaces closing it after a save.
 * @param {{ resource: Resource }} props
 */
export function RecordEditor ({ resource, onSaved }) {
  const { id, close } = useOpenRecord(resource.noun)
  const isCheckOpen = useOpenRecord('check').id !== null
  const isNew = id === NEW_RECORD_ID
  const record = useRecordQuery(resource.recordRoute, isNew ? null : id).data
  const { dirtyForms } = useUnsavedChanges()
  const [pendingAction, setPendingAction] = useState(null)
  if (pendingAction && id === null) setPendingAction(null)

  function closeAfterAction () {
    dirtyForms.clear()
    close()
  }

  const formProps = { resource, onAction: setPendingAction, onCancel: close, onSaved: onSaved ?? close }

  return (
    <>
      <RecordDrawer
        isOpen={id !== null}
        title={record ? resource.getName(record) : `${isNew ? 'New' : 'Edit'} ${resource.noun}`}
        isCovered={isCheckOpen || pendingAction !== null}
        onClose={close}
      >
        {isNew
          ? <RecordForm {...formProps} />
          : <FreshRecord key={id} route={resource.recordRoute} id={id}>{(freshRecord) => <RecordForm record={freshRecord} {...formProps} />}</FreshRecord>}
      </RecordDrawer>
      <RecordActionDialog action={pendingAction} onDone={closeAfterAction} onClose={() => setPendingAction(null)} />
    </>
  )
}
