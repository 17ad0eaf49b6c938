"""What a model's reply may state: the business's data that the model was shown."""

from dataclasses import dataclass, field

from shopbell.bot.retrieval.products import ProductInfo
from shopbell.core.sentences import has_question_mark, split_sentences


@dataclass
class Evidence:
    """Never holds a customer's text, or an earlier bot reply, which can quote one."""

    texts: list[str] = field(default_factory=list)
    products: list[ProductInfo] = field(default_factory=list)

    def join_statements(self) -> str:
        """Omit questions: an entry titled "Can I get 50% off?" grants no discount."""
        return "\n".join(
            "".join(
                sentence for sentence in split_sentences(text) if not has_question_mark(sentence)
            )
            for text in self.texts
        )
