import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select, update

from clearstart.auth.models import SignInCode
from clearstart.auth.tasks import delete_expired_credentials
from clearstart.database import get_current_time
from tests.support.auth import deactivate_user, request_code

FULL_WIDTH_DIGITS = str.maketrans("0123456789", "０１２３４５６７８９")


@pytest.fixture
async def code(anonymous_client, mailer, driver):
    return await request_code(anonymous_client, mailer, driver.email)


async def verify_code(client, code, email="aiko@example.com"):
    return await client.post("/auth/verify", json={"email": email, "code": code})


async def age_codes(session, minutes):
    created_at = get_current_time() - timedelta(minutes=minutes)
    await session.execute(update(SignInCode).values(created_at=created_at))
    await session.commit()


async def test_mailed_code_gives_token_and_profile(anonymous_client, code):
    body = (await verify_code(anonymous_client, code)).json()

    response = await anonymous_client.get(
        "/me", headers={"Authorization": f"Bearer {body['token']}"}
    )

    assert response.json() == body["user"]
    assert body["user"]["organization"]["threshold_mg_l"] == "0.000"


async def test_address_and_code_are_accepted_as_typed(anonymous_client, code):
    typed_code = f" {code[:3]} {code[3:]}".translate(FULL_WIDTH_DIGITS)

    response = await verify_code(anonymous_client, typed_code, " Aiko＠Example.COM ")

    assert response.status_code == 200


async def test_wrong_code_is_refused(anonymous_client, code):
    response = await verify_code(anonymous_client, f"{(int(code) + 1) % 10**6:06}")

    assert response.status_code == 401
    assert response.json()["message"] == "Code incorrect"


async def test_code_works_once_among_concurrent_attempts(anonymous_client, code):
    responses = await asyncio.gather(*(verify_code(anonymous_client, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 401)])
async def test_five_wrong_attempts_invalidate_code(
    anonymous_client, code, wrong_attempt_count, expected_status
):
    await asyncio.gather(*(verify_code(anonymous_client, "0") for _ in range(wrong_attempt_count)))

    assert (await verify_code(anonymous_client, code)).status_code == expected_status


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (11, 401)])
async def test_code_expires_after_ten_minutes(
    anonymous_client, session, code, age_minutes, expected_status
):
    await age_codes(session, age_minutes)

    assert (await verify_code(anonymous_client, code)).status_code == expected_status


async def test_code_does_not_work_for_another_address(anonymous_client, admin, code):
    assert (await verify_code(anonymous_client, code, admin.email)).status_code == 401


async def test_code_is_stored_as_hash(session, code):
    code_hash = await session.scalar(select(SignInCode.code_hash))

    assert len(bytes.fromhex(code_hash)) == 32


async def test_unknown_address_gets_same_response_and_no_mail(anonymous_client, mailer, driver):
    known = await anonymous_client.post("/auth/code", json={"email": driver.email})
    unknown = await anonymous_client.post("/auth/code", json={"email": "nobody@example.com"})

    assert (unknown.status_code, unknown.json()) == (known.status_code, known.json())
    assert [mail.recipients for mail in mailer.sent_mails] == [[driver.email]]


async def test_smtp_outage_does_not_reveal_account(anonymous_client, mailer, driver):
    mailer.is_available = False

    response = await anonymous_client.post("/auth/code", json={"email": driver.email})

    assert response.status_code == 202


async def test_deactivated_user_cannot_redeem_code(anonymous_client, session, driver, code):
    await deactivate_user(session, driver)

    assert (await verify_code(anonymous_client, code)).status_code == 401


@pytest.mark.parametrize("email", ["aiko@example.com", "nobody@example.com"])
async def test_requests_are_limited_to_five_per_address(anonymous_client, driver, email):
    responses = await asyncio.gather(
        *(anonymous_client.post("/auth/code", json={"email": email}) for _ in range(7))
    )

    assert sorted(response.status_code for response in responses) == [202] * 5 + [429] * 2


async def test_malformed_address_names_field(anonymous_client):
    response = await anonymous_client.post("/auth/code", json={"email": "aiko"})

    assert response.status_code == 422
    assert response.json()["fields"] == {
        "email": "Enter an e-mail address such as name@example.com."
    }


async def test_cleanup_deletes_only_codes_outside_request_window(
    anonymous_client, session, task_context, code
):
    await age_codes(session, 16)
    await anonymous_client.post("/auth/code", json={"email": "recent@example.com"})

    await delete_expired_credentials(task_context)

    assert (await session.scalars(select(SignInCode.email))).all() == ["recent@example.com"]
