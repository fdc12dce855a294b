import { mdiVanUtility } from '@mdi/js'

import { formatKm } from '../../../src/domain/odometer'
import { HistoryLinks, IconName } from '../../records/cells'
import { RecordListPage } from '../../records/RecordListPage'
import { useCurrentUser } from '../../session/session'
import { vehicleResource } from './vehicleResource'

function VehicleHistoryLinks ({ vehicle }) {
  const links = [{ label: 'Checks', to: `/checks?vehicle_id=${vehicle.id}` }]
  if (useCurrentUser().organization.log_plan) links.push({ label: 'Logs', to: `/logs?view=history&vehicle_id=${vehicle.id}` })
  return <HistoryLinks name={vehicle.name} links={links} />
}

const COLUMNS = [
  { header: 'Vehicle', width: '34%', render: (vehicle) => <IconName icon={mdiVanUtility} name={vehicle.name} /> },
  { header: 'Licence plate', width: '26%', render: (vehicle) => vehicle.plate },
  { header: 'Odometer', width: 130, align: 'right', render: (vehicle) => `${formatKm(vehicle.odometer_km)} km` },
  { header: 'History', isHeaderHidden: true, render: (vehicle) => <VehicleHistoryLinks vehicle={vehicle} /> }
]
const EMPTY_STATE = { icon: mdiVanUtility, title: 'No vehicles yet', description: 'Add your vehicles, then reserve them for drivers.' }

export function VehiclesPage () {
  return <RecordListPage title='Vehicles' resource={vehicleResource} searchLabel='Search name or plate' columns={COLUMNS} empty={EMPTY_STATE} />
}
