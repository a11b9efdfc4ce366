- id: glucose-lowering-with-fluoroquinolones
  first: ['group:insulins', 'group:sulfonylureas']
  second: ['group:fluoroquinolones']
  severity: major
  description: >-
    {second} can make blood sugar swing dangerously low or high with {first}. Call the diabetes team
    before giving them together, and check blood sugar more often.

- id: sulfonylureas-with-inhibitors
  first: ['group:sulfonylureas']
  second: [fluconazole, voriconazole, miconazole, sulfamethoxazole, clarithromycin]
  severity: major
  description: >-
    {second} can make {first} build up and cause severe low blood sugar. Call the prescriber before
    giving them together, unless they planned both. {first} is not for children, so call Poison
    Control at 1-800-222-1222 if your child swallowed any.

- id: glucose-lowering-with-beta-blockers
  first: ['group:insulins', 'group:sulfonylureas']
  second: ['group:nonselective-beta-blockers', 'group:selective-beta-blockers', clonidine]
  severity: moderate
  description: >-
    {second} can hide the warning signs of low blood sugar from {first} and slow the recovery. Tell
    the diabetes team, and check blood sugar more often.

- id: additive-hypoglycemia
  first: ['group:insulins', 'group:sulfonylureas']
  second:
    - group:salicylates
    - sulfamethoxazole
    - hydroxychloroquine
    - linezolid
    - group:ssris
    - group:renin-angiotensin-inhibitors
    - group:sulfonylureas
  severity: moderate
  description: >-
    {second} can make low blood sugar more likely with {first}. Check it more often, and keep fast
    sugar at hand.

- id: glucose-raising-drugs
  first: ['group:insulins', 'group:sulfonylureas']
  second:
    - group:systemic-corticosteroids
    - group:thiazides
    - group:loop-diuretics
    - group:beta-agonists
    - group:oral-decongestants
    - group:calcineurin-inhibitors
    - somatropin
    - diazoxide
    - ritonavir
    - lopinavir
  severity: moderate
  description: >-
    {second} can raise blood sugar and work against {first}. Check it more often, and call the
    diabetes team for high readings or ketones.

- id: diazoxide-with-diuretics
  first: [diazoxide]
  second: ['group:thiazides', 'group:loop-diuretics']
  severity: moderate
  description: >-
    These are often paired on purpose, but {second} can push blood sugar higher. Keep checking it,
    and call the team for high readings.

- id: propranolol-with-corticosteroids
  first: [propranolol, nadolol]
  second: [prednisolone, prednisone, dexamethasone, methylprednisolone]
  severity: moderate
  description: >-
    A long course of {second} makes low blood sugar from {first} more likely. Tell the prescriber,
    above all if the steroid is for wheezing, and keep feedings regular. Call 911 if your child is
    limp or hard to wake.

- id: somatropin-with-corticosteroids
  first: [somatropin]
  second: [prednisolone, prednisone, dexamethasone, methylprednisolone, hydrocortisone]
  severity: moderate
  description: >-
    Growth hormone and {second} can each weaken the other. Make sure the hormone team knows about
    both, and call for unusual tiredness or vomiting.

- id: duplicate-mealtime-insulins
  first: [insulin lispro]
  second: ['insulin aspart, human']
  severity: major
  description: >-
    Both are mealtime insulin, so giving both is a double dose that can drop blood sugar
    dangerously. Call the diabetes team to confirm which one to use, and at once if your child has
    had both.
