"""An SMTP server that prints each message and keeps each recipient's latest one for `mailbox.ts`."""

import os
import signal
from email import message_from_bytes, policy
from pathlib import Path
from urllib.parse import quote

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

STOP_SIGNALS = {signal.SIGINT, signal.SIGTERM}
STARTUP_TIMEOUT_SECONDS = 60
# With these characters left unescaped, `quote` equals JavaScript's encodeURIComponent.
UNESCAPED_CHARACTERS = "!'()*"


class MailboxHandler:
    def __init__(self, mail_directory: Path) -> None:
        self.mail_directory = mail_directory

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:
        message = message_from_bytes(envelope.original_content, policy=policy.default)
        text = f"{message['Subject']}\n{message.get_body(['plain']).get_content()}"
        for recipient in envelope.rcpt_tos:
            print(f"To {recipient}: {text}", flush=True)
            file_name = f"{quote(recipient.lower(), safe=UNESCAPED_CHARACTERS)}.txt"
            (self.mail_directory / file_name).write_text(text, encoding="utf-8")
        return "250 OK"


def main() -> None:
    mail_directory = Path(os.environ["MAIL_DIRECTORY"])
    mail_directory.mkdir(parents=True, exist_ok=True)
    controller = Controller(
        MailboxHandler(mail_directory),
        hostname="127.0.0.1",
        port=int(os.environ["SMTP_PORT"]),
        server_hostname="localhost",
        ready_timeout=STARTUP_TIMEOUT_SECONDS,
    )
    signal.pthread_sigmask(signal.SIG_BLOCK, STOP_SIGNALS)
    controller.start()
    signal.sigwait(STOP_SIGNALS)
    controller.stop()


if __name__ == "__main__":
    main()
