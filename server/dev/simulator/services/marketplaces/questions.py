from abc import abstractmethod

from dev.simulator.channel import SimulatedChannel
from dev.simulator.state import SimulatedAccount, SimulatedMessage


class SimulatedQuestionChannel(SimulatedChannel):
    """Each customer message is a question. An answer names it in details["question_id"]."""

    @abstractmethod
    def publish_question(self, question: SimulatedMessage) -> None:
        """Send the webhook that reports the current state of `question`, if there is one."""

    def publish_message(self, message: SimulatedMessage) -> None:
        """What the owner writes answers the customer's latest open question."""
        if message.author == "owner":
            for question in reversed(self.list_messages(message.account, "customer")):
                if question.customer.id == message.customer.id and not self.find_answer(question):
                    message.details.setdefault("question_id", question.id)
        question_id = message.details.get("question_id", message.id)
        if question := self.find_question(message.account, question_id):
            self.publish_question(question)

    def find_question(self, account: SimulatedAccount, question_id: str) -> SimulatedMessage | None:
        questions = self.list_messages(account, "customer")
        return next((question for question in questions if question.id == question_id), None)

    def find_answer(
        self, question: SimulatedMessage, *, is_rejected: bool = False
    ) -> SimulatedMessage | None:
        for message in reversed(self.state.messages):
            is_answer = message.details.get("question_id") == question.id
            if is_answer and message.details.get("is_rejected", False) == is_rejected:
                return message
        return None

    def add_answer(self, question: SimulatedMessage, text: str) -> SimulatedMessage:
        answer = SimulatedMessage(
            account=question.account,
            customer=question.customer,
            author="api",
            text=text,
            details={"question_id": question.id},
        )
        self.state.messages.append(answer)
        self.publish_message(answer)
        return answer
