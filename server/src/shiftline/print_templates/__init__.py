"""Print templates: their format, validation, defaults and synchronisation."""
