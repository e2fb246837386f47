"""Procedural desert relief and stage routes for the demo."""
