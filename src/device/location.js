import Geolocation from '@react-native-community/geolocation'

const MAX_POSITION_AGE_MS = 60 * 1000

export function createLocation () {
  // The permissions service prompts. The Play services provider ignores `timeout`.
  Geolocation.setRNConfiguration({ skipPermissionRequests: true, locationProvider: 'android' })

  return {
    getCurrentPosition: ({ timeoutMs }) => new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        ({ code, message }) => reject(new Error(`Geolocation failed with code ${code}: ${message}`)),
        // On Android high accuracy means GPS alone, which has no fix indoors or with the approximate-location permission.
        { enableHighAccuracy: false, timeout: timeoutMs, maximumAge: MAX_POSITION_AGE_MS }
      )
    })
  }
}
