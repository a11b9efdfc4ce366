- id: transplant-drugs-with-inducers
  first: ['group:calcineurin-inhibitors', 'group:mtor-inhibitors']
  second: ['group:strong-enzyme-inducers', bosentan]
  severity: major
  description: >-
    {second} can lower {first} so far that it stops working, which puts a transplant at risk. Call
    the specialist before {second} starts or ends, so that they can check levels.

- id: anti-infectives-with-inducers
  first:
    - voriconazole
    - itraconazole
    - posaconazole
    - ketoconazole
    - lopinavir
    - ritonavir
    - nevirapine
    - dolutegravir
  second: ['group:strong-enzyme-inducers']
  severity: major
  description: >-
    {second} can lower {first} so far that the infection goes untreated, and its own level can
    change too. Call the prescriber today about the combination, and keep to the schedule until you
    hear back.

- id: critical-drugs-with-inducers
  first:
    - group:cftr-modulators
    - rivaroxaban
    - vincristine
    - group:pde5-inhibitors
    - group:dihydropyridines
    - group:rate-limiting-calcium-blockers
    - amiodarone
  second: ['group:strong-enzyme-inducers']
  severity: major
  description: >-
    {second} makes the body clear {first} so fast that it may stop working. Call the specialist
    today about the combination, and again before either medicine changes.

- id: opioids-with-inducers
  first: [oxycodone, hydrocodone, fentanyl, methadone, buprenorphine, tramadol, codeine]
  second: [rifampin, carbamazepine, phenytoin]
  severity: major
  description: >-
    {second} can weaken {first}, causing pain or withdrawal. When {second} ends, the opioid can
    build up and slow breathing. Call the prescriber before either one changes.

- id: anti-infectives-with-rifampin
  first: [atovaquone, raltegravir, clarithromycin, mycophenolate mofetil]
  second: [rifampin]
  severity: major
  description: >-
    Rifampin can lower {first} enough for treatment to fail. Call the prescriber today so that the
    plan can be adjusted.

- id: antiseizure-drugs-with-rifampin
  first: [phenytoin, lamotrigine, valproate]
  second: [rifampin]
  severity: major
  description: >-
    Rifampin can lower the level of {first} and let seizures return. Call the neurologist before
    rifampin starts or ends.

- id: corticosteroids-with-inducers
  first:
    - prednisolone
    - prednisone
    - dexamethasone
    - methylprednisolone
    - hydrocortisone
    - fludrocortisone
  second: ['group:strong-enzyme-inducers']
  severity: moderate
  description: >-
    {second} makes {first} wear off faster. Tell the prescriber, who may adjust it. For a child with
    adrenal disease, call the hormone team the same day.

- id: other-drugs-with-inducers
  first:
    - group:benzodiazepines
    - doxycycline
    - metronidazole
    - clarithromycin
    - erythromycin
    - fluconazole
    - griseofulvin
    - dapsone
    - albendazole
    - mebendazole
    - zidovudine
    - abacavir
    - raltegravir
    - theophylline
    - caffeine
    - levothyroxine
    - ondansetron
    - propranolol
    - metoprolol
    - carvedilol
    - losartan
    - flecainide
    - bosentan
    - montelukast
    - sertraline
    - escitalopram
    - amitriptyline
    - bupropion
    - group:sulfonylureas
    - hydroxychloroquine
    - morphine
    - terbinafine
    - linezolid
    - guanfacine
    - dronabinol
    - colchicine
  second: ['group:strong-enzyme-inducers']
  severity: moderate
  description: >-
    {second} speeds up the removal of {first}, so it may work less well. Make sure the prescriber
    knows about both, and call if symptoms return or do not improve.

- id: acid-blockers-with-rifampin
  first: ['group:proton-pump-inhibitors']
  second: [rifampin]
  severity: moderate
  description: Rifampin can keep {first} from working. Tell the doctor if reflux pain returns.

- id: vitamin-d-with-inducers
  first: ['group:vitamin-d']
  second: ['group:strong-enzyme-inducers']
  severity: moderate
  description: >-
    Over months, {second} uses up vitamin D and can weaken bones. Keep giving the vitamin, and ask
    whether its level should be checked.

- id: sensitive-drugs-with-moderate-inducers
  first:
    - group:calcineurin-inhibitors
    - group:mtor-inhibitors
    - group:pde5-inhibitors
    - group:cftr-modulators
    - group:dihydropyridines
    - dolutegravir
    - lopinavir
    - clarithromycin
    - rivaroxaban
    - oxycodone
    - hydrocodone
    - fentanyl
    - methadone
    - buprenorphine
    - midazolam
    - guanfacine
  second: ['group:moderate-enzyme-inducers']
  severity: moderate
  description: >-
    {second} can lower the level of {first}, which rises again when {second} ends. Make sure the
    specialist knows about both, and call if symptoms return.

- id: azoles-with-nevirapine
  first: [itraconazole, ketoconazole, voriconazole]
  second: [nevirapine]
  severity: major
  description: >-
    Nevirapine can keep {first} from working, and both can injure the liver. Call the prescriber
    before giving them together, unless they planned both. Call right away for yellow eyes, dark
    urine or repeated vomiting.

- id: azoles-with-isoniazid
  first: [itraconazole, ketoconazole]
  second: [isoniazid]
  severity: major
  description: >-
    Isoniazid can keep {first} from working, and both can injure the liver. Call the prescriber
    before giving them together, unless they planned both. Call right away for yellow eyes, dark
    urine or repeated vomiting.

- id: cyclosporine-level-decrease
  first: [cyclosporine]
  second: [griseofulvin, terbinafine, somatropin]
  severity: moderate
  description: >-
    {second} can lower the cyclosporine level. Tell the specialist before it starts, so that they
    can check.

- id: drugs-lowered-by-protease-inhibitors
  first: [lamotrigine, valproate, theophylline, levothyroxine, atovaquone]
  second: [ritonavir, lopinavir]
  severity: moderate
  description: >-
    {second} can lower the level of {first}, so it may work less well. Ask the prescriber whether a
    blood test is needed, and call if symptoms return.

- id: dolutegravir-with-moderate-inducers
  first: [dolutegravir]
  second: [oxcarbazepine, nevirapine]
  severity: major
  description: >-
    {second} can lower dolutegravir enough for HIV to grow. Keep to the schedule, and call the HIV
    clinic today about the combination.
