"""Import of the provider files that the Centers for Medicare & Medicaid Services publish."""
