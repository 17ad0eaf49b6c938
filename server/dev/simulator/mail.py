from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.simulator.state import SimulatedMail, SimulatorState


class MailRecorder:
    def __init__(self, state: SimulatorState) -> None:
        self.state = state

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.content, policy=policy.default)
        self.state.mail.append(
            SimulatedMail(
                recipient=envelope.rcpt_tos[0],
                subject=str(message["Subject"]),
                body=message.get_content(),
            )
        )
        return "250 OK"


def start_smtp_server(state: SimulatorState, port: int) -> Controller:
    controller = Controller(MailRecorder(state), hostname="127.0.0.1", port=port)
    controller.start()
    return controller
