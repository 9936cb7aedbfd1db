"""Delivery of sign-in codes."""

import logging
import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

from stagewatch.config import SmtpSettings
from stagewatch.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

# Applies to each socket operation, and is shorter than the app's 10 s request timeout.
SMTP_TIMEOUT_S = 5.0


class Mailer(Protocol):
    def send_sign_in_code(self, email: str, code: str) -> None: ...


class SmtpMailer:
    def __init__(self, settings: SmtpSettings, timeout_s: float = SMTP_TIMEOUT_S) -> None:
        self._settings = settings
        self._timeout_s = timeout_s
        # smtplib's own default context does not verify certificates.
        self._tls_context = ssl.create_default_context()

    def send_sign_in_code(self, email: str, code: str) -> None:
        settings = self._settings
        try:
            with self._open_connection() as smtp:
                if settings.smtp_security == "starttls":
                    smtp.starttls(context=self._tls_context)
                if settings.smtp_username:
                    smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
                smtp.send_message(self._create_message(email, code))
        except OSError as error:
            logger.error("SMTP delivery through %s failed: %r", settings.smtp_host, error)
            raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "SMTP delivery failed") from error

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=self._timeout_s, context=self._tls_context)
        return smtplib.SMTP(host, port, timeout=self._timeout_s)

    def _create_message(self, email: str, code: str) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.mail_from
        message["To"] = email
        message["Subject"] = f"{code} is your Stagewatch sign-in code"
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._settings.smtp_host)
        message.set_content(
            f"Your Stagewatch sign-in code is {code}.\n\n"
            "It works once and expires in 10 minutes.\n"
            "If you did not ask for it, you can ignore this email.\n"
        )
        return message
