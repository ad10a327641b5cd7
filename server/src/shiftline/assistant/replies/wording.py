"""Formats reply texts, dates and durations in one language and time zone."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime
from typing import NamedTuple

from shiftline.assistant.dates.days import DateRange
from shiftline.employees.models import Company, Language


class Text(NamedTuple):
    """A `str.format` template in each language."""

    english: str
    chinese: str


DATE = Text("{day:%a} {day.day} {day:%b}", "{day.month}月{day.day}日（週{weekday}）")
DATE_WITH_YEAR = Text("{date} {day.year}", "{day.year}年{date}")
DATE_RANGE = Text("{first} to {last}", "{first}至{last}")
SINGLE_DAY = Text("1 day", "1 天")
DAYS = Text("{count} days", "{count} 天")
HOURS = Text("{count} h", "{count} 小時")
MINUTES = Text("{count} min", "{count} 分鐘")
LIST_SEPARATOR = Text(", ", "、")
SENTENCE_SEPARATOR = Text(" ", "")


@dataclass(frozen=True)
class Wording:
    language: Language
    company: Company
    current_year: int

    def render(self, text: Text, **values: object) -> str:
        template = text.english if self.language is Language.ENGLISH else text.chinese
        return template.format(**values)

    def join_items(self, items: Iterable[str]) -> str:
        return self.render(LIST_SEPARATOR).join(items)

    def join_sentences(self, sentences: Iterable[str]) -> str:
        return self.render(SENTENCE_SEPARATOR).join(sentences)

    def format_date(self, day: date) -> str:
        text = self.render(DATE, day=day, weekday="一二三四五六日"[day.weekday()])
        if day.year == self.current_year:
            return text
        return self.render(DATE_WITH_YEAR, date=text, day=day)

    def format_dates(self, dates: DateRange) -> str:
        first, last = self.format_date(dates.first), self.format_date(dates.last)
        return first if dates.day_count == 1 else self.render(DATE_RANGE, first=first, last=last)

    def format_time(self, instant: datetime) -> str:
        return f"{instant.astimezone(self.company.zone):%H:%M}"

    def format_times(self, start: datetime, end: datetime) -> str:
        return f"{self.format_time(start)}–{self.format_time(end)}"

    def format_days(self, count: int) -> str:
        return self.render(SINGLE_DAY if count == 1 else DAYS, count=count)

    def format_duration(self, total_minutes: int) -> str:
        hours, minutes = divmod(total_minutes, 60)
        parts = [self.render(HOURS, count=hours)] if hours or not minutes else []
        if minutes:
            parts.append(self.render(MINUTES, count=minutes))
        return " ".join(parts)

    def format_leave_time(self, total_minutes: int) -> str:
        """Format as the company's standard days, and the remainder as hours."""
        days, minutes = divmod(max(total_minutes, 0), self.company.standard_day_minutes)
        parts = [self.format_days(days)] if days or not minutes else []
        if minutes:
            parts.append(self.format_duration(minutes))
        return " ".join(parts)
