from health_log.tests.factories import TemperatureEntryFactory


def create_account_data(*, user, baby):
    TemperatureEntryFactory(baby=baby, recorded_by=user)
