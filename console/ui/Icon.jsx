/** A decorative icon. `path` comes from @mdi/js. */
export function Icon ({ path, size = 20 }) {
  return (
    <svg viewBox='0 0 24 24' width={size} height={size} style={{ flexShrink: 0 }} aria-hidden>
      <path d={path} fill='currentColor' />
    </svg>
  )
}
