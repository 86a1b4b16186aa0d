"""Reads the fields of a payment screen or paper bill from an image."""
