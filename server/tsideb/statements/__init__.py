"""Reads the credits of a bank statement. Only `routes` imports Flask, and nothing is stored."""
