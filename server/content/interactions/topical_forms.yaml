- id: fluoroquinolone-drops-with-qt-drugs
  first: ['group:topical-fluoroquinolones']
  second: ['group:high-qt-risk', 'group:known-qt-risk', 'group:conditional-qt-risk', ketoconazole]
  severity: minor
  description: >-
    {first} drops are fine to use with {second}. If your child was prescribed {first} by mouth
    instead, call the prescriber first: the pair can then disturb the heart’s rhythm.

- id: fluoroquinolone-drops-with-corticosteroids
  first: ['group:topical-fluoroquinolones']
  second: ['group:systemic-corticosteroids']
  severity: minor
  description: >-
    {first} drops are fine to use with {second}. If your child was prescribed {first} by mouth
    instead, call the prescriber first: the pair can then damage tendons.

- id: fluoroquinolone-drops-with-sensitive-drugs
  first: ['group:topical-fluoroquinolones']
  second: [warfarin, theophylline, bupropion, 'group:sulfonylureas', 'group:insulins']
  severity: minor
  description: >-
    {first} drops are fine to use with {second}. If your child was prescribed {first} by mouth
    instead, call the prescriber first: it makes serious side effects of {second} more likely.

- id: fluoroquinolones-with-topical-corticosteroids
  first: ['group:fluoroquinolones']
  second: [triamcinolone, betamethasone]
  severity: minor
  description: >-
    {second} on the skin is fine to use with {first}. Only {second} injections add to the risk of
    tendon damage, so tell the prescriber if your child has had one.

- id: neomycin-with-nephrotoxins
  first: [neomycin]
  second:
    - group:loop-diuretics
    - group:aminoglycosides
    - vancomycin
    - group:calcineurin-inhibitors
    - group:mtor-inhibitors
  severity: minor
  description: >-
    Neomycin on a small cut is fine with {second}. Ask the doctor before using it on large areas of
    raw skin or by mouth, when it can add to kidney or hearing damage.

- id: lidocaine-with-seizure-risks
  first: [lidocaine]
  second: [tramadol, bupropion]
  severity: moderate
  description: >-
    Lidocaine that is swallowed or absorbed can cause seizures, and {second} adds to the risk. Ask
    the doctor before using it. Call 911 for twitching or a seizure.

- id: ketoconazole-with-corticosteroids
  first: [ketoconazole]
  second:
    - prednisolone
    - prednisone
    - dexamethasone
    - methylprednisolone
    - hydrocortisone
    - fludrocortisone
    - budesonide
    - fluticasone
    - beclomethasone
    - mometasone
    - triamcinolone
  severity: minor
  description: >-
    Ketoconazole by mouth can make {second} build up, so call the prescriber before giving both.

- id: ketoconazole-with-acid-suppression
  first: [ketoconazole]
  second:
    - group:proton-pump-inhibitors
    - group:h2-blockers
    - group:antacids
    - group:citrates
    - sodium bicarbonate
    - sucralfate
  severity: minor
  description: >-
    {second} can keep ketoconazole by mouth from working, so call the prescriber before giving both.

- id: ketoconazole-with-qt-drugs
  first: [ketoconazole]
  second: ['group:known-qt-risk', 'group:conditional-qt-risk']
  severity: minor
  description: >-
    Ketoconazole by mouth can disturb the heart’s rhythm with {second}, so call the prescriber
    before giving both.

- id: duplicate-ophthalmic-corticosteroids
  first: [dexamethasone / tobramycin]
  second: [dexamethasone / neomycin / polymyxin B]
  severity: moderate
  description: >-
    Two steroid eye medicines make high pressure in the eye more likely. Ask the eye doctor whether
    one replaces the other.
