"""Walks the production URL patterns, so that a new endpoint is covered without a new test."""

import pytest
from django.contrib.admindocs.views import extract_views_from_urlpatterns
from rest_framework.test import APIRequestFactory

from config.urls import urlpatterns
from core.api import GuestAccessMixin
from core.views import serve_public_image

PUBLIC_FUNCTION_VIEWS = [serve_public_image]
METHODS = ["GET", "POST", "PUT", "PATCH", "DELETE"]

API_VIEWS = {
    route: view
    for view, route, *_ in extract_views_from_urlpatterns(urlpatterns)
    if not route.startswith("admin/") and view not in PUBLIC_FUNCTION_VIEWS
}
GUEST_ROUTES = [
    route
    for route, view in API_VIEWS.items()
    if issubclass(getattr(view, "cls", object), GuestAccessMixin)
]


@pytest.mark.parametrize("route", [route for route in API_VIEWS if route not in GUEST_ROUTES])
def test_a_guest_gets_401_unless_the_view_opts_out(route):
    requests = [APIRequestFactory().generic(method, "/") for method in METHODS]

    assert {API_VIEWS[route](request).status_code for request in requests} == {401}


@pytest.mark.parametrize("route", GUEST_ROUTES)
def test_a_guest_view_ignores_an_expired_token(db, route):
    # Authentication runs before the method is checked, and no view implements TRACE.
    request = APIRequestFactory().trace("/", headers={"Authorization": "Bearer expired"})

    assert API_VIEWS[route](request).status_code == 405
