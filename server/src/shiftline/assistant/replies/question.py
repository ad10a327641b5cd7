"""The input and the output of every handler."""

import re
from dataclasses import dataclass, field
from datetime import date, datetime
from functools import cached_property
from uuid import UUID

from shiftline.apps.schemas import AppEntry
from shiftline.assistant.dates.days import DateRange, Direction
from shiftline.assistant.dates.resolver import DatePhrase, list_date_readings, resolve_date_phrase
from shiftline.assistant.dates.tokens import DayPart
from shiftline.assistant.replies.wording import Text, Wording
from shiftline.assistant.schemas import Action, AssistantChoice, AssistantLink, LinkTarget
from shiftline.assistant.spelling import correct_spelling
from shiftline.assistant.text import HAN_PATTERN, normalize_text, split_reason
from shiftline.attendance.rules.clocking import ClockState
from shiftline.attendance.rules.days import DayResult
from shiftline.attendance.service import list_days, load_clock_state
from shiftline.core.dates import get_local_date
from shiftline.employees.models import Employee, Language

NIGHT_END_HOUR = 5

LINK_LABELS: dict[LinkTarget, Text] = {
    "request": Text("View request", "查看申請"),
    "requests": Text("View my requests", "查看我的申請"),
    "approvals": Text("Review requests", "前往簽核"),
    "attendance": Text("View attendance", "查看出勤"),
}


@dataclass(frozen=True)
class Reply:
    text: str
    action: Action | None = None
    highlights: list[str] = field(default_factory=list)
    links: list[AssistantLink] = field(default_factory=list)
    choices: list[AssistantChoice] = field(default_factory=list)


@dataclass
class Question:
    actor: Employee
    text: str
    now: datetime
    apps: list[AppEntry]

    @cached_property
    def normalized_text(self) -> str:
        return correct_spelling(normalize_text(self.text))

    @property
    def reason(self) -> str:
        return split_reason(self.text)[1]

    @cached_property
    def wording(self) -> Wording:
        """A Chinese sentence gets a Chinese reply, whatever the app's language is."""
        is_chinese = HAN_PATTERN.search(self.text)
        language = Language.TRADITIONAL_CHINESE if is_chinese else self.actor.language
        return Wording(language, self.actor.company, self.calendar_date.year)

    @cached_property
    def clock_state(self) -> ClockState:
        return load_clock_state(self.actor, self.now)

    @property
    def today(self) -> date:
        """The current work date, which a night shift keeps past midnight."""
        return self.clock_state.day.date

    @property
    def calendar_date(self) -> date:
        return get_local_date(self.now, self.actor.company.zone)

    @property
    def tonight(self) -> date:
        """The work date, or the calendar date in the morning after its shift has ended."""
        shift = self.clock_state.day.shift
        is_night = self.now.astimezone(self.actor.company.zone).hour < NIGHT_END_HOUR
        is_after_shift = shift is not None and shift.end <= self.now and not is_night
        return self.calendar_date if is_after_shift else self.today

    def matches_pattern(self, pattern: re.Pattern[str]) -> bool:
        return pattern.search(self.normalized_text) is not None

    def resolve_phrase(self, direction: Direction) -> DatePhrase:
        """Resolve the main clause, or the reason clause too if the main one says nothing."""
        phrase = self._resolve_text(split_reason(self.normalized_text)[0], direction)
        if phrase == DatePhrase() and self.reason:
            return self._resolve_text(self.normalized_text, direction)
        return phrase

    def _resolve_text(self, text: str, direction: Direction) -> DatePhrase:
        phrase = resolve_date_phrase(text, self.today, direction)
        if phrase.start_part is DayPart.EVENING:
            return resolve_date_phrase(text, self.tonight, direction)
        return phrase

    def list_date_readings(self) -> list[DateRange]:
        return list_date_readings(split_reason(self.normalized_text)[0], self.today)

    def load_days(self, dates: DateRange) -> list[DayResult]:
        return list_days(self.actor, dates.first, dates.last, self.now)

    def load_day(self, day: date) -> DayResult:
        return self.load_days(DateRange(day, day))[0]

    def create_link(self, target: LinkTarget, request_id: UUID | None = None) -> AssistantLink:
        label = self.wording.render(LINK_LABELS[target])
        return AssistantLink(target=target, label=label, request_id=request_id)

    def create_example(self, sentence: Text, **values: object) -> AssistantChoice:
        text = self.wording.render(sentence, **values)
        return AssistantChoice(label=text, text=text, intent=None)
