from store.admin import catalog, orders

__all__ = ["catalog", "orders"]
