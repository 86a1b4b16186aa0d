"""Tsideb API server."""
