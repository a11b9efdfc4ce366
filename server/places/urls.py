from django.urls import path
from rest_framework.routers import SimpleRouter

from places.views import EmergencyRoomViewSet, LocationView, PlaceViewSet

router = SimpleRouter(trailing_slash=False)
router.register("places", PlaceViewSet, basename="place")
router.register("emergency-rooms", EmergencyRoomViewSet, basename="emergency-room")

urlpatterns = [path("locations", LocationView.as_view()), *router.urls]
