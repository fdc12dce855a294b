import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { useSelector } from 'react-redux'

import { normalizeTypedText } from '../domain/text'
import { selectOrganization } from '../store/auth'
import { Button } from './Button'
import { Text } from './Text'

/** Renders nothing when the organization has no contact phone. */
export function CallAdministratorButton ({ variant = 'danger' }) {
  const { t } = useTranslation()
  const phoneNumber = useSelector(state => selectOrganization(state)?.contact_phone)
  const [hasDialerFailed, setHasDialerFailed] = useState(false)
  if (!phoneNumber) return null

  function openDialer () {
    const dialString = normalizeTypedText(phoneNumber).replace(/[^\d+]/g, '')
    Linking.openURL(`tel:${dialString}`).catch(() => setHasDialerFailed(true))
  }

  return (
    <>
      <Button variant={variant} icon='phone' label={t('common.callAdministrator')} onPress={openDialer} />
      {hasDialerFailed && <Text role='alert' align='center' selectable>{t('common.dialManually', { phoneNumber })}</Text>}
    </>
  )
}
