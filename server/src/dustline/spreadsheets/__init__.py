"""Reads the CSV and XLSX tables that organizers bring, and writes CSV exports."""
