classes:
  testicle: [testicle, scrotum, ballsack, nutsack]
  # Also a toy, so it needs swelling as well as a color.
  slang: [ball, sack]
  swollen: [swollen]
  discolored: [purple, blue, black]

patterns:
  painful-testicle:
    - testicle discolored
    - testicle|slang swollen ... discolored
    - testicle|slang discolored ... swollen
