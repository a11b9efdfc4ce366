"""One successful request for each operation, with the ids of rows that the user owns."""

import io
import uuid
from datetime import timedelta

from django.core.files.base import ContentFile
from django.utils import timezone
from PIL import Image

from accounts.codes import hash_code
from accounts.models import PasswordReset
from articles.models import Article
from babies.sharing import create_invitation
from babies.tests.factories import BabyProfileFactory
from dev.sample_data.accounts import PASSWORD
from discounts.tests.factories import DiscountOfferFactory
from drugs.models import Drug
from medications.photos import replace_photo
from places.tests.factories import EmergencyRoomFactory, PharmacyFactory
from saved_items.saving import save_item
from store.checkout import start_payment
from store.payments.gateway import get_gateway
from store.tests.factories import ADDRESS, OrderLineFactory

RESET_CODE = "12345678"


def build_request(**parts):
    """`path` holds the path parameters. The other parts are `query` and `body`."""
    return {"path": {}, "query": {}, **parts}


def build_content_requests():
    article = Article.objects.filter(conditions__isnull=False).earliest("pk")
    return {
        "GET /articles": build_request(query={"q": "sleep"}),
        "GET /articles/{id}": build_request(path={"id": article.pk}),
        "GET /conditions": build_request(query={"q": "croup"}),
        "GET /conditions/{id}": build_request(path={"id": "croup"}),
        "GET /drugs": build_request(query={"q": "tylenol"}),
        "GET /drugs/{rxcui}": build_request(path={"rxcui": "161"}),
        "GET /health": build_request(),
        "POST /interactions": build_request(body={"rxcuis": ["5640", "1191"]}),
        "POST /symptom-checks": build_request(
            body={"ageBand": "0-3m", "symptomIds": ["fever", "cough"]}
        ),
        "GET /symptoms": build_request(query={"ageBand": "0-3m", "q": "hot"}),
    }


def build_place_requests():
    place = PharmacyFactory(hours="Mon-Fri 8am-5pm; Sat 9am-1pm", rating=4.5)
    EmergencyRoomFactory()
    offer = DiscountOfferFactory(drug=Drug.objects.get(name="amoxicillin"))
    position = {"lat": place.lat, "lng": place.lng}
    area = position | {"radiusKm": 25}
    prescription = {"rxcui": offer.drug_id, "strength": offer.strength, "quantity": offer.quantity}
    return {
        "GET /discounts": build_request(query=area | prescription),
        "GET /discounts/options": build_request(query={"rxcui": offer.drug_id}),
        "GET /emergency-rooms": build_request(query=position),
        "GET /locations": build_request(query={"q": "Austin, TX"}),
        "GET /places": build_request(query=area),
        "GET /places/{placeId}": build_request(path={"placeId": place.pk}),
    }


def build_account_requests(user):
    now = timezone.now()
    PasswordReset.objects.create(
        user=user, requested_at=now, sent_at=now, code_hash=hash_code(RESET_CODE)
    )
    new_password = "another-good-password"
    return {
        "POST /auth/change-password": build_request(
            body={"currentPassword": PASSWORD, "newPassword": new_password}
        ),
        "POST /auth/delete-account": build_request(body={"password": PASSWORD}),
        "POST /auth/request-password-reset": build_request(body={"email": user.email}),
        "POST /auth/reset-password": build_request(
            body={"email": user.email, "code": RESET_CODE, "newPassword": new_password}
        ),
        "POST /auth/sign-in": build_request(body={"email": user.email, "password": PASSWORD}),
        "POST /auth/sign-out": build_request(),
        "POST /auth/sign-up": build_request(
            body={"email": "new@example.com", "password": new_password, "displayName": "Kim"}
        ),
        "GET /me": build_request(),
        "PATCH /me": build_request(body={"displayName": "Kim"}),
    }


def build_baby_requests(baby):
    path = {"id": str(baby.pk)}
    parent_path = {"babyId": str(baby.pk)}
    invitation, _ = create_invitation(baby_id=baby.pk)
    _, code = create_invitation(baby_id=BabyProfileFactory().pk)
    member = baby.members.exclude(user=baby.user).get()
    fields = {
        "nickname": "Bo",
        "birthDate": str(baby.birth_date),
        "weightKg": 8.2,
        "timeZone": "America/Denver",
    }
    return {
        "GET /babies": build_request(),
        "POST /babies": build_request(body=fields | {"id": str(uuid.uuid4())}),
        "GET /babies/{id}": build_request(path=path),
        "PATCH /babies/{id}": build_request(path=path, body=fields),
        "DELETE /babies/{id}": build_request(path=path),
        "GET /babies/{babyId}/invitations": build_request(path=parent_path),
        "POST /babies/{babyId}/invitations": build_request(path=parent_path),
        "DELETE /babies/{babyId}/invitations/{id}": build_request(
            path=parent_path | {"id": str(invitation.pk)}
        ),
        "GET /babies/{babyId}/members": build_request(path=parent_path),
        "DELETE /babies/{babyId}/members/{id}": build_request(
            path=parent_path | {"id": str(member.pk)}
        ),
        "POST /invitations/accept": build_request(body={"code": code}),
    }


def build_medication_requests(medication):
    path = {"id": str(medication.pk)}
    baby_id = {"babyId": str(medication.baby_id)}
    photo = io.BytesIO()
    Image.new("RGB", (8, 8)).save(photo, "JPEG")
    replace_photo(medication=medication, photo=ContentFile(photo.getvalue(), "photo.jpg"))
    fields = {
        "rxcui": "161",
        "displayName": "Tylenol",
        "strength": "160 mg/5 mL",
        "doseAmount": 2.5,
        "doseUnit": "ml",
        "times": ["09:00", "21:00"],
        "startDate": str(medication.start_date),
        "endDate": str(medication.end_date),
        "minIntervalHours": 4,
        "maxDosesPerDay": 5,
    }
    return {
        "GET /medications": build_request(query=baby_id),
        "POST /medications": build_request(body=fields | baby_id),
        "GET /medications/{id}": build_request(path=path),
        "PATCH /medications/{id}": build_request(path=path, body=fields),
        "DELETE /medications/{id}": build_request(path=path),
        "GET /medications/{id}/history": build_request(path=path),
        "GET /medications/{id}/photo": build_request(path=path),
        "PUT /medications/{id}/photo": build_request(path=path, body={"photo": photo.getvalue()}),
        "DELETE /medications/{id}/photo": build_request(path=path),
    }


def build_dose_requests(medication):
    now = timezone.now()
    date_range = {
        "babyId": str(medication.baby_id),
        "from": str(now.date() - timedelta(days=2)),
        "to": str(now.date()),
    }
    next_event = medication.events.filter(scheduled_at__gt=now).earliest("scheduled_at")
    record = {
        "id": str(uuid.uuid4()),
        "medicationId": str(medication.pk),
        "scheduledAt": next_event.scheduled_at.isoformat(),
        "status": "taken",
        "actedAt": now.isoformat(),
        "doseAmount": 4.5,
        "doseUnit": "ml",
    }
    return {
        "GET /dose-events": build_request(query=date_range),
        "GET /dose-records": build_request(query=date_range),
        "POST /dose-records": build_request(body=record),
        "DELETE /dose-records/{id}": build_request(path={"id": str(medication.records.first().pk)}),
    }


def build_health_log_requests(baby):
    path = {"id": str(baby.health_log_entries.first().pk)}
    entry = {
        "id": str(uuid.uuid4()),
        "babyId": str(baby.pk),
        "observedAt": timezone.now().isoformat(),
        "note": "Fussy.",
        "temperature": {"degrees": 101.2, "unit": "F", "method": "rectal"},
    }
    return {
        "GET /health-log-entries": build_request(query={"babyId": str(baby.pk)}),
        "POST /health-log-entries": build_request(body=entry),
        "DELETE /health-log-entries/{id}": build_request(path=path),
        "POST /health-log-entries/{id}/restore": build_request(path=path),
    }


def build_saved_item_requests(user):
    item, _ = save_item(user=user, item_type="condition", ref_id="croup")
    path = {"id": str(item.pk)}
    return {
        "GET /saved-items": build_request(),
        "POST /saved-items": build_request(body={"type": "drug", "refId": "161"}),
        "GET /saved-items/{id}": build_request(path=path),
        "DELETE /saved-items/{id}": build_request(path=path),
    }


def build_store_requests(user):
    line = OrderLineFactory(order__user=user)
    start_payment(gateway=get_gateway(), order=line.order)
    path = {"id": str(line.order_id)}
    checkout = {
        "id": str(uuid.uuid4()),
        "lines": [{"variantId": str(line.variant_id), "qty": 1}],
        "shipTo": ADDRESS,
        "expectedTotalCents": line.price_cents,
    }
    return {
        "GET /orders": build_request(),
        "POST /orders": build_request(body=checkout),
        "GET /orders/{id}": build_request(path=path),
        "POST /orders/{id}/abandon": build_request(path=path),
        "POST /orders/{id}/cancel": build_request(path=path),
        "POST /orders/{id}/confirm": build_request(path=path),
        "GET /product-categories": build_request(),
        "GET /product-variants": build_request(query={"id": [str(line.variant_id)]}),
        "GET /products": build_request(query={"categoryId": "feeding", "q": "bib"}),
        "GET /products/{id}": build_request(path={"id": line.product_id}),
    }


def build_valid_requests(user):
    """Return the requests by operation label. `user` is the parent of the sample data."""
    baby = user.owned_babies.get(nickname="Bean")
    medication = baby.medications.get(display_name="Amoxicillin")
    return {
        **build_content_requests(),
        **build_place_requests(),
        **build_account_requests(user),
        **build_baby_requests(baby),
        **build_medication_requests(medication),
        **build_dose_requests(medication),
        **build_health_log_requests(baby),
        **build_saved_item_requests(user),
        **build_store_requests(user),
    }
