import { useQueryClient } from '@tanstack/react-query'
import ReconnectingWebSocket from 'partysocket/ws'
import { useEffect, useState } from 'react'

import { SESSION_QUERY_KEY } from '../api/queryClient'
import { createEventRefetcher } from './eventRefetcher'

const UNAUTHENTICATED_CLOSE_CODE = 4401
// The server sends a heartbeat every 25 s. A connection that a proxy or sleep has dropped reports no error.
const MESSAGE_TIMEOUT_MS = 35_000

/** Keeps the queries on screen current from the organization's events. Returns the socket's status: 'connecting', 'live' or 'reconnecting'. */
export function useLiveUpdates () {
  const queryClient = useQueryClient()
  const [connectionStatus, setConnectionStatus] = useState('connecting')

  useEffect(() => {
    const refetchForEvent = createEventRefetcher(queryClient)
    const url = `${window.location.origin.replace('http', 'ws')}/admin/ws`
    const socket = new ReconnectingWebSocket(url, [], { minReconnectionDelay: 1_000, maxReconnectionDelay: 5_000 })
    let messageTimer

    function reconnectSocket () {
      socket.reconnect()
    }

    function restartMessageTimer () {
      clearTimeout(messageTimer)
      messageTimer = setTimeout(reconnectSocket, MESSAGE_TIMEOUT_MS)
    }

    window.addEventListener('offline', reconnectSocket)
    socket.onopen = restartMessageTimer
    socket.onmessage = ({ data }) => {
      restartMessageTimer()
      setConnectionStatus('live')
      refetchForEvent(JSON.parse(data))
    }
    socket.onclose = ({ code }) => {
      clearTimeout(messageTimer)
      setConnectionStatus('reconnecting')
      if (code === UNAUTHENTICATED_CLOSE_CODE) queryClient.invalidateQueries({ queryKey: SESSION_QUERY_KEY })
    }

    return () => {
      window.removeEventListener('offline', reconnectSocket)
      clearTimeout(messageTimer)
      socket.onclose = null
      socket.close()
    }
  }, [queryClient])

  return connectionStatus
}
