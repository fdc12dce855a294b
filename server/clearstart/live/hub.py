"""Fans events out to the WebSockets of this process."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from clearstart.live.events import Event

MAX_PENDING_EVENTS = 256


class Subscription:
    """The pending events of one WebSocket. None means that events may have been missed."""

    def __init__(self, user_id: UUID, *, is_console: bool) -> None:
        self.user_id = user_id
        self.is_console = is_console
        self.events: asyncio.Queue[Event | None] = asyncio.Queue(MAX_PENDING_EVENTS)

    def offer_event(self, event: Event) -> None:
        if not (self.is_console or event.is_for_all_users or event.user_id == self.user_id):
            return
        if self.events.full():
            self.request_resync()
        self.events.put_nowait(event)

    def request_resync(self) -> None:
        while not self.events.empty():
            self.events.get_nowait()
        self.events.put_nowait(None)


class EventHub:
    def __init__(self) -> None:
        self._subscriptions_by_org_id: dict[UUID, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe(self, org_id: UUID, user_id: UUID, *, is_console: bool) -> Iterator[Subscription]:
        subscription = Subscription(user_id, is_console=is_console)
        self._subscriptions_by_org_id[org_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions_by_org_id[org_id].remove(subscription)

    def dispatch_event(self, event: Event) -> None:
        for subscription in self._subscriptions_by_org_id.get(event.org_id, ()):
            subscription.offer_event(event)

    def request_resync(self) -> None:
        for subscriptions in self._subscriptions_by_org_id.values():
            for subscription in subscriptions:
                subscription.request_resync()
