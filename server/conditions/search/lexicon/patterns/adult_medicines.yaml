classes:
  gave: [gave, give, given, took, taken, had]
  # One dose of these can harm a child under 3, so giving one is not routine.
  adult_medicine: [opioid, oxycodone, oxycontin, percocet, hydrocodone, vicodin, norco, codeine,
    tramadol, morphine, methadone, fentanyl, buprenorphine, suboxone, xanax, alprazolam, ambien,
    sleeping pill, promethazine, phenergan, loperamide, imodium, lomotil, benzonatate, tessalon,
    nyquil, excedrin]

patterns:
  swallowed-medicine:
    - gave adult_medicine
