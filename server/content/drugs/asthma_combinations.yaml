- rxcui: '389132'
  name: budesonide / formoterol
  ingredients: ['19831', '25255']
  category: Asthma and breathing
  brand_names: [Symbicort, Breyna]
  forms: [inhaled]
  strengths: [80 mcg-4.5 mcg/puff, 160 mcg-4.5 mcg/puff]
  age_limits:
    - level: ask_doctor
      message: >-
        It is labeled for older children. Use it only as a lung or allergy specialist prescribed.
  purpose: An inhaled steroid with a long-acting airway opener, for asthma that is hard to control.
  how_to_give: >-
    Shake it and use a spacer with a mask, then wipe the face and brush the teeth. Follow the asthma
    plan during a flare.
  side_effects: Thrush, hoarseness, shakiness and a fast pulse.
  when_to_call: >-
    Call 911 for blue lips or a struggle to breathe. Call the doctor if rescue medicine is needed
    more often.

- rxcui: '1002293'
  name: formoterol / mometasone
  ingredients: ['25255', '108118']
  category: Asthma and breathing
  brand_names: [Dulera]
  forms: [inhaled]
  strengths: [50 mcg-5 mcg/puff, 100 mcg-5 mcg/puff]
  age_limits:
    - level: ask_doctor
      message: >-
        It is labeled for older children. Use it only as a lung or allergy specialist prescribed.
  purpose: An inhaled steroid with a long-acting airway opener, for asthma that is hard to control.
  how_to_give: >-
    Shake it and use a spacer with a mask, then wipe the face and brush the teeth. Follow the asthma
    plan during a flare.
  side_effects: Thrush, hoarseness, shakiness and a fast pulse.
  when_to_call: >-
    Call 911 for blue lips or a struggle to breathe. Call the doctor if rescue medicine is needed
    more often.

- rxcui: '25255'
  name: formoterol
  category: Asthma and breathing
  brand_names: [Perforomist]
  synonyms: [formoterol fumarate]
  forms: [inhaled]
  strengths: [4.5 mcg/puff with budesonide, 5 mcg/puff with mometasone]
  age_limits:
    - level: ask_doctor
      message: >-
        It is labeled for older children. Use it only as a lung or allergy specialist prescribed.
  purpose: The long-acting airway opener in Symbicort and Dulera.
  how_to_give: >-
    For asthma it must always go with an inhaled steroid. Never use an adult’s nebulizer vials.
  side_effects: Shakiness, a fast pulse and poor sleep.
  when_to_call: Call 911 if breathing gets worse after a dose.
