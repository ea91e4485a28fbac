"""Layers, lowest first: `supplies`, `products`, the modules that need both, `spreadsheets`."""
