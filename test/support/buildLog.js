export const LOG_ID = 'log-1'

/** Builds a draft for a trip on Friday 8 January 2027, 13:00–18:00 in Tokyo. */
export function buildLog (overrides) {
  return {
    id: LOG_ID,
    reservation: { id: 'reservation-1', start_at: '2027-01-08T04:00:00Z', end_at: '2027-01-08T09:00:00Z' },
    vehicle: { id: 'vehicle-1', name: 'Hiace 2', plate: 'SHN 400 21-87' },
    pre_check: null,
    post_check: null,
    odo_start: 48210,
    odo_end: null,
    destination: '',
    purpose: '',
    notes: '',
    take_home: false,
    take_home_return_at: null,
    status: 'draft',
    reviewer: null,
    review_comment: null,
    submitted_at: null,
    reviewed_at: null,
    updated_at: '2027-01-08T04:00:00Z',
    ...overrides
  }
}

/** Builds the fields that an administrator's decision changes. */
export function buildReview (status, comment = null) {
  return {
    status,
    odo_end: 48296,
    reviewer: { id: 'administrator-1', display_name: 'Ken Sato' },
    review_comment: comment,
    submitted_at: '2027-01-08T09:10:00Z',
    reviewed_at: '2027-01-08T10:00:00Z'
  }
}
