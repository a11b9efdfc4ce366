import uuid
from datetime import datetime
from zoneinfo import ZoneInfo

TODAY = "2027-01-11"
TOMORROW = "2027-01-12"


def get_instant(clock_time, day=TODAY, zone="America/New_York"):
    return datetime.fromisoformat(f"{day}T{clock_time}").replace(tzinfo=ZoneInfo(zone))


class Caregiver:
    """Calls the API for one baby. Clock times are in the baby's time zone."""

    def __init__(self, *, client, user, baby):
        self.client = client
        self.user = user
        self.baby = baby

    def post_medication(self, **fields):
        body = {
            "babyId": self.baby.id,
            "displayName": "Amoxicillin",
            "doseAmount": 2.5,
            "doseUnit": "ml",
            "times": ["08:00", "20:00"],
            "startDate": TODAY,
        }
        return self.client.post("/medications", body | fields)

    def add_medication(self, **fields):
        response = self.post_medication(**fields)
        assert response.status_code == 201, response.json()
        return response.json()["id"]

    def edit_medication(self, medication_id, **changes):
        response = self.client.patch(f"/medications/{medication_id}", changes)
        assert response.status_code == 200, response.json()

    def post_record(self, medication_id, scheduled_time="08:00", acted_time=None, **fields):
        zone = self.baby.time_zone
        body = {
            "id": uuid.uuid4(),
            "medicationId": medication_id,
            "scheduledAt": scheduled_time and get_instant(scheduled_time, zone=zone),
            "status": "taken",
            "actedAt": get_instant(acted_time or scheduled_time, zone=zone),
        }
        return self.client.post("/dose-records", body | fields)

    def record_dose(self, *args, **fields):
        response = self.post_record(*args, **fields)
        assert response.status_code == 201, response.json()
        return response.json()["id"]

    def undo_record(self, record_id):
        assert self.client.delete(f"/dose-records/{record_id}").status_code == 204

    def get_date_range(self, path, first_day=TODAY, last_day=None):
        query = {"babyId": self.baby.id, "from": first_day, "to": last_day or first_day}
        return self.client.get(path, query)

    def list_events(self, *days):
        return self.get_date_range("/dose-events", *days).json()["results"]

    def list_records(self, *days):
        return self.get_date_range("/dose-records", *days).json()["results"]

    def format_time(self, timestamp):
        zone = ZoneInfo(self.baby.time_zone)
        return datetime.fromisoformat(timestamp).astimezone(zone).strftime("%H:%M")

    def describe_day(self, day=TODAY):
        """Return the day's events as strings such as "08:00 taken"."""
        return [
            f"{self.format_time(event['scheduledAt'])} {event['status']}"
            for event in self.list_events(day)
        ]

    def move_baby(self, time_zone):
        self.baby.time_zone = time_zone
        self.baby.save()
