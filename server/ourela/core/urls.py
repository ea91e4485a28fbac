from pydantic import HttpUrl


def normalize_url(text: str, error_message: str) -> str:
    """Return a typed web address as an HTTP or HTTPS URL. Raises ValueError(`error_message`)."""
    try:
        url = HttpUrl(text if "://" in text else f"https://{text}")
    except ValueError as error:
        raise ValueError(error_message) from error
    if "." not in (url.host or "") or url.username:
        raise ValueError(error_message)
    return str(url)
