/** Returns the six-digit code of a sign-in e-mail, or undefined for any other message. */
export function findSignInCode (message) {
  return /sign-in code/i.test(message.subject) ? message.text.match(/\b\d{6}\b/)[0] : undefined
}
