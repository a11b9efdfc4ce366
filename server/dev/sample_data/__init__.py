"""Fictional data for development.

prepare_database calls load_sample_data() of each module here, in alphabetical order, on every
start. Each one must therefore be idempotent.
"""
