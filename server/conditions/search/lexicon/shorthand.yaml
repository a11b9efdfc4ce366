# Replaced in the lowercase text, before it is split into words.
shorthand:
  can not: cannot
  can t: cannot
  will not: wont
  won t: wont
  no breathing difficulty: no trouble breathing
  no breathing issues: no trouble breathing
  no breathing problems: no trouble breathing
  w/o: without
  n/v: vomiting
  n&v: vomiting
  n and v: vomiting
  n/v/d: vomiting and diarrhea
  v/d: vomiting and diarrhea
  v&d: vomiting and diarrhea
  v and d: vomiting and diarrhea
  d/v: diarrhea and vomiting
  d&v: diarrhea and vomiting
  d & v: diarrhea and vomiting
  d+v: diarrhea and vomiting
  d n v: diarrhea and vomiting
  d and v: diarrhea and vomiting
  🤮: vomiting
  🤢: nausea
  🤒: fever
  🤧: sneezing
  💩: poop
