"""Trains the intent model. Usage: python -m shiftline.assistant.intents.training OUTPUT_PATH"""

import os
import sys
from operator import itemgetter
from pathlib import Path

import numpy as np
from sklearn.feature_extraction.text import TfidfVectorizer
from sklearn.linear_model import LogisticRegression
from sklearn.pipeline import FeatureUnion, Pipeline, make_pipeline

from shiftline.assistant.intents.features import (
    TERM_TYPES,
    build_domain_vocabulary,
    extract_terms,
    prepare_text,
)
from shiftline.assistant.intents.labels import Intent, LabelledSentence, read_training_sentences
from shiftline.assistant.intents.model import IntentModel, write_model

# Chosen by cross-validation on the training sentences.
_INVERSE_REGULARIZATION = 60
# At full scale the few keyword terms outweigh the words, and a sentence with none gets `showHelp`.
_TERM_TYPE_SCALES = {"word": 1.0, "character": 1.0, "keyword": 0.5}


def fit_pipeline(sentences: list[LabelledSentence], vocabulary: frozenset[str]) -> Pipeline:
    vectorizers = [
        (term_type, TfidfVectorizer(analyzer=itemgetter(term_type), binary=True))
        for term_type in TERM_TYPES
    ]
    classifier = LogisticRegression(
        C=_INVERSE_REGULARIZATION, class_weight="balanced", max_iter=300
    )
    union = FeatureUnion(vectorizers, transformer_weights=_TERM_TYPE_SCALES)
    return make_pipeline(union, classifier).fit(
        [extract_terms(prepare_text(sentence.text), vocabulary) for sentence in sentences],
        [sentence.intent.value for sentence in sentences],
    )


def export_model(pipeline: Pipeline, vocabulary: frozenset[str]) -> IntentModel:
    union, classifier = pipeline[0], pipeline[1]
    idf = np.concatenate([vectorizer.idf_ for _, vectorizer in union.transformer_list])
    terms = union.get_feature_names_out()
    scales = [_TERM_TYPE_SCALES[term.partition("__")[0]] for term in terms]
    return IntentModel(
        intents=[Intent(value) for value in classifier.classes_],
        vocabulary=vocabulary,
        term_indexes={term: index for index, term in enumerate(terms)},
        idf=idf.astype(np.float32),
        weights=(classifier.coef_ * scales).T.astype(np.float32),
        intercepts=classifier.intercept_.astype(np.float32),
    )


def train_model(sentences: list[LabelledSentence]) -> IntentModel:
    vocabulary = build_domain_vocabulary(sentences)
    return export_model(fit_pipeline(sentences, vocabulary), vocabulary)


def create_model_file(output_path: Path) -> None:
    """Write the model to `output_path` atomically, so that no worker reads a partial file."""
    model = train_model(read_training_sentences())
    output_path.parent.mkdir(parents=True, exist_ok=True)
    partial_path = output_path.with_suffix(f".{os.getpid()}.partial")
    with partial_path.open("wb") as file:
        write_model(model, file)
    partial_path.replace(output_path)


if __name__ == "__main__":
    create_model_file(Path(sys.argv[1]))
