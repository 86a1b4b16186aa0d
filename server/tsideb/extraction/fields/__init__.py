"""Finds the candidates for each field in the laid-out text."""
