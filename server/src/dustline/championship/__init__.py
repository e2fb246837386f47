"""Points tables and series standings."""
