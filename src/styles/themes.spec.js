import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper'

import { darkTheme, lightTheme } from './themes'

it('tells Paper which theme is dark', () => {
  expect([lightTheme.dark, darkTheme.dark]).toEqual([false, true])
})

it('leaves none of the light colors of Paper in the dark theme', () => {
  const lightOnlyColors = Object.entries(MD3LightTheme.colors).filter(([name, color]) => color !== MD3DarkTheme.colors[name])

  expect(lightOnlyColors.filter(([name, color]) => darkTheme.colors[name] === color)).toEqual([])
})
