from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework.viewsets import GenericViewSet, ViewSet

from accounts.authentication import get_request_user
from accounts.throttling import throttle_attempt
from babies import profiles, serializers, sharing
from babies.models import BabyProfile
from babies.serializers import serialize_baby
from core.api import serialize_instances, validate_body, validate_partial_body

PROFILES = BabyProfile.objects.annotate_is_shared().order_by("created_at", "pk")


def get_visible_baby(request: Request, baby_id: UUID) -> BabyProfile:
    return get_object_or_404(
        BabyProfile.objects.filter_by_member(get_request_user(request)), pk=baby_id
    )


def get_owned_baby(request: Request, baby_id: UUID) -> BabyProfile:
    baby = get_visible_baby(request, baby_id)
    profiles.require_owner(baby=baby, user=get_request_user(request))
    return baby


def respond_with_baby(
    request: Request, baby_id: UUID, status_code: int = status.HTTP_200_OK
) -> Response:
    user = get_request_user(request)
    baby = get_object_or_404(PROFILES.filter_by_member(user), pk=baby_id)
    return Response(serialize_baby(vars(baby), user=user), status=status_code)


class BabyProfileViewSet(GenericViewSet):
    serializer_class = serializers.BabyProfileSerializer
    lookup_value_converter = "uuid"

    def get_queryset(self) -> QuerySet[BabyProfile]:
        return PROFILES.filter_by_member(get_request_user(self.request))

    def list(self, request: Request) -> Response:
        user = get_request_user(request)
        page = self.paginate_queryset(self.get_queryset()) or []
        return self.get_paginated_response([serialize_baby(vars(baby), user=user) for baby in page])

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return respond_with_baby(request, pk)

    @extend_schema(request=serializers.NewBabyProfileSerializer)
    def create(self, request: Request) -> Response:
        fields = validate_body(request, serializers.NewBabyProfileSerializer)
        baby_id = fields.pop("id")
        profiles.create_baby(user=get_request_user(request), baby_id=baby_id, fields=fields)
        return respond_with_baby(request, baby_id, status.HTTP_201_CREATED)

    def partial_update(self, request: Request, pk: UUID) -> Response:
        baby = get_visible_baby(request, pk)
        fields = validate_partial_body(request, serializers.BabyProfileSerializer)
        profiles.update_baby(baby_id=baby.pk, fields=fields)
        return respond_with_baby(request, pk)

    def destroy(self, request: Request, pk: UUID) -> Response:
        profiles.delete_baby(baby_id=pk, user=get_request_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class BabyMemberViewSet(ViewSet):
    lookup_value_converter = "uuid"

    @extend_schema(responses=serializers.BabyMemberSerializer(many=True))
    def list(self, request: Request, baby_id: UUID) -> Response:
        members = get_visible_baby(request, baby_id).members.select_related("user")
        serializer = serializers.BabyMemberSerializer(
            members.order_by("joined_at"), many=True, context={"request": request}
        )
        return Response(serializer.data)

    @extend_schema(responses={204: None})
    def destroy(self, request: Request, baby_id: UUID, pk: UUID) -> Response:
        baby = get_visible_baby(request, baby_id)
        sharing.remove_member(baby_id=baby.pk, member_id=pk, user=get_request_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class InvitationViewSet(ViewSet):
    lookup_value_converter = "uuid"

    @extend_schema(responses=serializers.InvitationSerializer(many=True))
    def list(self, request: Request, baby_id: UUID) -> Response:
        baby = get_owned_baby(request, baby_id)
        invitations = baby.invitations.filter(expires_at__gt=timezone.now()).order_by("expires_at")
        return Response(serialize_instances(invitations, serializers.InvitationSerializer))

    @extend_schema(request=None, responses={201: serializers.NewInvitationSerializer})
    def create(self, request: Request, baby_id: UUID) -> Response:
        invitation, code = sharing.create_invitation(baby_id=get_owned_baby(request, baby_id).pk)
        body = {**serializers.InvitationSerializer(invitation).data, "code": code}
        return Response(body, status=status.HTTP_201_CREATED)

    @extend_schema(responses={204: None})
    def destroy(self, request: Request, baby_id: UUID, pk: UUID) -> Response:
        get_object_or_404(get_owned_baby(request, baby_id).invitations, pk=pk).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class InvitationAcceptanceView(APIView):
    @extend_schema(
        request=serializers.InvitationCodeSerializer, responses=serializers.BabyProfileSerializer
    )
    def post(self, request: Request) -> Response:
        body = validate_body(request, serializers.InvitationCodeSerializer)
        user = get_request_user(request)
        throttle_attempt(request, scope="invitation_code", identifier=user.email)
        baby = sharing.accept_invitation(user=user, code=body["code"])
        return Response(serialize_baby({**vars(baby), "is_shared": True}, user=user))
