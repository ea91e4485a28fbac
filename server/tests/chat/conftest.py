from tests.support.chat import ana, bia, channel_id, moderator  # noqa: F401
