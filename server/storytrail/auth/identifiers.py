"""Normalizes and hashes what identifies a person who signs in."""

import hmac
import ipaddress
import unicodedata

from email_validator import validate_email

from storytrail.core.text import normalize_text
from storytrail.runtime.account_protocols import InvalidEmailError
from storytrail.runtime.context import Context


def normalize_email(email: str) -> str:
    try:
        address = validate_email(normalize_text(email).lower(), check_deliverability=False)
    except ValueError as error:
        raise InvalidEmailError("email must be a valid address") from error
    return address.ascii_email or address.normalized


def normalize_code(code: str) -> str:
    """Keep the digits, so that a pasted `004 217` matches."""
    return "".join(str(unicodedata.decimal(character)) for character in code if character.isdecimal())


def get_network(ip_address: str) -> str:
    """Return the address, or its /64 network for IPv6, where one subscriber controls all of it."""
    try:
        address = ipaddress.IPv6Address(ip_address)
    except ValueError:
        return ip_address
    return str(address.ipv4_mapped or ipaddress.IPv6Network((int(address), 64), strict=False))


def calculate_keyed_hash(context: Context, *parts: str) -> str:
    """A plain hash of a six-digit code or an IP address could be reversed by trying every value."""
    key = context.settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, "\0".join(("sign-in", *parts)).encode(), "sha256").hexdigest()
