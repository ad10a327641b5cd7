"""The Shiftline API and back office."""
