classes:
  # Listed so that "bit a hot dog" and "cat scratch on face" do not match.
  unrelated: [hot dog, scratch, dog tick, flea, asthma attack, allergy attack, sneezing attack,
    coughing attack]
  animal: [pit bull, pitbull, rottweiler, shepherd, terrier, coyote]
  bitten: [bite, bit, snapped at, latched]
  attacked: [attacked, savaged, tore, ripped]
  head: [face, cheek, lip, nose, eye, eyelid, ear, chin, forehead, head, scalp, neck]
  deep: [deep, gaping, chunk, gash]
  blood: [blood]
  flowing: [pouring, gushing, spurting, squirting, pumping, spraying, streaming, profusely]
  digit: [finger, fingertip, thumb, toe]
  severed: [came off, cut off, chopped off, sliced off, hanging off, severed]
  nail: [nail, skin, scab, bandage]

patterns:
  serious-bite:
    - animal bitten head
    - bitten head animal
    - bitten animal head
    - animal attacked
    - attacked animal
    - animal bitten ... deep
    - bitten animal ... deep
  heavy-bleeding:
    - blood flowing
    - flowing blood
    - digit severed
