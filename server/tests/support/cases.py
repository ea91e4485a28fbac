import json
from pathlib import Path

CASES_DIRECTORY = Path(__file__).parents[3] / "cases"


def load_cases(name):
    """Read a case file that the app's tests also use."""
    return json.loads((CASES_DIRECTORY / name).read_text("utf-8"))
