import subprocess
import sys
from pathlib import Path
from statistics import mean

import pytest

from shiftline.assistant.intents.classifier import classify_text
from shiftline.assistant.intents.features import (
    build_domain_vocabulary,
    extract_terms,
    prepare_text,
)
from shiftline.assistant.intents.labels import Intent, read_sentences, read_training_sentences
from shiftline.assistant.intents.model import IntentModel
from shiftline.assistant.intents.training import export_model, fit_pipeline
from tests.assistant.evaluation import HELD_OUT_PATHS, get_set_name, list_outcomes, predict_intents

for_each_language = pytest.mark.parametrize("path", HELD_OUT_PATHS, ids=get_set_name)


@for_each_language
def test_held_out_accuracy_is_at_least_93_percent(model: IntentModel, path: Path) -> None:
    predictions = predict_intents(model, read_sentences(path))

    assert mean(list_outcomes(predictions, unrelated=False)) >= 0.93


@for_each_language
def test_held_out_rejection_is_at_least_97_percent(model: IntentModel, path: Path) -> None:
    predictions = predict_intents(model, read_sentences(path))

    assert mean(list_outcomes(predictions, unrelated=True)) >= 0.97


@for_each_language
def test_held_out_set_covers_every_intent(path: Path) -> None:
    intents = {sentence.intent for sentence in read_sentences(path)}

    assert intents == set(Intent) - {Intent.CLARIFY_INTENT}


@for_each_language
def test_no_held_out_sentence_is_in_the_training_data(path: Path) -> None:
    held_out = read_sentences(path)
    training_texts = {prepare_text(sentence.text) for sentence in read_training_sentences()}

    assert training_texts.isdisjoint(prepare_text(sentence.text) for sentence in held_out)


def test_exported_model_predicts_the_probabilities_of_the_pipeline() -> None:
    sentences = read_training_sentences()[::10]
    vocabulary = build_domain_vocabulary(sentences)
    pipeline = fit_pipeline(sentences, vocabulary)
    text = prepare_text("Can I take Friday off for a kayak trip?")

    probabilities = export_model(pipeline, vocabulary).predict_probabilities(text)

    assert list(probabilities.values()) == pytest.approx(
        pipeline.predict_proba([extract_terms(text, vocabulary)])[0], abs=1e-5
    )


@pytest.mark.parametrize(
    ("text", "expected"),
    [("open overtime", Intent.OPEN_APP), ("overtime tonight until 9", Intent.DRAFT_OVERTIME)],
)
def test_app_title_does_not_hide_an_intent(model: IntentModel, text: str, expected: Intent) -> None:
    assert classify_text(model, text, ["Overtime"]).intent is expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("did my manager say yes", Intent.REQUEST_STATUS), ("did my aunt say yes", Intent.SHOW_HELP)],
)
def test_sentence_without_a_workplace_keyword_is_classified_by_its_words(
    model: IntentModel, text: str, expected: Intent
) -> None:
    assert classify_text(model, text).intent is expected


def test_application_does_not_import_scikit_learn() -> None:
    script = "import sys, shiftline.app; sys.exit('sklearn' in sys.modules)"

    assert subprocess.run([sys.executable, "-c", script], check=False).returncode == 0
