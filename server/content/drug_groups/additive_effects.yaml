- id: high-qt-risk
  drugs: [amiodarone, sotalol, methadone, escitalopram, hydroxychloroquine]

- id: known-qt-risk
  drugs:
    - azithromycin
    - clarithromycin
    - erythromycin
    - ciprofloxacin
    - levofloxacin
    - fluconazole
    - flecainide
    - ondansetron

- id: conditional-qt-risk
  drugs:
    - voriconazole
    - posaconazole
    - itraconazole
    - lopinavir
    - ritonavir
    - tacrolimus
    - promethazine
    - hydroxyzine
    - amitriptyline
    - sertraline
    - fluoxetine
    - tramadol
    - buprenorphine
    - loperamide

- id: anticholinergics
  drugs: [oxybutynin, glycopyrronium, hyoscyamine, dicyclomine, atropine, belladonna alkaloids]

- id: other-sedatives
  drugs:
    - phenobarbital
    - gabapentin
    - baclofen
    - clonidine
    - amitriptyline
    - diphenoxylate
    - guanfacine
    - dronabinol

- id: sedating-antiseizure-drugs
  drugs:
    - levetiracetam
    - carbamazepine
    - oxcarbazepine
    - phenytoin
    - valproate
    - topiramate
    - zonisamide
    - lamotrigine
    - vigabatrin
    - cannabidiol

- id: seizure-threshold-lowering
  drugs:
    - theophylline
    - amitriptyline
    - promethazine
    - methylphenidate
    - metoclopramide
    - hydroxychloroquine
    - isoniazid
    - baclofen
    - ciprofloxacin
    - levofloxacin
    - amphetamine
    - lisdexamfetamine
    - dronabinol

- id: nephrotoxic-antivirals
  drugs: [acyclovir, valacyclovir, valganciclovir]

- id: myelosuppressants
  drugs:
    - methotrexate
    - mercaptopurine
    - azathioprine
    - hydroxyurea
    - mycophenolate mofetil
    - valganciclovir
    - zidovudine
    - linezolid
    - vincristine
    - sirolimus
    - everolimus

- id: hepatotoxic-drugs
  drugs:
    - isoniazid
    - rifampin
    - pyrazinamide
    - nevirapine
    - valproate
    - methotrexate
    - mercaptopurine
    - bosentan
    - cannabidiol
    - ketoconazole
    - voriconazole
    - itraconazole
    - amiodarone

- id: local-anesthetics
  drugs: [benzocaine, lidocaine, prilocaine]
