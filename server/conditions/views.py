from django.http import Http404, HttpResponse
from django.utils.decorators import method_decorator
from django.views.decorators.http import conditional_page
from drf_spectacular.utils import extend_schema
from rest_framework import viewsets
from rest_framework.request import Request
from rest_framework.response import Response

from conditions.catalog import get_catalog
from conditions.checking import check_symptoms
from conditions.lookup import find_conditions, find_symptoms
from conditions.models import Condition
from conditions.rendering import (
    CHECK_SERIALIZERS,
    join_page,
    join_rows,
    render_condition_rows,
    render_symptom_rows,
    serialize_condition,
)
from conditions.serializers import (
    ConditionSerializer,
    ConditionSummarySerializer,
    SymptomCheckSerializer,
    SymptomQuerySerializer,
    SymptomSelectionSerializer,
    SymptomSerializer,
)
from core.api import GuestAccessMixin, validate_body, validate_query
from core.pagination import NextPagePagination
from core.text_search import SearchQuerySerializer


class SymptomViewSet(GuestAccessMixin, viewsets.ViewSet):
    # The app downloads the whole list at every launch, so an unchanged one is a 304.
    @extend_schema(parameters=[SymptomQuerySerializer], responses=SymptomSerializer(many=True))
    @method_decorator(conditional_page)
    def list(self, request: Request) -> HttpResponse:
        query = validate_query(request, SymptomQuerySerializer)
        age_band = query.get("age_band")
        catalog = get_catalog()
        symptoms = find_symptoms(catalog=catalog, text=query["q"], age_band=age_band)
        rows = render_symptom_rows(catalog, age_band)
        body = join_rows(rows[symptom.id] for symptom in symptoms)
        return HttpResponse(body, "application/json", headers={"Cache-Control": "no-cache"})


class SymptomCheckViewSet(GuestAccessMixin, viewsets.ViewSet):
    @extend_schema(request=SymptomSelectionSerializer, responses={200: SymptomCheckSerializer})
    def create(self, request: Request) -> Response:
        selection = validate_body(request, SymptomSelectionSerializer)
        check = check_symptoms(catalog=get_catalog(), **selection)
        return Response(CHECK_SERIALIZERS[selection["age_band"]].to_representation(check))


class ConditionPagination(NextPagePagination):
    # The A to Z list needs every title before it can jump to a letter.
    page_size = 500


class ConditionViewSet(GuestAccessMixin, viewsets.GenericViewSet):
    # Only the schema generator reads this, for the type of the path parameter.
    queryset = Condition.objects.none()
    pagination_class = ConditionPagination

    @extend_schema(
        parameters=[SearchQuerySerializer], responses=ConditionSummarySerializer(many=True)
    )
    def list(self, request: Request) -> HttpResponse:
        text = validate_query(request, SearchQuerySerializer)["q"]
        catalog = get_catalog()
        paginator = ConditionPagination()
        page = paginator.paginate_queryset(find_conditions(catalog=catalog, text=text), request)
        rows = render_condition_rows(catalog)
        results = (rows[condition.id] for condition in page)
        body = join_page(results, next_url=paginator.next_url)
        return HttpResponse(body, "application/json")

    @extend_schema(responses=ConditionSerializer)
    def retrieve(self, request: Request, pk: str) -> Response:
        catalog = get_catalog()
        condition = catalog.conditions.get(pk)
        if condition is None:
            raise Http404
        return Response(serialize_condition(catalog, condition))
