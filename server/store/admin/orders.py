from typing import Any

from django import forms
from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest

from core.errors import ApiError
from store.cancellation import cancel_order
from store.models import Order, OrderStatus
from store.money import format_cents
from store.transitions import (
    InvalidTransitionError,
    can_transition,
    lock_order,
    save_order,
    transition_order,
)


class FulfillmentForm(forms.ModelForm):
    next_status = forms.TypedChoiceField(
        label="Mark as",
        choices=[("", "No change"), ("shipped", "Shipped"), ("delivered", "Delivered")],
        coerce=OrderStatus,
        required=False,
    )

    def clean_next_status(self) -> OrderStatus | None:
        status = self.cleaned_data["next_status"] or None
        if status and not can_transition(order=self.instance, status=status):
            error = InvalidTransitionError(order=self.instance, status=status)
            raise forms.ValidationError(str(error))
        return status

    def clean(self) -> None:
        is_shipping = self.cleaned_data.get("next_status") == OrderStatus.SHIPPED
        needs_tracking_number = is_shipping or self.instance.shipped_at is not None
        if needs_tracking_number and self.cleaned_data.get("tracking_number") == "":
            self.add_error("tracking_number", "A shipped order needs a tracking number.")


@admin.register(Order)
class OrderAdmin(admin.ModelAdmin):
    summary_fields = ("status", "format_lines", "format_total", "format_address", "get_email")
    payment_fields = ("payment_ref", "refund_status")
    history_fields = ("created_at", "paid_at", "shipped_at", "delivered_at", "closed_at")

    form = FulfillmentForm
    fieldsets = [
        (None, {"fields": summary_fields}),
        ("Fulfillment", {"fields": ("next_status", "tracking_number")}),
        ("Payment", {"fields": payment_fields}),
        ("History", {"fields": history_fields}),
    ]
    readonly_fields = [*summary_fields, *payment_fields, *history_fields]
    list_display = ["__str__", "status", "format_total", "created_at", "refund_status"]
    list_filter = ["status", "refund_status"]
    search_fields = ["id__istartswith", "tracking_number__iexact", "user__email__iexact"]
    search_help_text = "Order number, tracking number or email address"
    actions = ["cancel_orders"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Order | None = None) -> bool:
        return request.user.has_perm("store.fulfill_order")

    def has_delete_permission(self, request: HttpRequest, obj: Order | None = None) -> bool:
        return False

    def get_object(self, request: HttpRequest, *args: Any, **kwargs: Any) -> Order | None:
        order = super().get_object(request, *args, **kwargs)
        # The caregiver cannot cancel between the form's validation and save_model.
        return lock_order(order_id=order.pk) if order and request.method == "POST" else order

    def save_model(self, request: HttpRequest, obj: Order, form: Any, change: bool) -> None:
        if form.cleaned_data["next_status"]:
            transition_order(order=obj, status=form.cleaned_data["next_status"])
        else:
            save_order(order=obj)

    @admin.action(description="Cancel and refund selected orders", permissions=["change"])
    def cancel_orders(self, request: HttpRequest, orders: QuerySet[Order]) -> None:
        for order in orders:
            try:
                cancel_order(order=order)
            except ApiError as error:
                self.message_user(request, f"{order}: {error}", messages.ERROR)
            else:
                self.log_change(request, order, "Cancelled.")
                self.message_user(request, f"{order} is cancelled.")

    @admin.display(description="Items")
    def format_lines(self, order: Order) -> str:
        return "\n".join(str(line) for line in order.lines.all())

    @admin.display(description="Total", ordering="total_cents")
    def format_total(self, order: Order) -> str:
        return format_cents(order.total_cents)

    @admin.display(description="Ship to")
    def format_address(self, order: Order) -> str:
        return order.format_address()

    @admin.display(description="Email")
    def get_email(self, order: Order) -> str:
        return order.user.email
