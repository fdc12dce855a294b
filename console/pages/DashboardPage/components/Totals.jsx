import { Paper, SimpleGrid, Skeleton, Stack, Text } from '@mantine/core'
import { Link } from 'react-router'

import { useApiQuery } from '../../../api/queries'
import { useTimeZone } from '../../../session/session'
import { ErrorState, StaleDataNotice } from '../../../ui'
import classes from '../DashboardPage.module.css'
import { buildTotalCards } from '../totalCards'

const CARD_COUNT = 4

function TotalCard ({ label, count, color, description, path }) {
  return (
    <Paper component={Link} to={path} withBorder className={classes.totalCard}>
      <Text fz={{ base: 'xs', md: 'sm' }} c='dimmed'>{label}</Text>
      <Text ff='heading' fz={30} fw={700} lh={1.25} c={count > 0 ? color : undefined}>{count.toLocaleString('en')}</Text>
      <Text size='xs' c='dimmed'>{description}</Text>
    </Paper>
  )
}

export function Totals () {
  const timeZone = useTimeZone()
  const query = useApiQuery('/admin/dashboard')

  if (query.isLoadingError) return <Paper withBorder><ErrorState title='Today’s totals couldn’t be loaded' query={query} /></Paper>

  return (
    <Stack component='section' aria-label='Today’s totals' gap={8}>
      <StaleDataNotice query={query} radius='md' />
      <SimpleGrid cols={{ base: 2, sm: CARD_COUNT }} spacing={{ base: 'xs', md: 'md' }}>
        {query.data
          ? buildTotalCards(query.data, timeZone).map((card) => <TotalCard key={card.label} {...card} />)
          : Array.from({ length: CARD_COUNT }, (_, index) => <Skeleton key={index} height={110} radius='lg' />)}
      </SimpleGrid>
    </Stack>
  )
}
