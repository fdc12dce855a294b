import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { DetectorsScreen } from '../screens/DetectorsScreen'
import { HistoryScreen } from '../screens/HistoryScreen'
import { HomeScreen } from '../screens/HomeScreen'
import { LogsScreen } from '../screens/LogsScreen'
import { selectIsLogPlanOn, selectReturnedLogCount } from '../store/logs'
import { fontFamilies, useStyles } from '../styles'
import { Icon, Text } from '../ui'

const TAB_BAR_HEIGHT_DP = 70
// Four labels share the width of a 320 dp screen.
const MAX_LABEL_FONT_SCALE = 1.25

const Tab = createBottomTabNavigator()

export function TabNavigator () {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const isLogPlanOn = useSelector(selectIsLogPlanOn)
  const returnedLogCount = useSelector(selectReturnedLogCount)

  function buildTabOptions (title, icon) {
    return {
      title,
      tabBarAccessibilityLabel: title,
      tabBarIcon: ({ focused }) => (
        <View style={[styles.indicator, focused && styles.activeIndicator]}>
          <Icon name={icon} color={focused ? 'primary' : 'mutedText'} />
        </View>
      ),
      tabBarLabel: ({ focused }) => (
        <Text variant='captionStrong' color={focused ? 'primary' : 'mutedText'} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE} style={styles.label}>
          {title}
        </Text>
      )
    }
  }

  const screenOptions = {
    headerShown: false,
    // The badge has a fixed height. The labels scale on their own.
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: { height: TAB_BAR_HEIGHT_DP + insets.bottom, paddingTop: 3 },
    tabBarIconStyle: styles.indicator,
    tabBarBadgeStyle: styles.badge
  }

  return (
    <Tab.Navigator screenOptions={screenOptions}>
      <Tab.Screen name='Home' component={HomeScreen} options={buildTabOptions(t('common.tab.home'), 'home')} />
      <Tab.Screen name='History' component={HistoryScreen} options={buildTabOptions(t('common.tab.history'), 'history')} />
      {isLogPlanOn && (
        <Tab.Screen
          name='Logs'
          component={LogsScreen}
          options={{ ...buildTabOptions(t('common.tab.logs'), 'notebook-outline'), tabBarBadge: returnedLogCount || undefined }}
        />
      )}
      <Tab.Screen name='Detectors' component={DetectorsScreen} options={buildTabOptions(t('common.tab.detectors'), 'gauge')} />
    </Tab.Navigator>
  )
}

function createStyles ({ colors }) {
  return {
    indicator: { width: 60, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
    activeIndicator: { backgroundColor: colors.primaryContainer },
    label: { marginTop: 2, fontSize: 12 },
    badge: { top: -2, end: 6, fontFamily: fontFamilies.medium, fontWeight: 'normal', color: colors.surface, backgroundColor: colors.warning }
  }
}
