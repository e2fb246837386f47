"""Stage and overall classifications, computed from stage times and cached per change."""
