"""What counts, batches and orders do to stock. Every write holds `lock_pricing`."""
