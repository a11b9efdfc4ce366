- id: fluoroquinolone-drops-with-qt-drugs
  first: ['group:topical-fluoroquinolones']
  second: ['group:high-qt-risk', 'group:known-qt-risk', 'group:conditional-qt-risk']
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
  second: [warfarin, theophylline, bupropion, glipizide, 'group:insulins']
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
    - sirolimus
  severity: minor
  description: >-
    Neomycin on a small cut is fine with {second}. Ask the doctor before using it on large areas of
    raw skin or by mouth, when it can add to kidney or hearing damage.
