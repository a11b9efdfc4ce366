from store.models.catalog import Category, Product, ProductImage, SearchWord, Variant
from store.models.orders import Order, OrderEmail, OrderLine, OrderStatus, RefundStatus

__all__ = [
    "Category",
    "Order",
    "OrderEmail",
    "OrderLine",
    "OrderStatus",
    "Product",
    "ProductImage",
    "RefundStatus",
    "SearchWord",
    "Variant",
]
