- id: strong-cyp3a4-inhibitors
  drugs:
    - clarithromycin
    - itraconazole
    - ketoconazole
    - posaconazole
    - voriconazole
    - ritonavir
    - lopinavir

- id: moderate-cyp3a4-inhibitors
  drugs: [erythromycin, fluconazole, diltiazem, verapamil]

- id: strong-enzyme-inducers
  drugs: [rifampin, carbamazepine, phenytoin, phenobarbital]

- id: moderate-enzyme-inducers
  drugs: [bosentan, nevirapine, dexamethasone, oxcarbazepine]

- id: cyp2d6-inhibitors
  drugs: [fluoxetine, bupropion, terbinafine]

- id: cyp2c19-inhibitors
  drugs: [fluconazole, voriconazole, omeprazole, esomeprazole, fluoxetine, cimetidine, cannabidiol]

- id: strong-cyp3a4-inhibitors-without-topical-form
  drugs: [clarithromycin, itraconazole, posaconazole, voriconazole, ritonavir, lopinavir]
