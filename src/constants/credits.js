// NLM requires this exact statement in every product that uses RxNorm.
const NLM_STATEMENT =
  'This product uses publicly available data courtesy of the U.S. National Library of Medicine (NLM), National Institutes of Health, Department of Health and Human Services; NLM is not responsible for the product and does not endorse or recommend this or any other product.';

export const CREDITS = [
  {
    title: 'Drug names: RxNorm',
    description: NLM_STATEMENT,
    url: 'https://www.nlm.nih.gov/research/umls/rxnorm/',
  },
  {
    title: 'Doctors, pharmacies and hospitals',
    description:
      'The NPPES provider file and Hospital General Information, from the Centers for Medicare & Medicaid Services (CMS).',
    url: 'https://data.cms.gov/provider-data/',
  },
  {
    title: 'Condition codes: ICD-10-CM',
    description:
      'From the National Center for Health Statistics at the Centers for Disease Control and Prevention (CDC).',
    url: 'https://www.cdc.gov/nchs/',
  },
  {
    title: 'ZIP codes',
    description:
      'The zipcodes library by Sean Pianka, with data from GeoNames (CC BY 4.0), unitedstateszipcodes.org and the U.S. Postal Service.',
    url: 'https://github.com/seanpianka/zipcodes',
  },
  {
    title: 'Typeface: Nunito',
    description: 'By the Nunito Project Authors, under the SIL Open Font License 1.1.',
    url: 'https://github.com/googlefonts/nunito',
  },
];
