"""One handler per intent. Each holds its own English and Chinese reply texts."""
