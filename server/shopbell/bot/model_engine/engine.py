from dataclasses import replace

from shopbell.bot.context import ReplyContext
from shopbell.bot.draft import ReplyDraft, join_paragraphs
from shopbell.bot.keywords import extract_keywords
from shopbell.bot.language.labels import Intent
from shopbell.bot.language.lexicon import load_lexicon
from shopbell.bot.model_engine.business_data import BusinessData
from shopbell.bot.model_engine.encoding import TokenBudget, encode_data, estimate_tokens
from shopbell.bot.model_engine.output import extract_reply_text, is_empty_reply
from shopbell.bot.model_engine.prompt import build_prompt
from shopbell.bot.model_engine.requirements import has_localized_disclosure
from shopbell.bot.model_engine.sources import rank_sources
from shopbell.bot.model_engine.tool_registry import execute_tool_call, get_available_tools
from shopbell.bot.tools import BotTools
from shopbell.bot.validation.claims import has_handoff_statement
from shopbell.bot.validation.replies import validate_reply
from shopbell.core.sentences import has_question_mark, split_sentences
from shopbell.core.settings import Settings
from shopbell.integrations.model_server import (
    Deadline,
    ModelClient,
    ModelError,
    ModelFailure,
    build_assistant_message,
    build_tool_message,
)
from shopbell.models.conversation import AttentionReason
from shopbell.models.message_details import EngineName
from shopbell.services.words import split_words

MAX_MODEL_CALLS = 5
MAX_TOOL_CALLS_PER_STEP = 5
MAX_INVALID_OUTPUTS = 2
# Shares of the context that the output leaves. The remainder is for the model's own tool calls.
PROMPT_SHARE = 0.7
TOOL_RESULT_SHARE = 0.2


class ModelReplyEngine:
    def __init__(self, client: ModelClient, settings: Settings) -> None:
        self.client = client
        self.settings = settings

    def generate_reply(self, context: ReplyContext, tools: BotTools) -> ReplyDraft:
        """Return a validated draft, or raise ModelError or ReplyRejectedError."""
        data = BusinessData(tools)
        text = self.run_tool_loop(context, data)
        draft = tools.build_draft(text, EngineName.MODEL)
        if not draft.needs_attention and has_handoff_statement(text, context.language):
            tools.request_handoff(infer_handoff_reason(context), context.customer_text)
            draft = tools.build_draft(text, EngineName.MODEL)
        validate_reply(draft, context, data.evidence)

        disclosure = context.disclosure if has_localized_disclosure(context) else ""
        text = join_paragraphs(text, disclosure, *data.rendered_texts.values())
        return replace(draft, text=text, sources=rank_sources(text, data))

    def run_tool_loop(self, context: ReplyContext, data: BusinessData) -> str:
        deadline = Deadline(self.settings.model_deadline_seconds)
        definitions = [tool.build_definition() for tool in get_available_tools(data.tools).values()]
        input_tokens = self.settings.model_context_tokens - self.settings.model_max_output_tokens
        prompt_tokens = int(PROMPT_SHARE * input_tokens) - estimate_tokens(definitions)
        result_budget = TokenBudget(int(TOOL_RESULT_SHARE * input_tokens))
        messages = build_prompt(context, data, prompt_tokens)

        invalid_output_count = 0
        for call_number in range(1, MAX_MODEL_CALLS + 1):
            # Omitting the tools is the only portable way to require text.
            offered_tools = definitions if call_number < MAX_MODEL_CALLS else []
            completion = self.client.create_completion(messages, deadline, offered_tools)
            if tool_calls := completion.tool_calls[:MAX_TOOL_CALLS_PER_STEP]:
                messages.append(build_assistant_message("", tool_calls))
                for call in tool_calls:
                    result = execute_tool_call(call, data, result_budget)
                    messages.append(build_tool_message(call, encode_data(result)))
                if data.rendered_texts and not has_question(context):
                    return ""
            elif data.rendered_texts and is_empty_reply(completion):
                return ""
            elif text := extract_reply_text(completion):
                return text
            else:
                invalid_output_count += 1
                if invalid_output_count == MAX_INVALID_OUTPUTS:
                    raise ModelError(ModelFailure.INVALID_OUTPUT, "content is not a chat message")
        raise ModelError(ModelFailure.STEP_LIMIT, f"no reply after {MAX_MODEL_CALLS} model calls")


def has_question(context: ReplyContext) -> bool:
    return any(map(has_question_mark, split_sentences(context.customer_text)))


def infer_handoff_reason(context: ReplyContext) -> AttentionReason:
    intents = load_lexicon(context.language).find_intents(split_words(context.customer_text))
    has_subject = bool(extract_keywords(context.customer_text, context.language))
    if Intent.PERSON in intents and (Intent.TALK in intents or not has_subject):
        return AttentionReason.PERSON_REQUESTED
    return AttentionReason.COMPLAINT if Intent.COMPLAINT in intents else AttentionReason.UNSURE
