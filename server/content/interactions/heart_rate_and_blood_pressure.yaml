- id: beta-blockers-with-rate-limiting-drugs
  first: ['group:nonselective-beta-blockers', 'group:selective-beta-blockers']
  second: ['group:rate-limiting-calcium-blockers', amiodarone]
  severity: major
  description: >-
    {first} and {second} both slow the heart, and together can slow it dangerously. Call the
    prescriber before giving them together, unless they planned both. Call 911 if your child is
    limp, gray or faints.

- id: antiarrhythmics-with-calcium-blockers
  first: [amiodarone, flecainide, 'group:rate-limiting-calcium-blockers']
  second: ['group:rate-limiting-calcium-blockers']
  severity: major
  description: >-
    Together, {first} and {second} can block the heart’s signals and weaken its pumping. Call the
    prescriber before giving them together, unless they planned both. Call 911 for fainting or
    sudden limpness.

- id: clonidine-with-rate-limiting-drugs
  first: [clonidine]
  second:
    - group:nonselective-beta-blockers
    - group:selective-beta-blockers
    - group:rate-limiting-calcium-blockers
  severity: major
  description: >-
    Clonidine with {second} can slow the heart too much, and missed clonidine doses can make blood
    pressure surge. Call the prescriber before giving them together, unless they planned both. Keep
    both on schedule once they are started. Call 911 for fainting or sudden limpness.

- id: additive-bradycardia
  first: ['group:nonselective-beta-blockers', 'group:selective-beta-blockers', digoxin]
  second:
    - group:nonselective-beta-blockers
    - group:selective-beta-blockers
    - flecainide
    - clonidine
    - guanfacine
  severity: moderate
  description: >-
    {first} and {second} both slow the heart. Specialists sometimes combine them with monitoring.
    Make sure the prescriber knows about both, and call for a slow pulse, paleness or unusual
    tiredness.

- id: lacosamide-with-conduction-slowing
  first: [lacosamide, lopinavir]
  second:
    - group:nonselective-beta-blockers
    - group:selective-beta-blockers
    - group:rate-limiting-calcium-blockers
    - digoxin
    - flecainide
    - amiodarone
    - lacosamide
    - carbamazepine
    - phenytoin
    - lamotrigine
  severity: moderate
  description: >-
    {first} and {second} can both slow the signals inside the heart. Ask the prescriber whether an
    ECG is needed. Call 911 for fainting or sudden limpness.

- id: beta-agonists-with-nonselective-blockers
  first: ['group:nonselective-beta-blockers']
  second: ['group:beta-agonists', theophylline]
  severity: major
  description: >-
    {first} can tighten the airways and keep {second} from opening them. Still give rescue treatment
    when it is needed, and call the doctor right away about any wheezing. Call 911 if breathing does
    not ease.

- id: beta-agonists-with-selective-blockers
  first: ['group:selective-beta-blockers']
  second: ['group:beta-agonists', theophylline]
  severity: moderate
  description: >-
    {first} can make {second} work less well. Give rescue treatment as planned, and call the doctor
    if wheezing does not ease.

- id: epinephrine-with-nonselective-blockers
  first: [epinephrine]
  second: ['group:nonselective-beta-blockers']
  severity: major
  description: >-
    Always give epinephrine for a severe allergic reaction, then call 911. Tell the crew about
    {second}, which can weaken its effect and cause high blood pressure with a slow pulse. Ask the
    allergist about this ahead of time.

- id: epinephrine-with-selective-blockers
  first: [epinephrine]
  second: ['group:selective-beta-blockers']
  severity: moderate
  description: >-
    Always give epinephrine for a severe allergic reaction, then call 911. Tell the crew about
    {second}, which can make it work less well.

- id: epinephrine-with-potentiators
  first: [epinephrine]
  second: [amitriptyline, linezolid]
  severity: major
  description: >-
    Always give epinephrine for a severe allergic reaction, then call 911. Tell the crew about
    {second}, which can make blood pressure and pulse rise much further.

- id: linezolid-with-stimulants
  first: [linezolid]
  second:
    - group:oral-decongestants
    - oxymetazoline
    - tetrahydrozoline
    - group:adhd-stimulants
    - bupropion
  severity: major
  description: >-
    Linezolid with {second} can push blood pressure dangerously high. Call the prescriber before
    giving them together, unless they planned both. Call 911 for a seizure, or sudden screaming with
    vomiting.

- id: additive-stimulation
  first: ['group:oral-decongestants', caffeine, theophylline, 'group:adhd-stimulants']
  second: ['group:oral-decongestants', caffeine, theophylline, 'group:adhd-stimulants']
  severity: moderate
  description: >-
    {first} and {second} both speed up the heart and can cause jitters and poor sleep. Check with
    the doctor or pharmacist that both are right for your child. Call the doctor for a pulse that
    keeps racing at rest.

- id: beta-agonists-with-stimulants
  first: ['group:beta-agonists']
  second: ['group:oral-decongestants', caffeine, theophylline, 'group:adhd-stimulants']
  severity: moderate
  description: >-
    {first} and {second} both speed up the heart and can cause jitters. Give breathing treatments as
    planned, tell the doctor about both, and call for a pulse that keeps racing at rest.

- id: potentiated-airway-stimulants
  first: [linezolid, amitriptyline]
  second: ['group:beta-agonists', caffeine, theophylline]
  severity: moderate
  description: >-
    {first} can strengthen the effect of {second} on pulse and blood pressure. Give breathing
    treatments as planned, and tell the doctor about a racing heart.

- id: decongestants-with-amitriptyline
  first: [amitriptyline]
  second: ['group:oral-decongestants', clonidine, oxymetazoline, guanfacine]
  severity: major
  description: >-
    Amitriptyline with {second} can cause a dangerous rise in blood pressure. Call the prescriber
    before giving them together, unless they planned both.

- id: decongestants-with-heart-drugs
  first: ['group:oral-decongestants']
  second:
    - group:nonselective-beta-blockers
    - group:selective-beta-blockers
    - digoxin
    - clonidine
    - flecainide
  severity: moderate
  description: >-
    {first} raises blood pressure and can upset the heart’s rhythm, working against {second}. Use
    saline for a stuffy nose, and call the prescriber if your child has had both.

- id: additive-hypotension
  first: ['group:renin-angiotensin-inhibitors']
  second: ['group:loop-diuretics', 'group:thiazides']
  severity: moderate
  description: >-
    {first} and {second} are often prescribed together. They can lower blood pressure too far and
    strain the kidneys when a child is short of fluid. Call the care team for vomiting, diarrhea or
    fewer wet diapers.

- id: vasodilators-with-antihypertensives
  first: ['group:pde5-inhibitors', diazoxide, baclofen]
  second:
    - group:dihydropyridines
    - group:renin-angiotensin-inhibitors
    - clonidine
    - carvedilol
    - labetalol
  severity: moderate
  description: >-
    {first} and {second} can both lower blood pressure. Make sure the prescriber knows about both,
    and call if your child is pale, floppy or unusually tired.

- id: beta-blockers-with-antihypertensives
  first: [propranolol, nadolol, carvedilol, 'group:selective-beta-blockers', labetalol]
  second: ['group:dihydropyridines', 'group:loop-diuretics', 'group:thiazides']
  severity: moderate
  description: >-
    {first} and {second} are sometimes combined on purpose, but blood pressure can fall too low.
    Keep checkups, and call if your child is pale or unusually tired.

- id: duplicate-pde5-inhibitors
  first: [sildenafil]
  second: [tadalafil]
  severity: major
  description: >-
    These work the same way, and together can drop blood pressure dangerously. Call the heart team
    to confirm which one your child should be taking.

- id: nsaids-with-beta-blockers
  first: ['group:nsaids']
  second: [propranolol, nadolol, carvedilol, sotalol, 'group:selective-beta-blockers', labetalol]
  severity: moderate
  description: >-
    More than a few days of {first} can make the body hold fluid and weaken the effect of {second}
    on blood pressure. Ask the prescriber which pain medicine to use.
