export { callApi, callApiAsDriver, fetchAllItems, getSessionToken } from './callApi'
export { createSessionStore } from './sessionStore'
export {
  authReducer,
  driverChanged,
  selectAuthStatus,
  selectDriverId,
  selectIsDeactivated,
  selectIsSessionExpired,
  selectOrganization,
  selectSessionRevision,
  selectTimeZone,
  selectUser
} from './slice'
export { refreshProfile, requestSignInCode, signIn } from './thunks'
