import { isEmailAddress } from '../../src/domain/signIn'

/** A Mantine form rule. */
export function validateEmailAddress (text) {
  return isEmailAddress(text) ? null : 'Enter an e-mail address, such as name@example.com'
}
