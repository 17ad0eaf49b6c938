"""What this one reply has to obey. It varies, so it comes last in the prompt."""

from babel import Locale

from shopbell.bot.content_rules import ContentRules
from shopbell.bot.context import ReplyContext


def has_localized_disclosure(context: ReplyContext) -> bool:
    return context.localizer.template_language == context.language


def list_requirements(context: ReplyContext) -> list[str]:
    language_name = Locale("en").languages.get(context.language, context.language)
    name = context.localizer.first_name
    rules = ContentRules(context)
    requirements = {
        f"It is {context.local_time:%A, %Y-%m-%d, %H:%M} at the business.": True,
        f"The customer's name is {name}. Use it in your first reply, and rarely after.": bool(name),
        "The customer's name is unknown. Use none.": not name,
        "The chat is under way, so do not greet again.": bool(context.history),
        "Say briefly that you are the business's virtual assistant.": (
            bool(context.disclosure) and not has_localized_disclosure(context)
        ),
        "This is a public comment. Write one or two short sentences, with no personal details.": (
            context.is_public
        ),
        "The customer cannot write back, so ask no question.": (
            context.capabilities.accepts_single_answer
        ),
        "The question is about the marketplace listing in `products`.": context.listing is not None,
        f"Use at most {context.capabilities.text_limit} characters.": rules.is_single_message,
        "Include no link.": not context.capabilities.allows_links,
        "Include no phone number, address or other contact detail.": (
            not rules.allows_contact_details
        ),
        "Give no payment instructions.": not rules.allows_payment_details,
        f"Write in {language_name}, unless the customer's new messages are clearly in another "
        "language. Then write in that one.": True,
    }
    return [requirement for requirement, applies in requirements.items() if applies]
