from typing import Any

from django.contrib import admin
from django.db.models import Exists, OuterRef, QuerySet
from django.http import HttpRequest

from core.spreadsheets.admin import SpreadsheetAdminMixin
from discounts.models import DiscountOffer
from discounts.resources import DiscountOfferResource
from places.search import filter_branches


@admin.register(DiscountOffer)
class DiscountOfferAdmin(SpreadsheetAdminMixin, admin.ModelAdmin):
    resource_classes = [DiscountOfferResource]
    list_display = [
        *("drug", "strength", "quantity", "pharmacy_chain", "price", "valid_until"),
        "has_pharmacies",
    ]
    list_select_related = ["drug"]
    list_filter = ["pharmacy_chain"]
    search_fields = ["drug__name", "=drug__rxcui"]
    show_full_result_count = False
    raw_id_fields = ["drug"]
    ordering = ["drug_id", "strength", "quantity", "chain_key", "bin"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[DiscountOffer]:
        branches = filter_branches(chain_key=OuterRef("chain_key"))
        return super().get_queryset(request).annotate(has_branch=Exists(branches))

    @admin.display(boolean=True)
    def has_pharmacies(self, annotated_offer: Any) -> bool:
        """An offer whose chain has no pharmacy, such as a misspelled one, never shows."""
        return annotated_offer.has_branch
