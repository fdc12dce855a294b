from uuid import uuid4

from clearstart.live.events import Event, EventType
from clearstart.live.hub import MAX_PENDING_EVENTS, EventHub

EVENT = Event(type=EventType.CHECK_CREATED, id=uuid4(), org_id=uuid4())


def test_backlog_of_slow_client_is_replaced_by_resync():
    hub = EventHub()
    with hub.subscribe(EVENT.org_id, uuid4(), is_console=True) as subscription:
        for _ in range(MAX_PENDING_EVENTS + 1):
            hub.dispatch_event(EVENT)

    assert subscription.events.qsize() == 2
    assert subscription.events.get_nowait() is None


def test_ended_subscription_receives_nothing():
    hub = EventHub()
    with hub.subscribe(EVENT.org_id, uuid4(), is_console=True) as subscription:
        pass

    hub.dispatch_event(EVENT)

    assert subscription.events.empty()
