"""Imports every table model, so that `metadata` describes the whole schema."""

from importlib import import_module
from pathlib import Path

from sqlmodel import SQLModel

import ourela.core.columns
import ourela.core.rate_limits  # noqa: F401

PACKAGE_DIRECTORY = Path(__file__).parent

for models_path in sorted(PACKAGE_DIRECTORY.rglob("models.py")):
    import_module(
        ".".join(["ourela", *models_path.parent.relative_to(PACKAGE_DIRECTORY).parts, "models"])
    )

metadata = SQLModel.metadata
