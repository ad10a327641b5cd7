"""Measures the classifier on labelled sentences."""

from collections.abc import Sequence
from dataclasses import dataclass

from shiftline.assistant.intents.classifier import classify_text
from shiftline.assistant.intents.labels import Intent, LabelledSentence
from shiftline.assistant.intents.model import IntentModel


@dataclass(frozen=True)
class Rate:
    hit_count: int
    total_count: int

    @property
    def fraction(self) -> float:
        return self.hit_count / self.total_count

    def __str__(self) -> str:
        return f"{self.fraction:.1%} ({self.hit_count}/{self.total_count})"


@dataclass(frozen=True)
class Evaluation:
    """`accuracy` counts `clarifyIntent` as a miss; `rejection` counts it as a hit."""

    accuracy: Rate
    rejection: Rate


def evaluate_model(
    model: IntentModel, sentences: Sequence[LabelledSentence], app_titles: Sequence[str] = ()
) -> Evaluation:
    supported: list[bool] = []
    unrelated: list[bool] = []
    for sentence in sentences:
        predicted = classify_text(model, sentence.text, app_titles).intent
        if sentence.intent is Intent.SHOW_HELP:
            unrelated.append(predicted in (Intent.SHOW_HELP, Intent.CLARIFY_INTENT))
        else:
            supported.append(predicted is sentence.intent)
    return Evaluation(Rate(sum(supported), len(supported)), Rate(sum(unrelated), len(unrelated)))
