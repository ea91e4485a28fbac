"""What quotes and orders have in common: a client, lines, a discount and a total."""
