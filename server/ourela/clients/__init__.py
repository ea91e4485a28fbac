"""A member's record of a client. `client_history` adds her quotes and orders."""
