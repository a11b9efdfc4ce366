from places.tests.factories import PlaceFactory

KM_PER_DEGREE_OF_LATITUDE = 111.19508
ORIGIN = {"lat": PlaceFactory.lat, "lng": PlaceFactory.lng}


def calculate_latitude(km_north_of_origin):
    return ORIGIN["lat"] + km_north_of_origin / KM_PER_DEGREE_OF_LATITUDE
