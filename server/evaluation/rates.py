from collections.abc import Iterable

from benchmarks.measurement import Measurement
from shopbell.bot.draft import ReplyDraft
from shopbell.integrations.container import get_integrations


def measure_rate(
    name: str, outcomes: Iterable[bool], minimum: float | None = None, maximum: float | None = None
) -> list[Measurement]:
    """Return the percentage of true `outcomes`, or nothing if there are none."""
    values = list(outcomes)
    if not values:
        return []
    percentage = 100 * sum(values) / len(values)
    return [Measurement(f"{name} (n={len(values)})", percentage, "%", maximum, minimum)]


def measure_fallbacks(drafts: Iterable[ReplyDraft]) -> list[Measurement]:
    """Show how much of a model's score is really the built-in engine's."""
    if not get_integrations().model_client.is_configured:
        return []
    outcomes = (draft.fallback_reason is not None for draft in drafts)
    return measure_rate("answered by the built-in engine instead", outcomes)
