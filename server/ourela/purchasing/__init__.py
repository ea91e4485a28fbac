"""Purchases, and the stock reads that need orders."""
