import asyncio

from sqlalchemy import select

from clearstart.reservations.models import Reservation
from clearstart.reservations.tasks import BATCH_SIZE, refresh_due_reservations
from clearstart.task_queue import TaskName
from tests.support.builders import create_reservation
from tests.support.trips import DAY, HOUR, MICROSECOND, MINUTE


async def test_no_alert_at_the_last_instant_of_the_window(trips, task_context, now):
    await trips.create_reservation(now + HOUR)

    await refresh_due_reservations(task_context, now + HOUR + 15 * MINUTE)

    assert await trips.list_alerts() == []


async def test_missed_pre_is_raised_once_the_window_has_closed(trips, task_context, now):
    await trips.create_reservation(now + HOUR)
    await refresh_due_reservations(task_context, now + HOUR + 15 * MINUTE)

    await refresh_due_reservations(task_context, now + HOUR + 15 * MINUTE + MICROSECOND)

    assert await trips.list_alerts() == [("missed_pre", "open")]


async def test_missed_post_is_raised_once_the_window_has_closed(trips, task_context, now):
    reservation = await trips.create_reservation(now, now + HOUR)
    await trips.record_check("pre", now, reservation)
    await refresh_due_reservations(task_context, now + 2 * HOUR)
    assert await trips.list_alerts() == []

    await refresh_due_reservations(task_context, now + 2 * HOUR + MICROSECOND)

    assert await trips.list_alerts() == [("missed_post", "open")]


async def test_missed_alert_is_queued_for_e_mail(trips, task_context, task_queue, now):
    await trips.create_reservation(now + HOUR)

    await refresh_due_reservations(task_context, now + 2 * HOUR)

    assert [task_name for task_name, _ in task_queue.tasks] == [TaskName.SEND_RESERVATION_ALERT]


async def test_task_catches_up_on_more_than_one_batch_after_downtime(
    trips, task_context, session, driver, vehicle, now
):
    reservation_count = BATCH_SIZE + 1
    for index in range(reservation_count):
        await create_reservation(session, driver, vehicle, start_at=now - (index + 1) * DAY)

    await refresh_due_reservations(task_context)

    assert len(await trips.list_alerts()) == 2 * reservation_count


async def test_overlapping_task_runs_raise_each_alert_once(trips, task_context, now):
    await trips.create_reservation(now + HOUR)

    await asyncio.gather(*(refresh_due_reservations(task_context, now + DAY) for _ in range(3)))

    assert await trips.list_alerts() == [("missed_pre", "open"), ("missed_post", "open")]


async def test_finished_reservation_is_not_scheduled_again(trips, task_context, session, now):
    await trips.create_reservation(now + HOUR)

    await refresh_due_reservations(task_context, now + DAY)

    assert (await session.scalars(select(Reservation.next_update_at))).all() == [None]


async def test_detected_check_is_not_a_miss(trips, task_context, now):
    reservation = await trips.create_reservation(now)
    await trips.record_check("pre", now, reservation, value_raw="0.20")

    await refresh_due_reservations(task_context, now + HOUR)

    assert await trips.list_alerts() == [("detected", "open")]


async def test_second_detection_on_one_reservation_alerts_again(trips, now):
    reservation = await trips.create_reservation(now)

    await trips.record_check("pre", now - 20 * MINUTE, reservation, value_raw="0.20")
    await trips.record_check("pre", now, reservation, value_raw="0.15")

    assert await trips.list_alerts() == [("detected", "open"), ("detected", "open")]


async def test_late_upload_measured_inside_the_window_resolves_the_miss(trips, now):
    reservation = await trips.create_reservation(now - HOUR)

    await trips.record_check("pre", now - HOUR, reservation)

    assert await trips.list_alerts() == [("missed_pre", "resolved")]


async def test_check_measured_after_the_window_leaves_the_miss_open(trips, now):
    reservation = await trips.create_reservation(now - HOUR)

    await trips.record_check("pre", now, reservation)

    assert await trips.list_alerts() == [("missed_pre", "open")]


async def test_upload_racing_the_task_leaves_no_open_miss(
    trips, task_context, session, driver, vehicle, now
):
    await create_reservation(session, driver, vehicle, start_at=now - HOUR)

    await asyncio.gather(
        refresh_due_reservations(task_context), trips.record_check("pre", now - HOUR)
    )

    assert ("missed_pre", "open") not in await trips.list_alerts()


async def test_rescheduling_resolves_the_miss(trips, now):
    reservation = await trips.create_reservation(now - HOUR)

    await trips.put_booking(reservation, now + HOUR)

    assert await trips.list_alerts() == [("missed_pre", "resolved")]


async def test_rescheduled_reservation_can_be_missed_again(trips, task_context, now):
    reservation = await trips.create_reservation(now - HOUR)
    await trips.put_booking(reservation, now + HOUR)

    await refresh_due_reservations(task_context, now + 2 * HOUR)

    assert await trips.list_alerts() == [("missed_pre", "resolved"), ("missed_pre", "open")]


async def test_extending_the_end_leaves_a_missed_pre_open(trips, now):
    reservation = await trips.create_reservation(now - HOUR)

    await trips.put_booking(reservation, now - HOUR, now + 5 * HOUR)

    assert await trips.list_alerts() == [("missed_pre", "open")]


async def test_cancelled_reservation_raises_no_alert(trips, task_context, now):
    await trips.cancel_reservation(await trips.create_reservation(now + HOUR))

    await refresh_due_reservations(task_context, now + DAY)

    assert await trips.list_alerts() == []


async def test_cancelling_resolves_the_miss(trips, published_events, now):
    reservation = await trips.create_reservation(now - HOUR)

    await trips.cancel_reservation(reservation)

    assert await trips.list_alerts() == [("missed_pre", "resolved")]
    assert "alert.updated" in [event.type for event in await published_events.collect()]
