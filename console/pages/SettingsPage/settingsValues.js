import { isNotEmpty } from '@mantine/form'

import fieldLimits from '../../../src/api/fieldLimits.json'
import { parseTypedValue } from '../../../src/domain/readings'
import { isEmailAddress } from '../../../src/domain/signIn'
import { normalizeTypedText } from '../../../src/domain/text'

function createWindowRule ({ minimum, maximum }) {
  return function validateWindow (text) {
    const digits = normalizeTypedText(text)
    return /^\d+$/.test(digits) && Number(digits) <= maximum ? null : `Enter whole minutes from ${minimum} to ${maximum}`
  }
}

// TagsInput splits on key presses and pastes only, so text from an input method can hold several addresses in one tag.
function parseRecipients (tags) {
  return tags.flatMap((tag) => normalizeTypedText(tag).split(/[\s,;、]+/)).filter(Boolean)
}

function validateRecipients (tags) {
  const invalidEmail = parseRecipients(tags).find((email) => !isEmailAddress(email))
  return invalidEmail ? `“${invalidEmail}” isn’t an e-mail address` : null
}

/** Mantine form rules for what must be parsed before sending. The server checks the rest. */
export const settingsRules = {
  name: isNotEmpty('Enter your organization’s name'),
  threshold_mg_l: (text) => parseTypedValue(text) ? null : 'Enter a number, such as 0.000 or 0.15',
  pre_window_min: createWindowRule(fieldLimits.SettingsUpdate.pre_window_min),
  post_window_min: createWindowRule(fieldLimits.SettingsUpdate.post_window_min),
  alert_recipients: validateRecipients
}

export function toFormValues (settings) {
  return {
    ...settings,
    pre_window_min: String(settings.pre_window_min),
    post_window_min: String(settings.post_window_min),
    contact_phone: settings.contact_phone ?? ''
  }
}

export function toSettings (values) {
  return {
    ...values,
    alert_recipients: parseRecipients(values.alert_recipients),
    threshold_mg_l: parseTypedValue(values.threshold_mg_l),
    pre_window_min: Number(normalizeTypedText(values.pre_window_min)),
    post_window_min: Number(normalizeTypedText(values.post_window_min))
  }
}
