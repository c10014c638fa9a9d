"""Idempotent writes, conflict resolution and revision paging for entities that clients sync."""
