import { createSlice } from '@reduxjs/toolkit'

import { fetchAllItems } from '../auth'
import { trackLoad } from '../loads'

const vehiclesSlice = createSlice({
  name: 'vehicles',
  initialState: { items: [] },
  reducers: {
    vehiclesLoaded: (state, { payload }) => payload
  }
})

export const vehiclesReducer = vehiclesSlice.reducer
const { vehiclesLoaded } = vehiclesSlice.actions

export const selectVehicles = state => state.cache.current.vehicles.items

export function refreshVehicles () {
  return trackLoad('vehicles', async dispatch => {
    const items = await dispatch(fetchAllItems('/vehicles'))
    dispatch(vehiclesLoaded({ items }))
  })
}
