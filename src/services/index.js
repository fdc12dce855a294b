import { createContext, useContext } from 'react'

const ServicesContext = createContext(null)

export const ServicesProvider = ServicesContext.Provider

/** Returns the device and network services that the entry point passed to `App`. */
export function useServices () {
  return useContext(ServicesContext)
}
