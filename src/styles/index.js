export { useTheme } from 'react-native-paper'

export { darkTheme, lightTheme } from './themes'
export { fontFamilies, typography } from './typography'
export { useStyles } from './useStyles'
