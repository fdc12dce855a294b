import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useServices } from '../../services'
import { selectUser } from '../../store/auth'
import { Header, Hint, Icon, KeyValueRow, ListRow, RowGroup, Screen, SectionTitle, Text } from '../../ui'
import { NotificationSetting } from './components/NotificationSetting'
import { SignOutButton } from './components/SignOutButton'

const COLLECTED_DATA_ICONS = {
  location: 'map-marker-outline',
  contact: 'card-account-details-outline',
  content: 'image-outline',
  identifiers: 'identifier'
}

export function SettingsScreen ({ navigation }) {
  const { t } = useTranslation()
  const { appVersion } = useServices()
  const user = useSelector(selectUser)
  // This screen renders once more between signing out and its removal from the stack.
  if (!user) return null

  return (
    <Screen header={<Header title={t('settings.title')} onBack={() => navigation.goBack()} />}>
      <RowGroup>
        <ListRow icon='account-outline' title={user.display_name} subtitle={user.email} />
        <KeyValueRow icon='domain' label={t('settings.company')} value={user.organization.name} />
        <KeyValueRow icon='earth' label={t('settings.timeZone')} value={user.organization.time_zone.replace(/_/g, ' ')} />
      </RowGroup>
      <SignOutButton onSignIn={() => navigation.navigate('SignIn')} />
      <SectionTitle title={t('settings.notifications.title')} />
      <NotificationSetting />
      <SectionTitle title={t('settings.privacy.title')} />
      <RowGroup>
        {Object.entries(COLLECTED_DATA_ICONS).map(([category, icon]) => (
          <ListRow
            key={category}
            leading={<Icon name={icon} />}
            title={t(`settings.privacy.${category}`)}
            subtitle={t(`settings.privacy.${category}Detail`)}
          />
        ))}
      </RowGroup>
      <Hint icon='shield-check-outline' text={t('settings.privacy.use')} />
      <Text variant='caption' color='mutedText' align='center'>{t('settings.version', { version: appVersion })}</Text>
    </Screen>
  )
}
