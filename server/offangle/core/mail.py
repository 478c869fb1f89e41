from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid

import aiosmtplib
import structlog

from offangle.core.errors import UnavailableError
from offangle.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 8

logger = structlog.get_logger()


async def send_mail(settings: Settings, *, recipient: str, subject: str, body: str) -> None:
    message = EmailMessage()
    message["From"] = formataddr(("Offangle", settings.mail_sender))
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=settings.mail_sender.partition("@")[2])
    message.set_content(body)
    try:
        await aiosmtplib.send(
            message,
            recipients=[recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except aiosmtplib.SMTPException as error:
        # The error's text can quote the recipient's address, so only its class is logged.
        logger.error("mail_not_sent", error=type(error).__name__)
        raise UnavailableError("mail_unavailable", "the SMTP server did not accept the message") from error
