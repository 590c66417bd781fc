"""Mails a one-time code, within the limits per email and per IP address."""

import math
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from storytrail.auth.code_mail import build_code_mail
from storytrail.auth.codes import check_email_lock, store_code
from storytrail.auth.errors import TooManyCodeRequestsError
from storytrail.auth.identifiers import calculate_keyed_hash, get_network, normalize_email
from storytrail.auth.models import CodeRequest, SignInCode
from storytrail.core.enums import Language
from storytrail.core.locks import acquire_transaction_lock
from storytrail.runtime.account_protocols import MailUnavailableError
from storytrail.runtime.context import Context

REQUEST_WINDOW = timedelta(minutes=15)
MAX_REQUESTS_PER_EMAIL = 5


async def send_code(context: Context, *, email: str, language: Language, ip_address: str) -> None:
    """A mail outage neither counts toward the limits nor invalidates the previous code."""
    email = normalize_email(email)
    request = await _record_request(context, email=email, ip_address=ip_address)
    code = context.adapters.generate_sign_in_code()
    try:
        await context.adapters.mailer.send_mail(build_code_mail(email, code, language))
    except MailUnavailableError:
        async with context.database.begin() as session:
            await session.exec(delete(CodeRequest).where(col(CodeRequest.id) == request.id))
        raise
    await store_code(context, email=email, code=code)


async def _record_request(context: Context, *, email: str, ip_address: str) -> CodeRequest:
    now = context.clock.now()
    request = CodeRequest(
        email_hash=calculate_keyed_hash(context, email),
        network_hash=calculate_keyed_hash(context, get_network(ip_address)),
        requested_at=now,
    )
    async with context.database.begin() as session:
        await acquire_transaction_lock(session, request.email_hash)
        await acquire_transaction_lock(session, request.network_hash)
        check_email_lock(await session.get(SignInCode, request.email_hash), now)
        is_same_email = col(CodeRequest.email_hash) == request.email_hash
        await _check_limit(session, is_same_email, MAX_REQUESTS_PER_EMAIL, now)
        is_same_network = col(CodeRequest.network_hash) == request.network_hash
        await _check_limit(session, is_same_network, context.settings.code_requests_per_ip, now)
        session.add(request)
    return request


async def _check_limit(
    session: AsyncSession, condition: ColumnElement[bool], limit: int, now: datetime
) -> None:
    blocking_request_time = await session.scalar(
        select(CodeRequest.requested_at)
        .where(condition, CodeRequest.requested_at > now - REQUEST_WINDOW)
        .order_by(col(CodeRequest.requested_at).desc())
        .offset(limit - 1)
        .limit(1)
    )
    if blocking_request_time is not None:
        raise TooManyCodeRequestsError(
            f"the limit is {limit} code requests in {REQUEST_WINDOW}",
            retry_after_seconds=math.ceil((blocking_request_time + REQUEST_WINDOW - now).total_seconds()),
        )
