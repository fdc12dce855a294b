import { LOGO_VIEW_BOX, logoStrokes } from '../../src/styles/logo'

export function Logo ({ size }) {
  return (
    <svg viewBox={LOGO_VIEW_BOX} width={size} height={size} fill='none' stroke='currentColor' strokeLinecap='round' strokeLinejoin='round' aria-hidden>
      {logoStrokes.map(({ path, width }) => <path key={path} d={path} strokeWidth={width} />)}
    </svg>
  )
}
