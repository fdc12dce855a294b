/** Returns to the screen where adding a detector began, or to the previous screen when none is being added. */
export function closeDetectorFlow (navigation) {
  const { routes } = navigation.getState()
  const firstRouteIndex = routes.findIndex(route => route.name === 'AddDetector')

  navigation.pop(firstRouteIndex === -1 ? 1 : routes.length - firstRouteIndex)
}
