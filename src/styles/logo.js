// The Clearstart mark: three lines of breath that lead into a check. Paths are stroked with round caps and joins.

export const LOGO_VIEW_BOX = '0 0 48 48'

export const logoStrokes = [
  { path: 'M5 12H21A4 4 0 1 0 17 8', width: 3.5 },
  { path: 'M3 20H15', width: 3.5 },
  { path: 'M5 28H8', width: 3.5 },
  { path: 'M15 30L24 39L44 15', width: 6 }
]
