// The phone app and the console both read this file.

export const lightPalette = {
  header: '#00596B',
  onHeader: '#FFFFFF',
  primary: '#00596B',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D9EFF4',
  background: '#F2F6F7',
  surface: '#FFFFFF',
  text: '#10232A',
  mutedText: '#51656C',
  divider: '#DFE8EA',
  outline: '#74888F',
  success: '#0F6B3E',
  successContainer: '#DDF3E5',
  warning: '#8A4B00',
  warningContainer: '#FFEBCB',
  danger: '#B3172B',
  dangerContainer: '#FDE3E4',
  neutralContainer: '#EAF0F1'
}

export const darkPalette = {
  header: '#0B3640',
  onHeader: '#FFFFFF',
  primary: '#7BD3E6',
  onPrimary: '#00262F',
  primaryContainer: '#143E48',
  background: '#0C1619',
  surface: '#16242A',
  text: '#E4EEF0',
  mutedText: '#9DB1B7',
  divider: '#26383F',
  outline: '#6F868D',
  success: '#7FDCA6',
  successContainer: '#12382A',
  warning: '#FFC978',
  warningContainer: '#402C0C',
  danger: '#FF9FA6',
  dangerContainer: '#4A1820',
  neutralContainer: '#203138'
}
