"""Words from which the property tests build arbitrary date phrases."""

DATE_FRAGMENTS = [
    "from", "to", "and", "until", "at", "in", "for", "the", "next", "last", "week",
    "month", "0", "1", "12", "31", "99", "999", "2026", "may", "feb", "friday",
    "tomorrow", "pm", ":", "/", "-", "days", "weeks", "hours", "ago", "half",
    "morning", "下", "週", "五", "十", "月", "號", "點", "半", "到", "天", "前", "零",
]  # fmt: skip
