from clearstart.live.events import CHANNEL, Event


class EventRecorder:
    """Records the events that committed transactions have published."""

    def __init__(self, connection):
        self._connection = connection
        self._events = []

    async def start(self):
        await self._connection.add_listener(CHANNEL, self._record_event)

    async def collect(self):
        # PostgreSQL delivers pending notifications before it finishes answering a query.
        await self._connection.execute("SELECT 1")
        await self._connection.execute("SELECT 1")
        return list(self._events)

    def _record_event(self, _connection, _process_id, _channel, payload):
        self._events.append(Event.model_validate_json(payload))
