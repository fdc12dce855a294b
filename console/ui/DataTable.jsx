import { Paper, Table, UnstyledButton, VisuallyHidden } from '@mantine/core'

import classes from './DataTable.module.css'
import { Paging } from './Paging'
import { EmptyState, QueryState } from './states'

function DataRow ({ item, columns, onOpen, getOpenLabel, className }) {
  function handleRowClick (event) {
    // React also bubbles clicks from a cell's portals, such as a menu, which are outside the row's element.
    const isInsideRow = event.currentTarget.contains(event.target)
    if (isInsideRow && !event.target.closest('a, button')) onOpen(item)
  }

  return (
    <Table.Tr className={className} data-openable={onOpen && true} onClick={onOpen && handleRowClick}>
      {columns.map((column, index) => (
        <Table.Td key={column.header} visibleFrom={column.visibleFrom} ta={column.align}>
          {onOpen && index === 0
            ? <UnstyledButton className={classes.openButton} aria-label={getOpenLabel?.(item)} onClick={() => onOpen(item)}>{column.render(item)}</UnstyledButton>
            : column.render(item)}
        </Table.Td>
      ))}
    </Table.Tr>
  )
}

/**
 * A card with a list query's `items` as a table, and its loading, empty and error states.
 * A column is `{ header, render(item), width, align, visibleFrom, isHeaderHidden }`; `empty` is the props of `EmptyState`.
 * With `onOpen`, a click on a row opens it, and its first cell is a button for the keyboard.
 */
export function DataTable ({ name, query, paging, columns, empty, onOpen, getOpenLabel, getRowClassName }) {
  return (
    <Paper withBorder className={classes.card}>
      <QueryState query={query} errorTitle={`${name} couldn’t be loaded`}>
        {({ items }) => items.length === 0
          ? <EmptyState {...empty} />
          : (
            <Table.ScrollContainer minWidth={560} type='native'>
              <Table className={classes.table} aria-label={name} aria-busy={query.isPlaceholderData}>
                <Table.Thead>
                  <Table.Tr>
                    {columns.map(({ header, width, align, visibleFrom, isHeaderHidden }) => (
                      <Table.Th key={header} w={width} ta={align} visibleFrom={visibleFrom}>
                        {isHeaderHidden ? <VisuallyHidden>{header}</VisuallyHidden> : header}
                      </Table.Th>
                    ))}
                  </Table.Tr>
                </Table.Thead>
                <Table.Tbody>
                  {items.map((item) => (
                    <DataRow key={item.id} item={item} columns={columns} onOpen={onOpen} getOpenLabel={getOpenLabel} className={getRowClassName?.(item)} />
                  ))}
                </Table.Tbody>
              </Table>
            </Table.ScrollContainer>
            )}
      </QueryState>
      {paging && <Paging name={name} className={classes.paging} {...paging} />}
    </Paper>
  )
}
