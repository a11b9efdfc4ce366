"""Fictional offers at the sample pharmacy chains. No pharmacy accepts their coupons."""

from collections.abc import Iterator
from datetime import date, timedelta
from decimal import Decimal
from random import Random

from django.utils import timezone

from dev.sample_data.places import CHAINS
from discounts.models import DiscountOffer
from drugs.models import Drug

SAMPLE_PCN = "SAMPLE"
VALIDITY = timedelta(days=90)
# Drug name, strength, unit, and the lowest price in cents of each quantity.
PRESCRIPTIONS = [
    ("albuterol", "90 mcg/puff", "inhaler", {1: 1890}),
    ("albuterol", "2.5 mg/3 mL", "mL", {75: 980}),
    ("amoxicillin", "250 mg/5 mL", "mL", {100: 620, 150: 780}),
    ("amoxicillin", "400 mg/5 mL", "mL", {50: 560, 75: 650, 100: 740}),
    ("amoxicillin / clavulanate", "600 mg-42.9 mg/5 mL", "mL", {75: 1740, 125: 2280}),
    ("azithromycin", "100 mg/5 mL", "mL", {15: 1240}),
    ("azithromycin", "200 mg/5 mL", "mL", {15: 1190, 30: 1520}),
    ("budesonide", "0.5 mg/2 mL", "mL", {60: 4260}),
    ("cefdinir", "125 mg/5 mL", "mL", {60: 1580}),
    ("cefdinir", "250 mg/5 mL", "mL", {60: 1960, 100: 2740}),
    ("cephalexin", "250 mg/5 mL", "mL", {100: 1210, 200: 1830}),
    ("clindamycin", "75 mg/5 mL", "mL", {100: 2150}),
    ("epinephrine", "0.15 mg", "auto-injectors", {2: 11400}),
    ("erythromycin", "0.5% eye ointment", "tube", {1: 890}),
    ("famotidine", "40 mg/5 mL", "mL", {50: 2980}),
    ("fluconazole", "10 mg/mL", "mL", {35: 1420}),
    ("lactulose", "10 g/15 mL", "mL", {237: 840}),
    ("montelukast", "4 mg", "packets", {30: 2860}),
    ("mupirocin", "2% ointment", "g", {22: 790}),
    ("nystatin", "100,000 units/g", "g", {15: 760, 30: 1080}),
    ("nystatin", "100,000 units/mL", "mL", {60: 920}),
    ("ondansetron", "4 mg/5 mL", "mL", {50: 1870}),
    ("oseltamivir", "6 mg/mL", "mL", {60: 2490}),
    ("prednisolone", "15 mg/5 mL", "mL", {30: 680, 60: 940}),
    ("sulfamethoxazole / trimethoprim", "200 mg-40 mg/5 mL", "mL", {100: 1130}),
    ("triamcinolone", "0.1% ointment", "g", {15: 480, 80: 870}),
]


def build_offers(*, valid_until: date) -> Iterator[DiscountOffer]:
    random = Random(0)
    drugs = Drug.objects.filter(name__in=[name for name, *_ in PRESCRIPTIONS])
    rxcuis_by_name = dict(drugs.values_list("name", "rxcui"))
    for name, strength, unit, cents_by_quantity in PRESCRIPTIONS:
        # An editor can rename or delete a drug.
        if name not in rxcuis_by_name:
            continue
        for quantity, lowest_cents in cents_by_quantity.items():
            for rank, chain in enumerate(random.sample(CHAINS, len(CHAINS))):
                chain_number = CHAINS.index(chain) + 1
                yield DiscountOffer(
                    drug_id=rxcuis_by_name[name],
                    strength=strength,
                    quantity=quantity,
                    unit=unit,
                    pharmacy_chain=chain,
                    price=Decimal(round(lowest_cents * 1.21**rank)) / 100,
                    bin="000000",
                    pcn=SAMPLE_PCN,
                    group=f"SAMPLE{chain_number}",
                    member_id=f"{chain_number:09}",
                    valid_until=valid_until,
                )


def load_sample_data() -> None:
    valid_until = timezone.localdate() + VALIDITY
    DiscountOffer.objects.filter(pcn=SAMPLE_PCN).update(valid_until=valid_until)
    DiscountOffer.objects.bulk_create(build_offers(valid_until=valid_until), ignore_conflicts=True)
