from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate
from typing import Protocol
from uuid import UUID

import aiosmtplib

from mizan.core.settings import ProductionSettings

SMTP_TIMEOUT_SECONDS = 15


@dataclass(frozen=True)
class Email:
    id: UUID
    recipient: str
    subject: str
    text: str
    html: str


class RecipientRejectedError(Exception):
    """The mail server refuses the address permanently, so a retry cannot succeed."""


class EmailSender(Protocol):
    async def send_email(self, email: Email) -> None: ...


class SmtpEmailSender:
    def __init__(self, settings: ProductionSettings) -> None:
        self._settings = settings

    def build_message(self, email: Email) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.email_from
        message["To"] = email.recipient
        message["Reply-To"] = self._settings.support_email
        message["Subject"] = email.subject
        message["Date"] = formatdate()
        # The same on a retry, which lets the recipient's mail service discard a duplicate.
        message["Message-ID"] = f"<{email.id}@{message['From'].addresses[0].domain}>"
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(email.text, cte="base64")
        message.add_alternative(email.html, subtype="html", cte="base64")
        return message

    async def send_email(self, email: Email) -> None:
        settings = self._settings
        try:
            await aiosmtplib.send(
                self.build_message(email),
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except aiosmtplib.SMTPRecipientsRefused as error:
            if all(recipient.code >= 500 for recipient in error.recipients):
                raise RecipientRejectedError(f"the recipient of email id={email.id} is refused") from None
            raise
