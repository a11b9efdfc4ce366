- id: methotrexate-with-antifolates
  first: [methotrexate]
  second: [sulfamethoxazole, trimethoprim, dapsone]
  severity: major
  description: >-
    Methotrexate with {second} can drop blood counts dangerously. Cancer teams often plan a
    preventive antibiotic on set days, so follow their calendar, and call them before any other
    course. Call right away for a fever, mouth sores, bruising or paleness.

- id: methotrexate-reduced-clearance
  first: [methotrexate]
  second:
    - group:nsaids
    - group:salicylates
    - group:penicillins
    - group:proton-pump-inhibitors
    - ciprofloxacin
    - cyclosporine
  severity: major
  description: >-
    {second} can slow the removal of methotrexate so that it builds up, above all with high doses.
    Call the specialist first unless they planned both. Call right away for a fever, mouth sores,
    bruising or paleness.

- id: methotrexate-lesser-interactions
  first: [methotrexate]
  second:
    - doxycycline
    - levetiracetam
    - group:thiazides
    - group:loop-diuretics
    - hydroxychloroquine
    - tacrolimus
    - levofloxacin
  severity: moderate
  description: >-
    {second} can make side effects of methotrexate more likely. Make sure the specialist knows about
    both. Call right away for a fever, mouth sores, bruising or paleness.

- id: methotrexate-with-folic-acid
  first: [methotrexate]
  second: [folic acid]
  severity: moderate
  description: >-
    Folic acid is given on purpose with methotrexate for arthritis, but it may weaken methotrexate
    for leukemia. Follow the specialist’s plan, and ask before adding a vitamin.

- id: thiopurines-with-allopurinol
  first: ['group:thiopurines']
  second: [allopurinol]
  severity: major
  description: >-
    Allopurinol makes {first} build up and can shut down the bone marrow. Call the specialist before
    giving them together, because the amount of {first} must be changed. Call right away for a
    fever, mouth sores, bruising or paleness.

- id: duplicate-thiopurines
  first: [azathioprine]
  second: [mercaptopurine]
  severity: major
  description: >-
    The body turns azathioprine into mercaptopurine, so giving both is a dangerous double dose. Call
    the specialist now to confirm which one your child should take.

- id: thiopurines-with-marrow-risks
  first: ['group:thiopurines']
  second: [mycophenolate mofetil, enalapril, captopril, lisinopril]
  severity: major
  description: >-
    {first} with {second} can cause severe anemia or low white cells. Confirm with the specialist
    that both are intended. Call right away for a fever, mouth sores, bruising or paleness.

- id: zidovudine-with-valganciclovir
  first: [zidovudine]
  second: [valganciclovir, hydroxyurea]
  severity: major
  description: >-
    Zidovudine with {second} can cause severe anemia and low white cells. Confirm that blood counts
    are planned. Call right away for a fever, mouth sores, bruising or paleness.

- id: additive-myelosuppression
  first: ['group:myelosuppressants']
  second: ['group:myelosuppressants', trimethoprim, sulfamethoxazole, dapsone]
  severity: moderate
  description: >-
    {first} and {second} can both lower blood counts. Specialists often combine them with regular
    blood tests, so keep those visits. Call right away for a fever, mouth sores, bruising or
    paleness.

- id: additive-immunosuppression
  first: ['group:calcineurin-inhibitors']
  second: [mycophenolate mofetil, 'group:thiopurines', prednisone, prednisolone, hydroxyurea]
  severity: moderate
  description: >-
    {first} and {second} may be combined on purpose, and together they weaken the defenses against
    infection further. Keep blood test visits, and call the team right away for a fever.

- id: filgrastim-with-chemotherapy
  first: [filgrastim]
  second: [vincristine, methotrexate, mercaptopurine, hydroxyurea]
  severity: moderate
  description: >-
    Filgrastim within a day of {second} can lower blood counts further or add to side effects.
    Follow the team’s calendar for the timing.

- id: methemoglobinemia
  first: ['group:local-anesthetics']
  second: ['group:local-anesthetics', dapsone]
  severity: major
  description: >-
    {first} with {second} can keep the blood from carrying oxygen. Ask the doctor before using them
    together. Call 911 for gray or blue lips.

- id: prilocaine-with-oxidants
  first: [prilocaine]
  second:
    - sulfamethoxazole
    - nitrofurantoin
    - phenobarbital
    - phenytoin
    - metoclopramide
    - silver sulfadiazine
    - hydroxychloroquine
  severity: major
  description: >-
    In babies, prilocaine with {second} can keep the blood from carrying oxygen. Tell the doctor
    about both before the numbing medicine is used. Call 911 for gray or blue lips.

- id: local-anesthetics-with-oxidants
  first: ['group:local-anesthetics', dapsone]
  second:
    - sulfamethoxazole
    - nitrofurantoin
    - phenobarbital
    - phenytoin
    - metoclopramide
    - silver sulfadiazine
    - hydroxychloroquine
  severity: moderate
  description: >-
    {second} adds to the chance that {first} lowers the oxygen in the blood. Ask the doctor before
    using them together. Call 911 for gray or blue lips.

- id: acetaminophen-with-oxidant-anesthetics
  first: [benzocaine, prilocaine]
  second: [acetaminophen]
  severity: moderate
  description: >-
    {first} can lower the oxygen in a baby’s blood, and acetaminophen may add a little to that risk.
    Ask the doctor before using the numbing medicine. Call 911 for gray or blue lips.

- id: dapsone-with-trimethoprim
  first: [dapsone]
  second: [trimethoprim]
  severity: moderate
  description: >-
    These raise each other’s levels, which can cause anemia or low oxygen in the blood. Keep blood
    test visits. Call 911 for gray or blue lips.

- id: tuberculosis-liver-injury
  first: [rifampin, isoniazid]
  second: [isoniazid, pyrazinamide]
  severity: major
  description: >-
    {first} and {second} are a standard pair for tuberculosis, but together they can injure the
    liver. Give them as prescribed and keep clinic visits. Call right away for yellow eyes, dark
    urine or repeated vomiting.

- id: additive-hepatotoxicity
  first: ['group:hepatotoxic-drugs']
  second: ['group:hepatotoxic-drugs']
  severity: moderate
  description: >-
    {first} and {second} can both strain the liver. Ask whether liver tests are planned. Call right
    away for yellow eyes, dark urine or repeated vomiting.

- id: acetaminophen-with-liver-risks
  first: [acetaminophen]
  second: [isoniazid, 'group:strong-enzyme-inducers']
  severity: moderate
  description: >-
    {second} can make acetaminophen harder on the liver, mainly with large or repeated doses. Ask
    the doctor what limit is right for your child. Call right away for yellow eyes, dark urine or
    repeated vomiting.

- id: isoniazid-neuropathy
  first: [isoniazid]
  second: [ethambutol, vincristine, metronidazole, linezolid]
  severity: moderate
  description: >-
    Isoniazid and {second} can both affect the nerves. Give them as prescribed, and tell the doctor
    about new clumsiness or changes in sight.

- id: colchicine-with-inhibitors
  first: [colchicine]
  second:
    - group:strong-cyp3a4-inhibitors
    - group:moderate-cyp3a4-inhibitors
    - group:calcineurin-inhibitors
    - amiodarone
    - azithromycin
  severity: major
  description: >-
    {second} can make colchicine build up to a deadly level. Call the prescriber before giving them
    together, unless they planned both. Go to the ER for severe vomiting, diarrhea or weakness.

- id: colchicine-with-weak-inhibitors
  first: [colchicine]
  second: [digoxin, ivacaftor, carvedilol, cimetidine, ciprofloxacin]
  severity: moderate
  description: >-
    {second} can make side effects of colchicine more likely. Make sure the specialist knows about
    both, and call for vomiting, diarrhea or weakness.
