classes:
  hives: [hives, welts, urticaria, wheals]
  face: [lip, face]
  swollen: [swollen, blew up, blowing up]
  # The signs that the anaphylaxis care rules combine with hives or swollen lips.
  second_sign: [vomit, wheeze, hoarse, stridor, trouble breathing, struggling to breathe,
    not breathe, short of breath, floppy, went limp, faint, went pale, turning pale]
  cough: [cough]
  food: [formula, milk, shellfish]
  bee: [bee, sting]

patterns:
  severe-allergic-reaction:
    - hives ... second_sign
    - second_sign ... hives
    - face swollen ... second_sign
    - swollen face ... second_sign
    - second_sign ... face swollen
    - second_sign ... swollen face
    - food ... face swollen
    - food ... swollen face
    - face swollen ... food
    - swollen face ... food
    - food|bee ... hives|swollen ... cough
    - hives|swollen ... food|bee ... cough
