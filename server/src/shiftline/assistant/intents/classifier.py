"""Decides between one intent, a choice of intents and the help reply."""

from collections.abc import Iterable
from dataclasses import dataclass

from shiftline.assistant.intents.features import APP_PLACEHOLDER, prepare_text
from shiftline.assistant.intents.keywords import has_keyword, has_workplace_keyword
from shiftline.assistant.intents.labels import Intent
from shiftline.assistant.intents.model import IntentModel
from shiftline.assistant.text import compile_title, normalize_text

# Chosen by cross-validation on the training sentences.
_MINIMUM_CONFIDENCE = 0.4
# A sentence with no workplace keyword is more often unrelated, so it needs more evidence.
_MINIMUM_CONFIDENCE_WITHOUT_KEYWORD = 0.7
_MINIMUM_THIRD_CHOICE_PROBABILITY = 0.1
# Scales the odds of `showHelp` for a sentence with a term such as "PTO".
_UNAMBIGUOUS_HELP_FACTOR = 0.2


@dataclass(frozen=True)
class Classification:
    """`choices` holds two or three intents for `clarifyIntent`, and is empty otherwise."""

    intent: Intent
    choices: tuple[Intent, ...] = ()


def _mask_app_titles(text: str, app_titles: Iterable[str]) -> str:
    """A title such as "Overtime" is masked only after "open", or it would hide that intent."""
    masked = normalize_text(text)
    for title in app_titles:
        if has_keyword(masked, "navigation") or not has_workplace_keyword(normalize_text(title)):
            masked = compile_title(title).sub(APP_PLACEHOLDER, masked)
    return masked


def _predict_probabilities(model: IntentModel, prepared_text: str) -> dict[Intent, float]:
    weights = model.predict_probabilities(prepared_text)
    if has_keyword(prepared_text, "unambiguous"):
        weights[Intent.SHOW_HELP] *= _UNAMBIGUOUS_HELP_FACTOR
    total = sum(weights.values())
    return {intent: weight / total for intent, weight in weights.items()}


def classify_text(model: IntentModel, text: str, app_titles: Iterable[str] = ()) -> Classification:
    """Classify `text`. `app_titles` are the distributed apps, which training cannot know."""
    prepared = prepare_text(_mask_app_titles(text, app_titles))
    minimum_confidence = (
        _MINIMUM_CONFIDENCE
        if has_workplace_keyword(prepared)
        else _MINIMUM_CONFIDENCE_WITHOUT_KEYWORD
    )
    probabilities = _predict_probabilities(model, prepared)
    ranking = sorted(probabilities, key=probabilities.__getitem__, reverse=True)
    if ranking[0] is Intent.SHOW_HELP or probabilities[ranking[0]] >= minimum_confidence:
        return Classification(ranking[0])
    first, second, third, *_ = (intent for intent in ranking if intent is not Intent.SHOW_HELP)
    has_third = probabilities[third] >= _MINIMUM_THIRD_CHOICE_PROBABILITY
    return Classification(
        Intent.CLARIFY_INTENT, (first, second, third) if has_third else (first, second)
    )
