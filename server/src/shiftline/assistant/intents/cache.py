"""Loads the intent model from disk, and trains it in a child process when it is missing."""

import hashlib
import os
import subprocess
import sys
import threading
from functools import cache
from pathlib import Path

from shiftline.assistant.intents.model import IntentModel, read_model

_TRAINING_TIMEOUT_SECONDS = 300
_PACKAGE_DIRECTORY = Path(__file__).parents[1]
_MODEL_SOURCES = ("text.py", "spelling.py", "dates/*.py", "intents/*.py", "intents/data/*")

_lock = threading.Lock()


def _hash_sources() -> str:
    """Hash every file that affects the model, so that a change to one causes retraining."""
    paths = sorted(path for pattern in _MODEL_SOURCES for path in _PACKAGE_DIRECTORY.glob(pattern))
    return hashlib.sha256(b"".join(path.read_bytes() for path in paths)).hexdigest()[:16]


def _run_training(output_path: Path) -> None:
    """Wait for a child process, which under gevent leaves the worker free for other requests."""
    subprocess.run(
        [sys.executable, "-m", "shiftline.assistant.intents.training", str(output_path)],
        env={**os.environ, "OMP_NUM_THREADS": "1", "OPENBLAS_NUM_THREADS": "1"},
        check=True,
        timeout=_TRAINING_TIMEOUT_SECONDS,
    )


@cache
def _load_model(cache_directory: Path) -> IntentModel:
    path = cache_directory / f"intent-model-{_hash_sources()}.npz"
    if not path.exists():
        _run_training(path)
    return read_model(path)


def get_intent_model(cache_directory: Path) -> IntentModel:
    """Return the model. The first call can take seconds: hold no database connection."""
    with _lock:
        return _load_model(cache_directory)
