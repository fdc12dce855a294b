import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useSelector } from 'react-redux'

import { AddDetectorScreen } from '../screens/AddDetectorScreen'
import { BleMeasureScreen } from '../screens/BleMeasureScreen'
import { CheckDetailsScreen } from '../screens/CheckDetailsScreen'
import { CheckSetupScreen } from '../screens/CheckSetupScreen'
import { DetectorFormScreen } from '../screens/DetectorFormScreen'
import { FacePhotoScreen } from '../screens/FacePhotoScreen'
import { LogFormScreen } from '../screens/LogFormScreen'
import { PairDetectorScreen } from '../screens/PairDetectorScreen'
import { PhotoMeasureScreen } from '../screens/PhotoMeasureScreen'
import { ResultScreen } from '../screens/ResultScreen'
import { SettingsScreen } from '../screens/SettingsScreen'
import { SignInScreen } from '../screens/SignInScreen'
import { selectAuthStatus, selectDriverId } from '../store/auth'
import { TabNavigator } from './TabNavigator'

const Stack = createNativeStackNavigator()

/** An expired session keeps every route, so that checks can still be recorded, and adds SignIn. */
export function RootNavigator () {
  const authStatus = useSelector(selectAuthStatus)
  const driverId = useSelector(selectDriverId)

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {authStatus !== 'signed_out' && (
        <Stack.Group navigationKey={driverId}>
          <Stack.Screen name='Tabs' component={TabNavigator} />
          <Stack.Screen name='Settings' component={SettingsScreen} />
          <Stack.Screen name='CheckDetails' component={CheckDetailsScreen} />
          <Stack.Screen name='CheckSetup' component={CheckSetupScreen} />
          <Stack.Screen name='BleMeasure' component={BleMeasureScreen} />
          <Stack.Screen name='PhotoMeasure' component={PhotoMeasureScreen} />
          <Stack.Screen name='FacePhoto' component={FacePhotoScreen} options={{ gestureEnabled: false }} />
          <Stack.Screen name='Result' component={ResultScreen} />
          <Stack.Screen name='AddDetector' component={AddDetectorScreen} />
          <Stack.Screen name='PairDetector' component={PairDetectorScreen} />
          <Stack.Screen name='DetectorForm' component={DetectorFormScreen} />
          <Stack.Screen name='LogForm' component={LogFormScreen} />
        </Stack.Group>
      )}
      {authStatus !== 'signed_in' && <Stack.Screen name='SignIn' component={SignInScreen} />}
    </Stack.Navigator>
  )
}
