/** Accounts of the seeded, fictional fleet. Their sign-in codes arrive in the local mail inbox. */
export const testLogins = { driver: 'aiko@example.com', administrator: 'ken@example.com' }
