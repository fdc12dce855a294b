import { findCheckRows } from '../support/console.mjs'
import { expect, test } from './support/fixtures.mjs'
import { getConnectionBadge, reloadDashboard } from './support/pages.mjs'

const SOCKET_URL = '**/admin/ws'

test('a check sent while the connection is down appears after it reconnects', async ({ consolePage, sendCheck }) => {
  let isReachable = false
  await consolePage.routeWebSocket(SOCKET_URL, socket => isReachable ? socket.connectToServer() : socket.close())
  await consolePage.reload()
  await expect(getConnectionBadge(consolePage)).toHaveText('Reconnecting')
  await expect(consolePage.getByText('No checks yet today')).toBeVisible()
  await sendCheck()

  isReachable = true

  await expect(getConnectionBadge(consolePage)).toHaveText('Live')
  await expect(findCheckRows(consolePage, 'Aiko Mori')).toBeVisible()
})

for (const [description, messages] of [['falls silent', ['{"type":"ready"}']], ['never sends a message', []]]) {
  test(`a connection that ${description} is replaced`, async ({ consolePage }) => {
    let socketCount = 0
    await consolePage.clock.install()
    await consolePage.routeWebSocket(SOCKET_URL, socket => {
      socketCount += 1
      messages.forEach(message => socket.send(message))
    })
    await consolePage.reload()
    await expect(consolePage.getByText('No checks yet today')).toBeVisible()
    await expect.poll(() => socketCount).toBeGreaterThan(0)
    const previousCount = socketCount

    await consolePage.clock.fastForward('00:40')

    await expect.poll(() => socketCount).toBeGreaterThan(previousCount)
  })
}

test('the dashboard stops saying "Live" when the computer goes offline', async ({ consolePage, context }) => {
  await context.setOffline(true)

  await expect(getConnectionBadge(consolePage)).toHaveText('Reconnecting')
})

test('the dashboard stops saying "Live" when an announced alert cannot be loaded', async ({ consolePage, sendCheck }) => {
  await consolePage.route('**/admin/alerts?*', route => route.abort())

  await sendCheck({ value_raw: '0.20' })

  await expect(getConnectionBadge(consolePage)).toHaveText('Reconnecting')
})

test('a failure to load the alerts is never shown as having none', async ({ consolePage }) => {
  await consolePage.route('**/admin/alerts?*', route => route.fulfill({ status: 502, body: '<h1>Bad Gateway</h1>' }))

  await consolePage.reload()

  await expect(consolePage.getByText('Alerts couldn’t be loaded')).toBeVisible()
})

test('a failed refresh keeps the checks on screen and says that they are not up to date', async ({ consolePage, sendCheck }) => {
  await sendCheck()
  await expect(findCheckRows(consolePage, 'Aiko Mori')).toHaveCount(1)
  await consolePage.route('**/admin/checks?*', route => route.abort())

  await sendCheck()

  await expect(consolePage.getByText('Not up to date')).toBeVisible()
  await expect(findCheckRows(consolePage, 'Aiko Mori')).toHaveCount(1)
})

test('a failed refresh of the totals says that they are not up to date', async ({ consolePage, sendCheck }) => {
  const totals = consolePage.getByRole('region', { name: 'Today’s totals' })
  await expect(totals).toContainText('Checks today')
  await consolePage.route('**/admin/dashboard', route => route.abort())

  await sendCheck()

  await expect(totals).toContainText('Not up to date')
})

test('today’s checks appear on a computer whose clock is a day behind', async ({ consolePage, sendCheck }) => {
  await consolePage.clock.install({ time: Date.now() - 24 * 3_600_000 })
  await reloadDashboard(consolePage)

  await sendCheck()

  await expect(findCheckRows(consolePage, 'Aiko Mori')).toBeVisible()
})
