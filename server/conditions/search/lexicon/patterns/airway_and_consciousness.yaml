classes:
  # Listed so that "can’t breathe through his nose" and "coughing fit" do not match.
  unrelated: [not breathe through, not breathe out of, not breathing fast, not breathing hard,
    trouble breathing through, coughing fit, crying fit, screaming fit, fit of, not wake me,
    shaking head, shaking his head, shaking her head, bruise, birthmark, mark, spot, vein, rash,
    popsicle, eye, gum]
  struggling: [struggle, trouble, fighting, gasping, straining, laboring, working hard, hardly,
    not catch, not get, not seem to]
  breathing: [breathe, air]
  not_breathing: [not breathe]
  blue: [blue, purple, gray, dusky]
  lips: [lip, face, mouth]
  tongue: [tongue, throat, airway, windpipe]
  swollen: [swollen, closing, tightening, doubled in size]
  stuck: [stuck, lodged, wedged, caught in, blocking]
  choking: [choke, gag]
  silent: [silent, not cry, not cough, not sound, not noise, not make a sound, not making any sound,
    not making noise, back blows, heimlich]
  unresponsive: [unresponsive, unconscious, not wake, hard to wake, not rouse, not stay awake]
  absent: [not respond, not react, eyes rolled, eyes rolling, eyes are rolling, foaming, frothing]
  jerking: [jerk, twitch, shake, went stiff, went rigid]
  seizing: [having a seizure, had a seizure, is seizing, started seizing]

patterns:
  struggling-to-breathe:
    - struggling breathing
  blue-lips:
    - lips|tongue blue
  swollen-tongue:
    - tongue swollen
  choking:
    - stuck tongue
    - choking ... silent|not_breathing|blue
  hard-to-wake:
    - unresponsive
  seizure:
    - seizing
    - jerking ... absent|unresponsive
    - absent|unresponsive ... jerking
