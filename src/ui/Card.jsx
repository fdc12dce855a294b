import { Children, Fragment } from 'react'
import { View } from 'react-native'

import { useStyles } from '../styles'

export function Card ({ style, children }) {
  const styles = useStyles(createStyles)
  return <View style={[styles.surface, styles.content, style]}>{children}</View>
}

/** A surface for rows that bring their own padding, with a divider between each pair. */
export function RowGroup ({ children }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.surface}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  )
}

/** One row of a virtualized list, drawn so that consecutive rows look like a RowGroup. */
export function RowGroupItem ({ isFirst, isLast, children }) {
  const styles = useStyles(createStyles)
  return (
    <View style={[styles.surface, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  )
}

function createStyles ({ colors }) {
  return {
    surface: { backgroundColor: colors.surface, borderColor: colors.divider, borderWidth: 1, borderRadius: 16, overflow: 'hidden' },
    content: { padding: 16, gap: 12 },
    divider: { height: 1, marginHorizontal: 16, backgroundColor: colors.divider },
    openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
    openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 }
  }
}
