import { createSlice } from '@reduxjs/toolkit'

const authSlice = createSlice({
  name: 'auth',
  // Only `user` is persisted. The token is in the keychain.
  initialState: { user: null, isSessionExpired: false, isDeactivated: false, isTokenMissing: false, sessionRevision: 0 },
  reducers: {
    /** Dispatched at launch, sign-in and sign-out, with the driver's profile or null. */
    driverChanged (state, { payload: user }) {
      return { user, isSessionExpired: false, isDeactivated: false, isTokenMissing: false, sessionRevision: state.sessionRevision + 1 }
    },
    profileLoaded (state, { payload: user }) {
      state.user = user
    },
    sessionRenewed (state) {
      state.sessionRevision += 1
    },
    sessionExpired (state) {
      state.isSessionExpired = true
    },
    driverDeactivated (state) {
      state.isSessionExpired = true
      state.isDeactivated = true
    },
    tokenRead (state, { payload: isFound }) {
      state.isTokenMissing = !isFound
    }
  }
})

export const authReducer = authSlice.reducer
export const { driverChanged, profileLoaded, sessionRenewed, sessionExpired, driverDeactivated, tokenRead } = authSlice.actions

/** @returns {import('../../api/schema').components['schemas']['Me']|null} */
export const selectUser = state => state.auth.user
export const selectDriverId = state => state.auth.user?.id ?? null
export const selectOrganization = state => state.auth.user?.organization ?? null
export const selectTimeZone = state => selectOrganization(state)?.time_zone ?? 'UTC'

/** Whether the server has refused the current token. */
export const selectIsSessionExpired = state => state.auth.isSessionExpired

/** Whether the server has reported that an administrator deactivated this driver. */
export const selectIsDeactivated = state => state.auth.isDeactivated

/**
 * An 'expired' driver can still record checks, but has to sign in again to send them.
 * @returns {'signed_out'|'signed_in'|'expired'}
 */
export function selectAuthStatus ({ auth }) {
  if (!auth.user) return 'signed_out'
  return auth.isSessionExpired || auth.isTokenMissing ? 'expired' : 'signed_in'
}

/** A number that changes whenever the token does, or null without a usable token. */
export function selectSessionRevision (state) {
  return selectAuthStatus(state) === 'signed_in' ? state.auth.sessionRevision : null
}
