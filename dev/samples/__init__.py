"""Renders the sample receipts that the preview's photo library offers."""
