- id: fluoroquinolones-with-corticosteroids
  first: ['group:fluoroquinolones']
  second: ['group:systemic-corticosteroids']
  severity: major
  description: >-
    {first} with {second} raises the risk of a damaged or torn tendon. Call the prescriber before
    giving them together, unless they planned both. Call right away if your child limps or stops
    using a limb.

- id: duplicate-corticosteroids
  first: [prednisolone, prednisone, dexamethasone, methylprednisolone]
  second: [prednisolone, prednisone, dexamethasone, methylprednisolone, corticotropin]
  severity: moderate
  description: >-
    {first} and {second} have the same steroid effects, so their side effects add up. Call the
    prescriber to confirm whether one replaces the other.

- id: duplicate-beta-agonists
  first: [albuterol]
  second: [levalbuterol]
  severity: moderate
  description: >-
    These are two forms of the same rescue medicine. Using both doubles the dose and can cause a
    racing heart and shaking. Ask the doctor which one to use.

- id: beta-agonists-with-corticosteroids
  first: ['group:beta-agonists']
  second: [prednisolone, prednisone, dexamethasone, methylprednisolone]
  severity: minor
  description: >-
    {first} and {second} are routinely given together for wheezing. With very frequent treatments,
    potassium can dip. Give both as prescribed, and mention any unusual weakness.

- id: duplicate-iron
  first: [ferrous sulfate]
  second: [polysaccharide iron complex]
  severity: moderate
  description: Both are iron, and too much iron is harmful. Ask the doctor which one to give.

- id: duplicate-proton-pump-inhibitors
  first: ['group:proton-pump-inhibitors']
  second: ['group:proton-pump-inhibitors']
  severity: moderate
  description: >-
    {first} and {second} block acid in the same way, so both together add side effects without more
    benefit. Ask the prescriber whether one replaces the other.

- id: penicillins-with-doxycycline
  first: ['group:penicillins']
  second: [doxycycline]
  severity: moderate
  description: >-
    Doxycycline can make {first} work less well. Check that the prescriber intends both, and call if
    the infection is not improving.

- id: ceftriaxone-with-oral-calcium
  first: [ceftriaxone]
  second: [calcium carbonate]
  severity: minor
  description: >-
    Ceftriaxone is dangerous with calcium given by IV, above all in newborns. Calcium by mouth is
    not known to do this. Tell the care team about any calcium your child gets.

- id: clindamycin-with-macrolides
  first: [clindamycin]
  second: [erythromycin, clarithromycin]
  severity: moderate
  description: >-
    Clindamycin and {second} compete for the same target in bacteria, so each may work less well.
    Check that the prescriber intends both.

# RxNorm has no concept for infant multivitamins with iron, so they are listed under their iron.
- id: multivitamin-with-iron-and-vitamin-d
  first: ['group:iron-supplements']
  second: [cholecalciferol]
  severity: minor
  description: >-
    Plain iron and vitamin D can be given together. A multivitamin with iron, such as Poly-Vi-Sol
    with Iron, already has vitamin D, so check the label and ask the doctor before adding more.

- id: duplicate-macrolides
  first: [azithromycin]
  second: [clarithromycin, erythromycin]
  severity: major
  description: >-
    Azithromycin and {second} are the same kind of antibiotic, and together can disturb the heart’s
    rhythm. Call the prescriber to confirm whether one replaces the other. Call 911 for fainting or
    sudden limpness.

- id: loratadine-with-desloratadine
  first: [loratadine]
  second: [desloratadine]
  severity: moderate
  description: >-
    The body turns loratadine into desloratadine, so giving both is a double dose. Ask the
    pharmacist which one to use.

- id: duplicate-loop-diuretics
  first: [furosemide]
  second: [bumetanide]
  severity: major
  description: >-
    These work the same way, and together can drain too much water and potassium. Call the care team
    to confirm whether one replaces the other.

- id: duplicate-dihydropyridines
  first: ['group:dihydropyridines']
  second: ['group:dihydropyridines']
  severity: moderate
  description: >-
    {first} and {second} lower blood pressure in the same way. Check with the prescriber unless they
    planned both, and call if your child is pale, floppy or unusually tired.

- id: duplicate-h2-blockers
  first: [famotidine]
  second: [cimetidine]
  severity: moderate
  description: >-
    These lower stomach acid in the same way, so giving both is a double dose. Ask the prescriber
    whether one replaces the other.
