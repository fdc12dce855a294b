import re
from contextlib import suppress
from datetime import UTC
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import TypeAdapter, ValidationError

from clearstart.errors import InvalidFieldsError
from clearstart.fields import DecimalString, EmailAddress, Name, Notes, TimeZoneName
from clearstart.pagination import decode_cursor, encode_cursor

parse_decimal = TypeAdapter(DecimalString).validate_python
parse_email = TypeAdapter(EmailAddress).validate_python
parse_name = TypeAdapter(Name).validate_python
parse_notes = TypeAdapter(Notes).validate_python
parse_time_zone = TypeAdapter(TimeZoneName).validate_python

any_text = st.text(st.characters(exclude_categories=()), max_size=40)
readings = st.decimals(min_value=0, max_value=2, places=3)
addresses = st.from_regex(r"[a-z][a-z0-9]{0,10}@example\.com", fullmatch=True)


def convert_to_full_width(text):
    return "".join(chr(ord(character) + 0xFEE0) for character in text)


@given(readings, st.sampled_from([".", ","]), st.sampled_from([str, convert_to_full_width]))
def test_decimal_as_typed_equals_clean_decimal(value, separator, convert_width):
    typed_text = convert_width(str(value).replace(".", separator))

    assert parse_decimal(f"\u3000{typed_text} ") == value


@given(any_text | st.floats() | st.integers() | st.booleans() | st.none())
def test_decimal_is_finite_or_refused(value):
    with suppress(ValidationError):
        assert parse_decimal(value).is_finite()


def test_decimal_may_start_with_point():
    assert parse_decimal(".05") == Decimal("0.05")


@pytest.mark.parametrize("text", ["", ".", "0.0.5", "1e999", "0.0S", "1_0", "Infinity", "0.0²"])
def test_malformed_decimal_is_refused(text):
    with pytest.raises(ValidationError, match="Enter a number"):
        parse_decimal(text)


@given(addresses, st.sampled_from([str.upper, str.title, convert_to_full_width]))
def test_address_as_typed_equals_clean_address(address, convert):
    assert parse_email(f" {convert(address)}\n") == address


@given(any_text)
def test_address_is_ascii_without_whitespace(local_part):
    with suppress(ValidationError):
        assert re.fullmatch("[!-~]+", parse_email(f"{local_part}@例え.example.com"))


def test_address_with_an_encoded_word_is_refused():
    with pytest.raises(ValidationError, match="Enter an e-mail address"):
        parse_email("=?utf-8?q?ken=0A?=@example.com")


@given(any_text, st.sampled_from([parse_name, parse_notes]))
def test_text_is_storable_and_stable(text, parse_text):
    with suppress(ValidationError):
        parsed_text = parse_text(text)
        assert b"\0" not in parsed_text.encode()
        assert parse_text(parsed_text) == parsed_text


def test_blank_name_is_refused():
    with pytest.raises(ValidationError, match="string_too_short"):
        parse_name(" \u3000\n")


def test_time_zone_ignores_letter_case():
    assert parse_time_zone(" asia/tokyo") == "Asia/Tokyo"


@given(
    st.datetimes(timezones=st.just(UTC)).filter(lambda time: 1900 <= time.year <= 9000), st.uuids()
)
def test_cursor_round_trips(time, record_id):
    assert decode_cursor(encode_cursor((time, record_id))) == (time, record_id)


@given(any_text)
def test_arbitrary_cursor_is_refused(text):
    with pytest.raises(InvalidFieldsError):
        decode_cursor(text)
