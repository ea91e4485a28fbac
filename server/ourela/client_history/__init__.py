"""Clients together with their quotes and orders, and the `/clients` routes."""
