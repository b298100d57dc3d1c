"""Training recipe for the acoustic model. See docs/pronunciation.md for the commands."""
