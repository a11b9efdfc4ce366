- id: anticoagulants-with-antiplatelets
  first: ['group:anticoagulants']
  second: ['group:anticoagulants', 'group:nsaids', aspirin, clopidogrel]
  severity: major
  description: >-
    {first} with {second} raises the risk of serious bleeding. Unless the specialist planned both,
    call them before giving the two together. Go to the ER for black stools, bloody vomit or
    bleeding that will not stop.

- id: anticoagulants-with-ssris
  first: ['group:anticoagulants']
  second: ['group:ssris']
  severity: major
  description: >-
    {second} makes platelets less sticky, which adds to the bleeding risk of {first}. Call the
    prescriber before giving them together, unless they planned both. Go to the ER for black stools,
    bloody vomit or bleeding that will not stop.

- id: warfarin-strong-potentiation
  first: [warfarin]
  second:
    - sulfamethoxazole
    - metronidazole
    - group:azoles
    - group:macrolides
    - group:fluoroquinolones
    - amiodarone
    - cimetidine
  severity: major
  description: >-
    {second} can make warfarin much stronger and cause bleeding. Call the warfarin clinic today to
    arrange an INR test. Go to the ER for black stools, bloody vomit or bleeding that will not stop.

- id: warfarin-with-topical-potentiators
  first: [warfarin]
  second: [miconazole, methyl salicylate, miconazole / petrolatum / zinc oxide]
  severity: major
  description: >-
    Even on the skin, {second} can make warfarin stronger and cause bleeding. Call the warfarin
    clinic before using it. Go to the ER for black stools, bloody vomit or bleeding that will not
    stop.

- id: warfarin-with-antibiotics
  first: [warfarin]
  second:
    - group:penicillins
    - group:cephalosporins
    - doxycycline
    - trimethoprim
    - clindamycin
    - isoniazid
    - dapsone
    - ivermectin
  severity: moderate
  description: >-
    {second}, and the infection that it treats, can raise the INR. Tell the warfarin clinic when the
    course starts, and watch for bruising or nosebleeds.

- id: warfarin-with-acetaminophen
  first: [warfarin]
  second: [acetaminophen]
  severity: moderate
  description: >-
    Acetaminophen is the usual choice for a child on warfarin, but several days in a row can raise
    the INR. Tell the warfarin clinic if it is needed for more than 2 days.

- id: warfarin-inr-changes
  first: [warfarin]
  second:
    - group:systemic-corticosteroids
    - group:proton-pump-inhibitors
    - levothyroxine
    - allopurinol
    - valproate
    - cannabidiol
    - tramadol
    - vitamin E
    - vitamin A
    - bismuth subsalicylate
    - ivacaftor
    - methylphenidate
    - amitriptyline
    - group:sulfonylureas
    - terbinafine
    - ritonavir
    - lopinavir
    - methotrexate
    - propranolol
    - dronabinol
  severity: moderate
  description: >-
    {second} can change how strongly warfarin works. Tell the warfarin clinic whenever it starts,
    ends or changes, and watch for unusual bruising.

- id: warfarin-with-inducers
  first: [warfarin]
  second: ['group:strong-enzyme-inducers']
  severity: major
  description: >-
    {second} can change warfarin’s effect a great deal, risking clots while it is taken and bleeding
    when it ends. Call the warfarin clinic today to plan INR tests.

- id: warfarin-with-vitamin-k
  first: [warfarin]
  second: [vitamin K1]
  severity: major
  description: >-
    Vitamin K reverses warfarin, so clots can form. Call the warfarin clinic before giving it,
    unless they prescribed it to correct a high INR.

- id: warfarin-reduced-effect
  first: [warfarin]
  second: [griseofulvin, bosentan, nevirapine, 'group:thiopurines']
  severity: moderate
  description: >-
    {second} can weaken warfarin, leaving less protection from clots. Ask the warfarin clinic about
    extra INR tests.

- id: rivaroxaban-with-inhibitors
  first: [rivaroxaban]
  second: ['group:strong-cyp3a4-inhibitors']
  severity: major
  description: >-
    {second} can make rivaroxaban build up and cause bleeding. Call the prescriber before giving
    them together, unless they planned both. Go to the ER for black stools, bloody vomit or bleeding
    that will not stop.

- id: rivaroxaban-with-moderate-inhibitors
  first: [rivaroxaban]
  second: ['group:moderate-cyp3a4-inhibitors', amiodarone, cyclosporine]
  severity: moderate
  description: >-
    {second} can raise the rivaroxaban level, above all with kidney disease. Check with the doctor
    or pharmacist that both are right for your child. Watch for bruising and nosebleeds.

- id: anticoagulants-with-bismuth
  first: [enoxaparin, rivaroxaban, clopidogrel, aspirin, 'group:nsaids']
  second: [bismuth subsalicylate]
  severity: moderate
  description: >-
    Bismuth subsalicylate is related to aspirin and adds to the bleeding risk of {first}. It is not
    for young children. Call the doctor if your child has had both.

- id: duplicate-nsaids
  first: [ibuprofen]
  second: [naproxen]
  severity: major
  description: >-
    These are the same kind of medicine. Together they can cause stomach bleeding and kidney injury
    with no extra relief. Ask the doctor which one to use, and call Poison Control at 1-800-222-1222
    if your child has had both.

- id: aspirin-with-nsaids
  first: [aspirin]
  second: ['group:nsaids']
  severity: major
  description: >-
    {second} can block aspirin’s protection against clots, and together they can cause stomach
    bleeding. Keep giving prescribed aspirin, and ask the specialist what to use for pain or fever.

- id: clopidogrel-with-antiplatelets
  first: [clopidogrel]
  second: [aspirin, 'group:nsaids']
  severity: moderate
  description: >-
    Clopidogrel with {second} makes bleeding more likely. Check with the heart team unless they
    planned both. Go to the ER for black stools, bloody vomit or bleeding that will not stop.

- id: clopidogrel-with-cyp2c19-inhibitors
  first: [clopidogrel]
  second: ['group:cyp2c19-inhibitors', ritonavir, ketoconazole]
  severity: major
  description: >-
    {second} can keep clopidogrel from working, so a shunt or stent could clot. Keep giving
    clopidogrel, and call the heart team today about the combination.

- id: clopidogrel-with-rifampin
  first: [clopidogrel]
  second: [rifampin]
  severity: major
  description: >-
    Rifampin makes clopidogrel stronger, which can cause bleeding. Call the prescriber before giving
    them together, unless they planned both. Go to the ER for black stools, bloody vomit or bleeding
    that will not stop.

- id: ssris-with-antiplatelets
  first: ['group:ssris']
  second: ['group:nsaids', aspirin, clopidogrel]
  severity: moderate
  description: >-
    {first} with {second} makes bruising and stomach bleeding more likely. Check with the doctor or
    pharmacist that both are right for your child. Go to the ER for black stools, bloody vomit or
    bleeding that will not stop.

- id: corticosteroids-with-nsaids
  first: [prednisolone, prednisone, dexamethasone, methylprednisolone, corticotropin]
  second: ['group:nsaids', aspirin]
  severity: moderate
  description: >-
    {first} and {second} both irritate the stomach. Doctors often allow both for a day or two, but
    longer use can cause an ulcer or bleeding. Check with the doctor, and give them with food. Call
    right away for black stools or bloody vomit.

- id: replacement-corticosteroids-with-nsaids
  first: [hydrocortisone, fludrocortisone]
  second: ['group:nsaids', aspirin]
  severity: minor
  description: >-
    {first} by mouth can add a little to stomach irritation from {second}. Give them with food, and
    call the doctor for black stools.

- id: valproate-with-salicylates
  first: [valproate]
  second: ['group:salicylates']
  severity: moderate
  description: >-
    {second} can raise the valproate level and add to its effects on platelets and the liver. Check
    with the neurologist, and call for bruising, vomiting or unusual sleepiness.
