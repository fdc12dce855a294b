// Each weight is its own font file, so styles name a family and never set fontWeight.
export const fontFamilies = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  slab: 'RobotoSlab-Bold'
}

function buildTextStyle (fontFamily, fontSize, lineHeight) {
  return { fontFamily, fontSize, lineHeight }
}

export const typography = {
  display: buildTextStyle(fontFamilies.slab, 34, 42),
  headline: buildTextStyle(fontFamilies.slab, 26, 32),
  title: buildTextStyle(fontFamilies.slab, 22, 28),
  subtitle: buildTextStyle(fontFamilies.slab, 18, 24),
  section: buildTextStyle(fontFamilies.slab, 16, 22),
  lead: buildTextStyle(fontFamilies.regular, 18, 26),
  button: buildTextStyle(fontFamilies.medium, 17, 22),
  body: buildTextStyle(fontFamilies.regular, 16, 22),
  bodyStrong: buildTextStyle(fontFamilies.medium, 16, 22),
  label: buildTextStyle(fontFamilies.medium, 15, 20),
  small: buildTextStyle(fontFamilies.regular, 14, 20),
  smallStrong: buildTextStyle(fontFamilies.medium, 14, 20),
  caption: buildTextStyle(fontFamilies.regular, 13, 18),
  captionStrong: buildTextStyle(fontFamilies.medium, 13, 18)
}
