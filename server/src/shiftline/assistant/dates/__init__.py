"""Date and time phrases in English and Traditional Chinese. No I/O."""
