"""The base of every request and response schema, and the bounded types for input fields."""

from datetime import UTC, date, datetime
from typing import Annotated, Self

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

MIN_YEAR = 2000
MAX_YEAR = 2099


class Schema(BaseModel):
    """Give a response field no default: a default makes it optional in the generated types."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )

    @classmethod
    def from_fields(cls, **fields: object) -> Self:
        """Faster than the constructor, which first tries the alias of each nested attribute."""
        return cls.model_validate(fields, by_alias=False, by_name=True)


def reject_nul_character(text: str) -> str:
    """PostgreSQL cannot store U+0000 in a text column."""
    if "\x00" in text:
        raise PydanticCustomError("nul_character", "Text must not contain a NUL character")
    return text


def check_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise PydanticCustomError(
            "year_out_of_range",
            "Year must be between {min_year} and {max_year}",
            {"min_year": MIN_YEAR, "max_year": MAX_YEAR},
        )
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


NoNul = AfterValidator(reject_nul_character)

# Another limit is declared the same way: Annotated[str, StringConstraints(...), NoNul].
ShortText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100), NoNul
]
LongText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=1000), NoNul
]
SearchText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=100), NoNul]

CalendarDate = Annotated[date, AfterValidator(check_year)]
Timestamp = Annotated[AwareDatetime, AfterValidator(check_year), AfterValidator(convert_to_utc)]
Month = Annotated[str, StringConstraints(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$")]
