"""The assistant: turns one sentence into an answer or an action card."""
