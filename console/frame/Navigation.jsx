import { Tooltip } from '@mantine/core'
import { useMediaQuery } from '@mantine/hooks'
import { NavLink } from 'react-router'

import { useApiQuery } from '../api/queries'
import { useCurrentUser } from '../session/session'
import { Icon, Logo } from '../ui'
import { AccountMenu } from './AccountMenu'
import classes from './Navigation.module.css'

const SECTIONS = ['daily', 'fleet', 'footer']
const MAX_BADGE_COUNT = 99

function NavigationItem ({ path, label, icon, badgeCount, isCollapsed }) {
  return (
    <Tooltip label={label} position='right' disabled={!isCollapsed} events={{ hover: true, focus: true }}>
      <div>
        <NavLink to={path} end className={classes.item} aria-label={badgeCount > 0 ? `${label}, ${badgeCount} waiting` : label}>
          <Icon path={icon} />
          <span className={classes.label}>{label}</span>
          {badgeCount > 0 && <span className={classes.badge}>{badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}</span>}
        </NavLink>
      </div>
    </Tooltip>
  )
}

export function Navigation ({ pageRoutes }) {
  const { organization } = useCurrentUser()
  const totals = useApiQuery('/admin/dashboard').data
  const isCollapsed = useMediaQuery('(max-width: 74.99em)', false, { getInitialValueInEffect: false })
  const availableRoutes = pageRoutes.filter(({ handle }) => organization.log_plan || !handle.requiresLogPlan)

  return (
    <nav className={classes.navigation} aria-label='Main' data-collapsed={isCollapsed || undefined}>
      <div className={classes.brand}>
        <Logo size={30} />
        <span className={classes.label}>Clearstart</span>
      </div>
      {SECTIONS.map((section) => (
        <div key={section} className={classes.section} data-section={section}>
          {availableRoutes.filter(({ handle }) => handle.section === section).map(({ path, handle }) => (
            <NavigationItem key={path} path={path} label={handle.label} icon={handle.icon} badgeCount={totals?.[handle.badgeField]} isCollapsed={isCollapsed} />
          ))}
        </div>
      ))}
      <AccountMenu />
    </nav>
  )
}
