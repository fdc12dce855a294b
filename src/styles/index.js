// Paper's Babel plugin rewrites imports only. `export … from` would load a second Paper, with its own theme context.
import { useTheme } from 'react-native-paper'

export { darkTheme, lightTheme } from './themes'
export { fontFamilies, typography } from './typography'
export { useStyles } from './useStyles'
export { useTheme }
