"""The intents, and the file format of labelled sentences."""

from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"


class Intent(StrEnum):
    REQUEST_STATUS = "requestStatus"
    LEAVE_BALANCE = "leaveBalance"
    NEXT_HOLIDAY = "nextHoliday"
    SHIFT_LOOKUP = "shiftLookup"
    CLOCK_STATUS = "clockStatus"
    ATTENDANCE_SUMMARY = "attendanceSummary"
    PENDING_APPROVALS = "pendingApprovals"
    DRAFT_LEAVE = "draftLeave"
    DRAFT_OVERTIME = "draftOvertime"
    DRAFT_MISSED_PUNCH = "draftMissedPunch"
    WITHDRAW_REQUEST = "withdrawRequest"
    DRAFT_PUNCH = "draftPunch"
    OPEN_APP = "openApp"
    CLARIFY_INTENT = "clarifyIntent"
    SHOW_HELP = "showHelp"


@dataclass(frozen=True)
class LabelledSentence:
    text: str
    intent: Intent


def read_sentences(path: Path) -> list[LabelledSentence]:
    """Read one sentence a line, labelled by the last `[intent]` header. `#` starts a comment."""
    sentences = []
    intent = Intent.SHOW_HELP
    for line in path.read_text(encoding="utf-8").splitlines():
        if line.startswith("["):
            intent = Intent(line.strip("[]"))
        elif line and not line.startswith("#"):
            sentences.append(LabelledSentence(line, intent))
    return sentences


def read_training_sentences() -> list[LabelledSentence]:
    paths = sorted(DATA_DIRECTORY.glob("*.txt"))
    return [sentence for path in paths for sentence in read_sentences(path)]
