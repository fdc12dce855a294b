import { Box, Flex, SimpleGrid, Stack } from '@mantine/core'

import { usePhoneSettings } from '../simulatedPhone'
import { BluetoothSection } from './BluetoothSection'
import { CameraSection } from './CameraSection'
import { NotificationsSection } from './NotificationsSection'
import { PermissionsSection } from './PermissionsSection'
import { PhoneSection } from './PhoneSection'
import { SignInSection } from './SignInSection'

export function Preview () {
  const { screen, isDarkMode, launchCount, bluetoothControls } = usePhoneSettings()

  return (
    <Flex mih='100vh' p='lg' gap='xl' justify='center' align='flex-start' bg='gray.2'>
      <Box pos='sticky' top={20} style={{ borderRadius: 32, overflow: 'hidden', flexShrink: 0, boxShadow: '0 0 0 8px #10232A' }}>
        <iframe
          key={launchCount}
          title='Phone'
          src='phone.html'
          {...screen}
          style={{ display: 'block', border: 0, colorScheme: isDarkMode ? 'dark' : 'light' }}
        />
      </Box>
      <SimpleGrid component='aside' aria-label='Control panel' cols={{ base: 1, lg: 2 }} w={720}>
        <Stack>
          <SignInSection />
          {bluetoothControls && <BluetoothSection key={launchCount} controls={bluetoothControls} />}
          <CameraSection />
        </Stack>
        <Stack>
          <PhoneSection />
          <PermissionsSection />
          <NotificationsSection />
        </Stack>
      </SimpleGrid>
    </Flex>
  )
}
