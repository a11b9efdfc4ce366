- id: pyloric-stenosis
  title: Pyloric stenosis
  synonyms: [hypertrophic pyloric stenosis]
  icd_code: Q40.0
  age_bands: [0-3m, 3-12m]
  prevalence: uncommon
  care_level: emergency
  care_overrides:
    - age_band: 3-12m
      care_level: see_doctor
      urgency: now
  specialty: pediatric_surgery
  characteristic_symptoms: [forceful-vomiting]
  general_symptoms:
    [vomiting, repeated-vomiting, spitting-up, always-hungry, weight-loss, poor-weight-gain,
     fewer-wet-diapers, no-urine, constipation, fussiness, sunken-soft-spot, dry-mouth, tiredness,
     sleepier-than-usual, belly-lump]
  emergency_signs: >-
    A young baby who vomits forcefully after most feeds and is hungry again right away needs the ER
    now.
  summary: >-
    Milk shoots out with force soon after feeds, more often each day, and the baby wants to eat
    again at once. It usually starts at 3 to 6 weeks and is rare after 3 months. A short operation
    cures it.
  causes: >-
    The muscle at the stomach’s outlet thickens until milk can’t pass. It is more common in boys, in
    some families, and after certain antibiotics in the first weeks.
  treatments: |-
    - Have your baby seen right away. Changing formula won’t help.
    - An ultrasound confirms it, and IV fluids correct the body’s salts first.
    - A surgeon then loosens the muscle. Most babies feed within hours and go home in a day or two.
  when_to_call: |-
    - **Go to the ER** for forceful vomiting after two or more feeds in a row under 3 months, or at any age with green vomit, no pee in 8 hours or unusual sleepiness.
    - **Call the doctor now** for repeated forceful vomiting in an older baby.
  sources:
    - title: 'Merck Manual: Hypertrophic pyloric stenosis'
      url: https://merckmanuals.com/en-ca/home/children-s-health-issues/gastrointestinal-disorders-in-children/hypertrophic-pyloric-stenosis

- id: intussusception
  title: Intussusception
  synonyms: [telescoped bowel]
  icd_code: K56.1
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: uncommon
  care_level: emergency
  specialty: pediatric_surgery
  characteristic_symptoms: [jelly-stool, screaming-episodes]
  general_symptoms:
    [pulling-legs-up, vomiting, repeated-vomiting, green-vomit, tummy-pain, severe-tummy-pain,
     pale-skin, tiredness, sleepier-than-usual, hard-to-wake, floppy, inconsolable-crying,
     fussiness, blood-streaked-stool, bloody-diarrhea, heavy-rectal-bleeding, mucus-in-stool,
     belly-lump, hard-swollen-belly, poor-appetite, refusing-feeds, diarrhea, bloating]
  emergency_signs: >-
    Waves of severe pain every 15 to 20 minutes, often with vomiting, paleness, sleepiness or
    jelly-like poop, need the ER now.
  summary: >-
    One part of the bowel slides inside the next and blocks it. A child suddenly screams and draws
    up the legs, goes quiet or sleepy, and then it happens again. Dark red, jelly-like poop is a
    late sign, so don’t wait for it.
  causes: >-
    It is most common from 3 months to 3 years, often after a virus has made tissue in the bowel
    wall swell. Rarely it follows a rotavirus vaccine by about a week.
  treatments: |-
    - Go to the ER even if your child seems fine between bouts. Give nothing to eat or drink.
    - An ultrasound finds it, and an air or liquid enema usually pushes the bowel back.
    - Surgery is needed if that fails. It can come back, mostly in the first few days.
  when_to_call: |-
    - **Call 911** if your child is limp, gray or hard to wake.
    - **Go to the ER** for repeated bouts of severe pain, green vomit or bloody, jelly-like poop.
  sources:
    - title: 'Children’s Health: Pediatric intussusception'
      url: https://www.childrens.com/specialties-services/specialty-centers-and-programs/gastroenterology/programs-and-services/intestinal-rehabilitation-program/intussusception

- id: volvulus
  title: Twisted bowel (volvulus)
  synonyms: [malrotation, midgut volvulus, bowel obstruction]
  icd_code: K56.2
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatric_surgery
  characteristic_symptoms: [green-vomit, hard-swollen-belly]
  general_symptoms:
    [
      vomiting,
      repeated-vomiting,
      forceful-vomiting,
      bloody-vomit,
      severe-tummy-pain,
      tummy-pain,
      bloating,
      inconsolable-crying,
      fussiness,
      pulling-legs-up,
      refusing-feeds,
      poor-appetite,
      blood-streaked-stool,
      heavy-rectal-bleeding,
      constipation,
      pale-skin,
      sleepier-than-usual,
      looks-very-ill,
    ]
  emergency_signs: >-
    Green vomit or a hard, swollen belly needs the ER now, even if your child looks well.
  summary: >-
    The bowel twists on itself and cuts off its own blood supply. The key sign is vomit the color of
    grass or spinach, and the belly may look normal at first. It is most common in the first month,
    and every hour matters.
  causes: >-
    In some babies the bowel did not settle into its usual place before birth, which is called
    malrotation. It hangs from a narrow stalk that can twist.
  treatments: |-
    - Go to the ER and say “green vomit” at the desk. Bring a photo or the stained cloth.
    - Stop all feeds.
    - Doctors take X-rays with contrast liquid, and operate at once if the bowel is twisted.
  when_to_call: |-
    - **Call 911** if your child is pale, limp or hard to wake.
    - **Go to the ER** for even one green vomit, a tight, tender belly, or bloody poop with pain.
  sources:
    - title: 'MSD Manual: Intestinal malrotation'
      url: https://www.msdmanuals.com/en-sg/home/children-s-health-issues/birth-defects-of-the-digestive-tract/intestinal-malrotation

- id: appendicitis
  title: Appendicitis
  icd_code: K35.80
  age_bands: [1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatric_surgery
  characteristic_symptoms: [severe-tummy-pain]
  general_symptoms:
    [tummy-pain, fever, high-fever, fever-over-a-day, vomiting, repeated-vomiting, poor-appetite,
     refusing-feeds, hard-swollen-belly, bloating, refusing-to-walk, limping, pulling-legs-up,
     diarrhea, fussiness, inconsolable-crying, tiredness, looks-very-ill, very-high-fever,
     slightly-warm, constipation, pale-skin]
  emergency_signs: >-
    Belly pain that keeps getting worse, or makes your child lie still or refuse to walk, needs the
    ER now.
  summary: >-
    Steady, worsening belly pain with vomiting, fever and no appetite. Toddlers often hurt all over
    the belly and don’t want to walk or be moved. It is rare at this age, but the appendix bursts
    sooner than in older children.
  causes: >-
    The appendix, a small pouch on the large bowel, gets blocked and then infected. Early on it can
    pass for a stomach bug.
  treatments: |-
    - Go to the ER, with nothing to eat or drink on the way.
    - Don’t give laxatives or an enema.
    - Expect blood tests and an ultrasound. Treatment is antibiotics and usually surgery.
  when_to_call: |-
    - **Go to the ER** for severe or worsening pain, a belly too tender to touch, or pain with walking.
    - **Call the doctor now** for belly pain that is constant for 2 hours, or that began before the vomiting.
  sources:
    - title: 'Merck Manual: Appendicitis in children'
      url: https://merckmanuals.com/home/quick-facts-children-s-health-issues/digestive-disorders-in-children/appendicitis-in-children

- id: meckel-diverticulum
  title: Bleeding Meckel’s diverticulum
  synonyms: [Meckel diverticulum, intestinal bleeding]
  icd_code: Q43.0
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: emergency
  specialty: pediatric_surgery
  characteristic_symptoms: [heavy-rectal-bleeding]
  general_symptoms:
    [
      black-stool,
      jelly-stool,
      blood-streaked-stool,
      bloody-diarrhea,
      pale-skin,
      tiredness,
      racing-heart,
      tummy-pain,
    ]
  emergency_signs: >-
    A diaper with a lot of red or maroon blood needs the ER now, even if your child has no pain.
  summary: >-
    A sudden, painless passing of a lot of brick-red or maroon blood. It comes from a small pouch in
    the bowel, and a child can lose much blood while still looking comfortable.
  causes: >-
    About 2 in 100 people are born with this leftover pouch, and most never know. In some it makes
    stomach acid, which wears a bleeding sore in the bowel beside it.
  treatments: |-
    - Go to the ER with the diaper or a photo, and hold off on food and drink.
    - Doctors check the blood count, give fluids or blood if needed, and look for the pouch with a scan.
    - Surgery to remove it is a lasting cure.
  when_to_call: |-
    - **Call 911** if your child is very pale, limp or faints.
    - **Go to the ER** for more than streaks of blood, clots, or maroon poop, or black poop with paleness.
  sources:
    - title: 'MSD Manual: Meckel diverticulum'
      url: https://www.msdmanuals.com/en-sg/home/quick-facts-children-s-health-issues/digestive-disorders-in-children/meckel-diverticulum

- id: hirschsprung-disease
  title: Hirschsprung disease
  synonyms: [congenital megacolon, aganglionosis]
  icd_code: Q43.1
  age_bands: [0-3m, 3-12m, 1-3y]
  prevalence: rare
  care_level: see_doctor
  urgency: within_days
  care_overrides:
    - age_band: 0-3m
      care_level: see_doctor
      urgency: now
  specialty: pediatric_surgery
  characteristic_symptoms: [no-first-stool]
  general_symptoms:
    [
      constipation,
      bloating,
      hard-swollen-belly,
      vomiting,
      green-vomit,
      poor-weight-gain,
      poor-appetite,
      gas,
      slow-growth,
    ]
  summary: >-
    The last part of the bowel can’t relax, so poop backs up. The usual clue is no poop in the first
    48 hours of life. Milder cases show up as stubborn constipation since birth, with a big belly
    and slow growth.
  causes: >-
    Nerve cells did not grow all the way down the bowel before birth. It is more common in boys and
    in children with Down syndrome.
  treatments: |-
    - Tell the doctor when your baby first pooped. Don’t try enemas or laxatives on your own.
    - An X-ray and a tiny sample of the rectum’s lining make the diagnosis.
    - Surgery removes the section without nerves, and most children then do well.
  when_to_call: |-
    - **Go to the ER** for green vomit, a tight swollen belly, or fever with explosive, foul diarrhea. This applies after surgery too.
    - **Call the doctor now** if a newborn has not pooped by 48 hours.
    - **Call within a few days** for constipation that has been there since the first weeks.
  sources:
    - title: 'National Organization for Rare Disorders: Hirschsprung disease'
      url: https://rarediseases.org/rare-diseases/hirschsprungs-disease/
