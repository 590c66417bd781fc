import gc


def freeze_startup_objects() -> None:
    """Exempt the imported modules' objects from collection, since traversing them stalls the event loop."""
    gc.collect()
    gc.freeze()
