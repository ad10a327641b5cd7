"""The attendance rules as pure functions. docs/attendance.md states them in prose."""
