import pytest
from pydantic import ValidationError

from ourela.core.settings import Settings


@pytest.mark.parametrize("secret_key", ["", "changeme", "a" * 64, "changeme" * 8])
def test_settings_refuse_a_weak_secret_key(monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings()
