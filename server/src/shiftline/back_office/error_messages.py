"""The user's words for each error code. A placeholder names a key of the error's `params`."""

from collections.abc import Mapping
from datetime import date
from typing import Any

from flask_babel import format_date, format_decimal, get_translations


def _(message: str) -> str:
    """Mark `message` for extraction. It is translated once its parameters are known."""
    return message


REQUIRED = _("This is required.")
INVALID = _("This value is not valid.")
NOT_A_NUMBER = _("Enter a number.")

MESSAGES = {
    # Pydantic
    "missing": REQUIRED,
    "stringTooShort": _("Use at least %(minLength)s characters."),
    "stringTooLong": _("Use at most %(maxLength)s characters."),
    "greaterThan": _("Must be more than %(gt)s."),
    "greaterThanEqual": _("Must be at least %(ge)s."),
    "lessThanEqual": _("Must be at most %(le)s."),
    "intParsing": _("Enter a whole number."),
    "floatParsing": NOT_A_NUMBER,
    "floatType": NOT_A_NUMBER,
    "literalError": _("Must be %(expected)s."),
    "extraForbidden": _("This setting does not exist. Check its spelling."),
    "jsonInvalid": _("This is not valid JSON: %(error)s."),
    "urlParsing": _("Enter a full address that starts with https://."),
    "urlScheme": _("Enter a full address that starts with https://."),
    "urlTooLong": _("Use at most %(maxLength)s characters."),
    "yearOutOfRange": _("The year must be between 2000 and 2099."),
    "rangeReversed": _("This date is before the first date."),
    "rangeTooLong": _("Choose at most %(limit)s days."),
    # Sign-in
    "invalidCredentials": _("Account or password incorrect"),
    "signInLocked": _("Too many failed attempts. Try again in 15 minutes."),
    "administratorsOnly": _("The back office is for administrators. Use the Shiftline app."),
    "currentPasswordIncorrect": _("This is not your current password."),
    "passwordUnchanged": _("Choose a password that differs from the current one."),
    "passwordMismatch": _("The two passwords differ."),
    # Employees
    "accountTaken": _("Someone already has this account."),
    "employeeNumberTaken": _("%(name)s already has this employee number."),
    "invalidAccount": _("Use only letters, digits and . _ - @ +, with no spaces."),
    "invalidEmail": _("Enter an address such as name@company.com."),
    "unknownAccount": _("Nobody has the account “%(account)s”."),
    "ambiguousName": _("Several people are named “%(name)s”. Enter the account."),
    "inactiveSupervisor": _("This supervisor is deactivated."),
    "sameSupervisor": _("Choose someone other than the current supervisor."),
    "supervisorCycle": _("These people would report to each other in a circle."),
    "lastAdministrator": _("This is the last administrator. Make someone else one first."),
    "hireAfterEnd": _("The hire date must not be after the last day."),
    # Import
    "fileTooLarge": _("The file is larger than %(limit)s MB. Split it into smaller files."),
    "tooManyRows": _("The file has more than %(limit)s rows. Split it into smaller files."),
    "workbookTooLarge": _(
        "The workbook expands to more than %(limit)s MB. Save the sheet as CSV UTF-8."
    ),
    "unsupportedWorkbook": _(
        "This is an old .xls file or has a password. Save it as .xlsx without a password."
    ),
    "damagedWorkbook": _(
        "This file is not a readable Excel workbook. Save it again as .xlsx or CSV UTF-8."
    ),
    "notUtf8": _("The file is not UTF-8 text. Save it as “CSV UTF-8” or as .xlsx."),
    "unclosedQuote": _("Row %(row)s opens a quotation mark that is never closed. Remove it."),
    "headerMissing": _(
        "No header row with an Account column was found. Start from the sample file."
    ),
    "duplicateColumn": _("The column “%(column)s” repeats an earlier one. Remove one of them."),
    "noRows": _("The file has no employees below its header."),
    "tooManyCells": _(
        "This row has more cells than the header. Put a value with a comma in quotation marks."
    ),
    "damagedCell": _(
        "The spreadsheet replaced this value. Format the column as text and type it again."
    ),
    "ambiguousDate": _("This could be %(first)s or %(second)s. Write it as year-month-day."),
    "invalidDate": _("This is not a date. Write it as year-month-day, such as 2026-04-03."),
    "invalidRole": _("Use employee, supervisor, planner or admin."),
    "nameRequired": _("A new employee needs a name."),
    "duplicateAccount": _("This account is already on row %(row)s."),
    "unknownSupervisor": _(
        "Nobody in the file or the company has this account. Give an account, not a name."
    ),
    "passwordsAlreadyShown": _(
        "These passwords were already shown. To replace a lost sheet, open the import again."
    ),
    # Roster
    "shiftNameTaken": _("Another shift has this name."),
    "shiftInUse": _("This shift is on the roster, so it cannot be deleted."),
    "incompleteBreak": _("Give both the start and the end of the break, or neither."),
    "breakOutsideShift": _("The break must start and end within the shift."),
    "holidayDateTaken": _("This date is already a holiday."),
    "emptyRotation": _("Choose a shift for at least one step."),
    "shiftsOverlap": _(
        "Nothing was saved: for %(name)s, %(shift)s on %(date)s would overlap the next day’s shift."
    ),
    "tooManyAssignments": _(
        "One change can cover %(limit)s days in all. Choose fewer people or dates."
    ),
    "nobodyToRoster": _("Nobody in this selection is employed on these dates."),
    # Attendance and requests
    "punchInFuture": _("This time is in the future."),
    "punchOutsideWorkDate": _("This time is too far from the work date."),
    "duplicatePunch": _("This punch is already recorded."),
    "punchAlreadyVoided": _("This punch is already voided."),
    "invalidApprover": _("Choose an active employee other than the requester."),
    "requestNotPending": _("This request is no longer pending."),
    # Configuration
    "invalidTimezone": _("Choose a time zone from the list, such as Asia/Taipei."),
    "timezoneInUse": _(
        "The roster and the punches are in the current time zone, so it can no longer be changed."
    ),
    "tooManyApps": _("A company can have at most %(limit)s apps."),
    "appTitleTaken": _("Another app has this title."),
    "builtInApp": _("A built-in app cannot be deleted. To hide it, untick every role."),
    "duplicateLineName": _("Another line has this name."),
    "tooManyLines": _("A company can have at most %(limit)s lines."),
    "lineHasJobs": _(
        "This line still has planned or running jobs (%(jobCount)s). Move or finish them first."
    ),
    "leaveKindNameTaken": _("Another leave kind has this name."),
    "tooManyTemplates": _("A company can have at most %(limit)s templates."),
    "templateNameTaken": _("Another template has this name."),
    "unknownField": _("This document has no field “%(name)s” here."),
    "elementTooWide": _("This element ends past the printable width of %(limit)s mm."),
    "elementTooLow": _("This element ends below its band’s height of %(limit)s mm."),
    "pageTooShort": _("The bands do not fit on a page of %(limit)s mm."),
    "marginsTooWide": _("The margins leave no room on the paper."),
    "paperHeightRequired": _("An A4 printer needs a paper height."),
    "invalidCommand": _("Line %(lineNumber)s: “%(token)s” is not a printer command."),
    "invalidLogo": _("Choose a PNG or JPEG picture of at most 25 megapixels."),
    "logoTooLarge": _("The picture is larger than 5 MB."),
}


def format_parameter(value: object) -> object:
    if isinstance(value, date):
        return format_date(value)
    return format_decimal(value) if isinstance(value, int | float) else value


def translate_error(code: str, params: Mapping[str, Any], fallback: str | None = None) -> str:
    if code not in MESSAGES and fallback:
        return fallback
    message = get_translations().gettext(MESSAGES.get(code, INVALID))
    return message % {name: format_parameter(value) for name, value in params.items()}
