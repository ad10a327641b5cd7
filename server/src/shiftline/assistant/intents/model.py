"""A trained model, evaluated with NumPy alone: importing scikit-learn costs a worker 80 MB."""

from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO

import numpy as np
from numpy.typing import NDArray

from shiftline.assistant.intents.features import extract_terms
from shiftline.assistant.intents.labels import Intent


@dataclass(frozen=True)
class IntentModel:
    """`term_indexes` maps "type__term" to its index in `idf` and its row in `weights`."""

    intents: list[Intent]
    vocabulary: frozenset[str]
    term_indexes: dict[str, int]
    idf: NDArray[np.float32]
    weights: NDArray[np.float32]
    intercepts: NDArray[np.float32]

    def predict_probabilities(self, prepared_text: str) -> dict[Intent, float]:
        """Compute what the pipeline's `predict_proba` does: binary TF-IDF, L2 norm, softmax."""
        scores = self.intercepts.astype(np.float64)
        for term_type, terms in extract_terms(prepared_text, self.vocabulary).items():
            keys = {f"{term_type}__{term}" for term in terms}
            indexes = [self.term_indexes[key] for key in keys if key in self.term_indexes]
            if indexes:
                values = self.idf[indexes]
                scores += values @ self.weights[indexes] / np.linalg.norm(values)
        exponentials = np.exp(scores - scores.max())
        return dict(zip(self.intents, (exponentials / exponentials.sum()).tolist(), strict=True))


def write_model(model: IntentModel, file: BinaryIO) -> None:
    np.savez(
        file,
        intents=np.array(model.intents),
        vocabulary=np.array(sorted(model.vocabulary)),
        terms=np.array("\n".join(model.term_indexes)),
        idf=model.idf,
        weights=model.weights,
        intercepts=model.intercepts,
    )


def read_model(path: Path) -> IntentModel:
    with np.load(path) as arrays:
        terms = str(arrays["terms"]).split("\n")
        return IntentModel(
            intents=[Intent(value) for value in arrays["intents"]],
            vocabulary=frozenset(arrays["vocabulary"].tolist()),
            term_indexes={term: index for index, term in enumerate(terms)},
            idf=arrays["idf"],
            weights=arrays["weights"],
            intercepts=arrays["intercepts"],
        )
