"""Measures the intent classifier. Usage: python -m tests.assistant.evaluation [--test-sets]

Without the option, it cross-validates on the training sentences and lists the misclassified ones,
for tuning. With it, it prints only the rates on the test sets, which are for reporting.
"""

import sys
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

from sklearn.model_selection import StratifiedKFold

from shiftline.assistant.intents.classifier import classify_text
from shiftline.assistant.intents.labels import (
    DATA_DIRECTORY,
    Intent,
    LabelledSentence,
    read_sentences,
    read_training_sentences,
)
from shiftline.assistant.intents.model import IntentModel
from shiftline.assistant.intents.training import train_model
from shiftline.assistant.text import HAN_PATTERN

TEST_SET_PATHS = sorted(Path(__file__).parent.glob("*/*.txt"))
HELD_OUT_PATHS = [path for path in TEST_SET_PATHS if path.parent.name == "held_out"]
APP_TITLES = ["Canteen menu", "Safety handbook", "員工餐廳菜單", "安全手冊"]
FOLD_COUNT = 8


@dataclass(frozen=True)
class Prediction:
    sentence: LabelledSentence
    intent: Intent

    @property
    def is_unrelated(self) -> bool:
        return self.sentence.intent is Intent.SHOW_HELP

    @property
    def is_correct(self) -> bool:
        """`clarifyIntent` is correct for an unrelated sentence, and incorrect for any other."""
        is_rejected = self.is_unrelated and self.intent is Intent.CLARIFY_INTENT
        return is_rejected or self.intent is self.sentence.intent


def predict_intents(model: IntentModel, sentences: Sequence[LabelledSentence]) -> list[Prediction]:
    return [
        Prediction(sentence, classify_text(model, sentence.text, APP_TITLES).intent)
        for sentence in sentences
    ]


def get_set_name(path: Path) -> str:
    return f"{path.parent.name}/{path.stem}"


def list_outcomes(predictions: Sequence[Prediction], *, unrelated: bool) -> list[bool]:
    return [item.is_correct for item in predictions if item.is_unrelated is unrelated]


def cross_validate() -> list[Prediction]:
    sentences = read_training_sentences()
    folds = StratifiedKFold(FOLD_COUNT, shuffle=True, random_state=0)
    predictions = []
    intents = [sentence.intent for sentence in sentences]
    for training_indexes, test_indexes in folds.split(sentences, intents):
        model = train_model([sentences[index] for index in training_indexes])
        predictions += predict_intents(model, [sentences[index] for index in test_indexes])
    ambiguous = read_sentences(DATA_DIRECTORY / "ambiguous.txt")
    return [item for item in predictions if item.sentence not in ambiguous]


def print_rates(name: str, predictions: Sequence[Prediction]) -> None:
    for label, unrelated in (("intents correct", False), ("unrelated rejected", True)):
        outcomes = list_outcomes(predictions, unrelated=unrelated)
        rate = sum(outcomes) / len(outcomes)
        print(f"{name:<22}{label:<20}{rate:>7.1%}  {sum(outcomes)}/{len(outcomes)}")


def main() -> None:
    if "--test-sets" in sys.argv:
        model = train_model(read_training_sentences())
        for path in TEST_SET_PATHS:
            print_rates(get_set_name(path), predict_intents(model, read_sentences(path)))
        return
    predictions = cross_validate()
    for item in predictions:
        if not item.is_correct:
            print(f"{item.sentence.intent} -> {item.intent}: {item.sentence.text}")
    chinese = [item for item in predictions if HAN_PATTERN.search(item.sentence.text)]
    print_rates("en", [item for item in predictions if item not in chinese])
    print_rates("zh-Hant", chinese)


if __name__ == "__main__":
    main()
