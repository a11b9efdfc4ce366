import asyncio
import email
import email.policy
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from dev.processes import HOST
from system_tests.support.waiting import WAIT_TIMEOUT_SECONDS, wait_until


class MailServer:
    """An SMTP server in a thread of the test process."""

    def __init__(self, *, port):
        self.port = port
        self.messages = []
        self.is_stalling = False
        self.stalled_recipients = []

    def start_listening(self):
        self.controller = Controller(
            self, HOST, self.port, server_hostname=HOST, ready_timeout=WAIT_TIMEOUT_SECONDS
        )
        self.controller.start()

    def stop_listening(self):
        self.controller.stop()

    @contextmanager
    def refuse_connections(self):
        self.stop_listening()
        try:
            yield
        finally:
            self.start_listening()

    @contextmanager
    def stall_deliveries(self):
        """A message that arrives in the block gets no reply, and is never delivered."""
        self.is_stalling = True
        try:
            yield
        finally:
            self.is_stalling = False

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook)
        if self.is_stalling:
            self.stalled_recipients += envelope.rcpt_tos
            await asyncio.Event().wait()
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        self.messages.append(message)
        return "250 OK"

    def list_messages(self, recipient):
        return [message for message in self.messages if message["To"] == recipient]

    def wait_for_message(self, recipient):
        return wait_until(lambda: self.list_messages(recipient))[0]
