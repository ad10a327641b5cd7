import re
from pathlib import Path

from babel.messages.extract import DEFAULT_KEYWORDS, extract_from_dir
from babel.messages.frontend import parse_mapping_cfg
from babel.messages.mofile import read_mo
from babel.messages.pofile import read_po

import shiftline

PACKAGE_DIRECTORY = Path(shiftline.__file__).parent
CATALOG_DIRECTORY = PACKAGE_DIRECTORY / "translations" / "zh_Hant" / "LC_MESSAGES"
KEYWORDS = DEFAULT_KEYWORDS | {"lazy_gettext": None, "lazy_pgettext": ((1, "c"), 2)}


def load_translations(file_name, read_catalog):
    with (CATALOG_DIRECTORY / file_name).open("rb") as file:
        messages = [message for message in read_catalog(file) if message.id and not message.fuzzy]
    return {
        (bool(message.context), message.id): message.string
        for message in messages
        if message.string
    }


def extract_messages():
    with (Path(__file__).parents[2] / "babel.cfg").open() as file:
        methods, options = parse_mapping_cfg(file)
    results = extract_from_dir(PACKAGE_DIRECTORY, methods, options, KEYWORDS)
    return {(bool(context), message) for _, _, message, _, context in results}


def list_placeholders(text):
    return sorted(re.findall(r"%\(\w+\)s", text))


def test_catalog_translates_exactly_the_messages_in_the_source():
    assert load_translations("messages.po", read_po).keys() == extract_messages()


def test_compiled_catalog_is_up_to_date():
    assert load_translations("messages.mo", read_mo) == load_translations("messages.po", read_po)


def test_translations_keep_their_placeholders():
    for (_, message), translation in load_translations("messages.po", read_po).items():
        assert list_placeholders(translation) == list_placeholders(message)
