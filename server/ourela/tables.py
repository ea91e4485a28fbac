"""Imports every table model, so that `metadata` describes the whole schema."""

from importlib import import_module
from pathlib import Path

from sqlmodel import SQLModel

import ourela.core.columns
import ourela.core.rate_limits  # noqa: F401

for models_path in sorted(Path(__file__).parent.glob("*/models.py")):
    import_module(f"ourela.{models_path.parent.name}.models")

metadata = SQLModel.metadata
