/** Leaves only the tabs beneath the named screen, so that going back cannot reopen a finished step. */
export function resetToScreen (navigation, name, params) {
  const [tabsRoute] = navigation.getState().routes
  navigation.reset({ index: 1, routes: [tabsRoute, { name, params }] })
}
