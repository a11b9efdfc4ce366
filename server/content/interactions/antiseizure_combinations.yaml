- id: valproate-with-lamotrigine
  first: [valproate]
  second: [lamotrigine]
  severity: major
  description: >-
    Valproate doubles the lamotrigine level and raises the risk of a life-threatening rash.
    Neurologists combine them with a slower build-up, so follow the calendar exactly. Call right
    away for any rash, fever or mouth sores.

- id: valproate-with-enzyme-inducing-drugs
  first: [valproate]
  second: [phenobarbital, phenytoin, carbamazepine]
  severity: major
  description: >-
    Valproate and {second} change each other’s levels, and together raise the risk of liver injury
    in young children. Keep every blood test. Go to the ER for repeated vomiting or unusual
    sleepiness.

- id: valproate-hyperammonemia
  first: [valproate]
  second: [topiramate]
  severity: major
  description: >-
    Together these can raise ammonia in the blood and lower body temperature. Ask the neurologist
    about blood tests. Go to the ER for vomiting with confusion or unusual sleepiness.

- id: valproate-with-cannabidiol
  first: [valproate]
  second: [cannabidiol]
  severity: major
  description: >-
    Together these make liver injury and low platelets more likely. Confirm with the neurologist
    that blood tests are planned. Call right away for yellow eyes, dark urine or repeated vomiting.

- id: valproate-level-effects
  first: [valproate]
  second: [lorazepam, diazepam, amitriptyline, erythromycin, acetazolamide, zonisamide]
  severity: moderate
  description: >-
    Valproate with {second} can cause extra sleepiness, because one can build up. Tell the
    neurologist about both, and keep to any seizure rescue plan.

- id: antiseizure-drugs-with-inducers
  first:
    - lamotrigine
    - topiramate
    - zonisamide
    - oxcarbazepine
    - cannabidiol
    - carbamazepine
    - phenytoin
    - phenobarbital
  second: ['group:strong-enzyme-inducers', oxcarbazepine]
  severity: moderate
  description: >-
    {first} and {second} can change each other’s levels. The neurologist allows for this, so tell
    them before either one changes. Call for more seizures, wobbliness or unusual sleepiness.

- id: levetiracetam-with-inducers
  first: [levetiracetam]
  second: [carbamazepine, phenytoin]
  severity: minor
  description: >-
    {second} can lower levetiracetam slightly and add to drowsiness. They are often used together.
    Tell the neurologist about unsteadiness or more seizures.

- id: vigabatrin-with-retinotoxic-drugs
  first: [vigabatrin]
  second: [hydroxychloroquine, ethambutol, amiodarone]
  severity: major
  description: >-
    Vigabatrin and {second} can each damage sight permanently. Call the prescriber before giving
    them together, unless they planned both. Keep every eye exam.

- id: vigabatrin-with-corticosteroids
  first: [vigabatrin]
  second: [prednisolone, prednisone, dexamethasone, methylprednisolone, corticotropin]
  severity: moderate
  description: >-
    These are often combined for infantile spasms. Long use of {second} can affect the eyes, adding
    to vigabatrin’s risk to sight. Give both as prescribed and keep every eye exam.

- id: antiseizure-drugs-with-b-vitamins
  first: [phenobarbital, phenytoin, carbamazepine]
  second: [folic acid, vitamin B6]
  severity: minor
  description: >-
    Large amounts of {second} can lower the level of {first}. The amount in baby vitamins is not a
    concern. Tell the neurologist about any separate supplement.

- id: vigabatrin-with-low-dose-corticosteroids
  first: [vigabatrin]
  second:
    - hydrocortisone
    - fludrocortisone
    - betamethasone
    - triamcinolone
    - budesonide
    - fluticasone
    - beclomethasone
  severity: minor
  description: >-
    A steroid that is inhaled, put on the skin or given as hormone replacement is unlikely to add to
    vigabatrin’s risk to sight. Tell the eye doctor about {second}, and keep every eye exam.
