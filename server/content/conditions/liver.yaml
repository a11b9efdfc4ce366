- id: hepatitis
  title: Inflamed liver (hepatitis)
  synonyms: [hepatitis A, viral hepatitis]
  icd_code: B19.9
  age_bands: [3-12m, 1-3y]
  prevalence: rare
  care_level: see_doctor
  urgency: now
  specialty: pediatric_gastroenterology
  characteristic_symptoms: [jaundice]
  general_symptoms:
    [dark-urine, pale-stool, fever, vomiting, diarrhea, tummy-pain, poor-appetite, tiredness,
     itchy-skin]
  summary: >-
    After the newborn weeks, yellow eyes and skin can mean that the liver is inflamed. The pee may
    be dark and the poop pale. It needs a blood test the same day.
  causes: >-
    Most often a virus such as hepatitis A, which spreads through poop on hands and food. Too much
    acetaminophen and some other medicines can also harm the liver.
  treatments: |-
    - Most children recover with rest and fluids, while blood tests follow the liver.
    - Ask the doctor before giving any medicine, including acetaminophen.
    - Wash hands after each diaper change, and ask whether others at home need the vaccine.
  when_to_call: |-
    - **Go to the ER** for yellow skin with confusion, unusual drowsiness, bruising or bleeding.
    - **Call the doctor now** if the whites of the eyes are yellow.
  sources:
    - title: 'Arnold Palmer Hospital for Children: Hepatitis symptoms'
      url: https://www.arnoldpalmerhospital.com/pediatric-specialties/arnold-palmer-hospital-center-for-digestive-health-and-nutrition/conditions/hepatitis-a-b-and-c/symptoms
