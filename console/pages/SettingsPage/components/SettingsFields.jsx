import { Paper, Select, SimpleGrid, Stack, Switch, TagsInput, Text, TextInput, Title } from '@mantine/core'
import { useMemo } from 'react'

import fieldLimits from '../../../../src/api/fieldLimits.json'
import { useTimeZone } from '../../../session/session'
import classes from '../SettingsPage.module.css'
import { getTimeZoneOptions } from '../timeZoneOptions'

const limits = fieldLimits.SettingsUpdate
const DESCRIPTION_BELOW = ['label', 'input', 'error', 'description']

function Section ({ title, description, children }) {
  return (
    <Paper component='section' withBorder className={classes.section} aria-label={title}>
      <div>
        <Title order={2}>{title}</Title>
        <Text size='xs' c='dimmed' mt={4}>{description}</Text>
      </div>
      <Stack>{children}</Stack>
    </Paper>
  )
}

function QuantityInput ({ unit, ...inputProps }) {
  return <TextInput required autoComplete='off' inputWrapperOrder={DESCRIPTION_BELOW} rightSection={<Text c='dimmed'>{unit}</Text>} rightSectionWidth={56} {...inputProps} />
}

export function SettingsFields ({ form }) {
  const timeZone = useTimeZone()
  const timeZoneOptions = useMemo(() => getTimeZoneOptions(timeZone), [timeZone])

  return (
    <>
      <Section title='Organization' description='Shown to your drivers in the phone app and in e-mails.'>
        <TextInput label='Name' required maxLength={limits.name.maxLength} {...form.getInputProps('name')} />
        <SimpleGrid cols={2} spacing='sm'>
          <Select
            label='Time zone'
            description='Defines “today” and every time shown'
            inputWrapperOrder={DESCRIPTION_BELOW}
            required
            searchable
            allowDeselect={false}
            nothingFoundMessage='Try a large city nearby'
            data={timeZoneOptions}
            {...form.getInputProps('time_zone')}
          />
          <TextInput
            label='Contact phone'
            description='Drivers call it when alcohol is detected'
            inputWrapperOrder={DESCRIPTION_BELOW}
            type='tel'
            maxLength={limits.contact_phone.maxLength}
            {...form.getInputProps('contact_phone')}
          />
        </SimpleGrid>
      </Section>
      <Section title='Checks' description='Changes apply from now on. Past results and missed checks stay as they are.'>
        <SimpleGrid cols={2} spacing='sm' verticalSpacing='md'>
          <QuantityInput label='Detection threshold' description='Any reading above it is Detected' unit='mg/L' inputMode='decimal' {...form.getInputProps('threshold_mg_l')} />
          <QuantityInput label='Pre-drive window' description='Opens this long before the start' unit='min' inputMode='numeric' style={{ gridColumn: 1 }} {...form.getInputProps('pre_window_min')} />
          <QuantityInput label='Post-drive window' description='Closes this long after the end' unit='min' inputMode='numeric' {...form.getInputProps('post_window_min')} />
        </SimpleGrid>
      </Section>
      <Section title='Alerts' description='Detections and missed checks appear in every open console, and are e-mailed.'>
        <TagsInput
          label='Alert recipients'
          description='Press Enter after each address. Only these get the e-mails or, with none, all administrators.'
          inputWrapperOrder={DESCRIPTION_BELOW}
          placeholder={form.getValues().alert_recipients.length === 0 ? 'All administrators' : 'Add an address'}
          inputMode='email'
          autoCapitalize='none'
          splitChars={[',', ';', ' ', '\n']}
          {...form.getInputProps('alert_recipients')}
        />
      </Section>
      <Section title='Driving logs' description='Drivers record each trip’s distance and purpose, and you approve it.'>
        <Switch
          label='Driving-log plan'
          description='Turning it off hides logs here and in the phone app, and deletes nothing.'
          styles={{ label: { fontWeight: 500 }, description: { fontSize: 13 } }}
          {...form.getInputProps('log_plan', { type: 'checkbox' })}
        />
      </Section>
    </>
  )
}
