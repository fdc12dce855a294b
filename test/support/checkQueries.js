import { selectCheck } from '../../src/store/checks'

export function getCheck ({ store }, checkId) {
  return selectCheck(store.getState(), checkId)
}

export function getSyncState (app, checkId) {
  return getCheck(app, checkId).sync.state
}

export function getServerCheck ({ server }, checkId) {
  return server.checks.find(({ id }) => id === checkId)
}
