import { calculateBackoffDelay } from '../utils/backoff'
import { queryKeys } from './queryKeys'

const UNAUTHORIZED_CLOSE_CODE = 4401
const STABLE_CONNECTION_MS = 60_000

const STALE_KEYS_BY_EVENT_TYPE = {
  story_ready: storyId => [queryKeys.story(storyId), queryKeys.stories()],
  words_changed: profileId => [queryKeys.words(profileId), queryKeys.story()],
  export_changed: () => [queryKeys.exports],
  entitlement_changed: () => [queryKeys.entitlement, queryKeys.profiles],
  profile_changed: profileId => [queryKeys.profiles, queryKeys.progress(profileId), queryKeys.levelChanges(profileId)]
}

function parseEvent (text) {
  try {
    return JSON.parse(text) ?? {}
  } catch {
    return {}
  }
}

/**
 * Keeps a socket to `WS /events` open and returns a function that closes it. Events only name stale queries,
 * so without them data is only refreshed later.
 *
 * @param {object} options
 * @param {(staleKeys: unknown[][]) => void} options.onChange
 * @param {() => void} options.onReconnect Called when events may have been missed.
 */
export function connectLiveUpdates ({ apiUrl, WebSocket, token, onChange, onReconnect }) {
  let socket
  let reconnectTimer
  let openedAt
  let failureCount = 0

  function handleMessage ({ data }) {
    const { type, id } = parseEvent(data)
    if (type === 'ready' && failureCount > 0) onReconnect()
    if (STALE_KEYS_BY_EVENT_TYPE[type]) onChange(STALE_KEYS_BY_EVENT_TYPE[type](id))
  }

  function handleClose ({ code }) {
    // The refetch confirms over HTTP that the token is no longer valid.
    if (code === UNAUTHORIZED_CLOSE_CODE) onChange([queryKeys.account])
    // Every reconnection refetches, so a socket that closes soon after it opens must back off too.
    if (Date.now() - openedAt >= STABLE_CONNECTION_MS) failureCount = 0
    reconnectTimer = setTimeout(openSocket, calculateBackoffDelay(failureCount++))
  }

  function openSocket () {
    openedAt = Date.now()
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/events`)
    // The token goes in a message because URLs end up in access logs.
    socket.onopen = () => socket.send(JSON.stringify({ token }))
    socket.onmessage = handleMessage
    socket.onclose = handleClose
  }

  openSocket()
  return () => {
    clearTimeout(reconnectTimer)
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null })
    socket.close()
  }
}
