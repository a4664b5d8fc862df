// The English contract, clause for clause the same as the Russian one. A falsy clause is omitted.

const SITE_CLAUSES = {
  construction:
    'The Client provides access to the site, power, water and storage for materials, and obtains the permits that the construction requires.',
  renovation:
    'The Client provides access to the premises, power and water, and obtains approval for any change of layout.',
  land_work:
    'The Client provides vehicle access to the plot and shows its boundaries and underground utilities before the work starts.',
  equipment_repair:
    'The Client hands over the equipment or gives access to it, and reports known faults. The Provider is responsible for equipment in its care and returns replaced parts on request.',
  special_machinery:
    'The Provider supplies serviceable machinery with an operator. The Client provides an access road and a safe site, and reports utilities in the work area.',
  events:
    'The Client provides access to the venue and agrees the programme and the number of guests in advance.',
};

const DEFAULT_SITE_CLAUSE =
  'The Client supplies in good time the information, source materials and access that the services require.';

function buildSubjectSection(values) {
  const {type, isService, contractor, title, address, hasAddress} = values;
  const workDuty = `carry out the ${type === 'repair' ? 'repair' : 'work'}`;
  return {
    title: 'Subject',
    clauses: [
      `The ${contractor} shall ${isService ? 'provide the services' : workDuty} for the order “${title}”, and the Client shall accept and pay for ${isService ? 'them' : 'the result'}.`,
      'The scope, quantities and prices are set out in the estimate (Appendix 1), which forms part of this contract.',
      (hasAddress || type === 'works') && `Place of performance: ${address}.`,
    ],
  };
}

function buildPriceSection(values) {
  const {contractor, price, vatLine, advance, remainder} = values;
  return {
    title: 'Price and payment',
    clauses: [
      `The contract price is fixed at ${price}. ${vatLine}.`,
      advance &&
        `The Client pays an advance of ${advance} before the ${values.isService ? 'services start' : 'work starts'}. The advance counts towards the price.`,
      remainder &&
        `The Client pays ${advance ? `the remaining ${remainder}` : 'the price'} within three business days after acceptance. The parties may agree on payment in stages.`,
      values.isSelfEmployed &&
        `The ${contractor} pays professional income tax and issues a tax receipt for each payment.`,
    ],
  };
}

function buildSections(values) {
  const {type, industry, isService, contractor, warrantyMonths} = values;
  return [
    buildSubjectSection(values),
    {
      title: 'Dates',
      clauses: [
        `The start date is ${values.startDate}, and the completion date is ${values.deadline}.`,
        `The ${contractor} promptly reports anything that puts these dates at risk. The parties agree new dates in writing.`,
      ],
    },
    buildPriceSection(values),
    {
      title: 'Materials and conditions',
      clauses: [
        `The ${contractor} supplies the ${type === 'repair' ? 'parts and materials' : 'materials'} listed in the estimate and is responsible for their quality. The Client supplies any others or, by prior agreement, pays for them separately.`,
        SITE_CLAUSES[industry] ?? DEFAULT_SITE_CLAUSE,
      ],
    },
    {
      title: 'Handover and acceptance',
      clauses: [
        'Within three business days after notice of completion, the Client inspects the result and either signs the certificate or lists the defects in writing. A stage may be accepted by its own certificate.',
        `The ${contractor} corrects the defects for which it is responsible free of charge, within an agreed reasonable time.`,
      ],
    },
    {
      title: 'Rights to the result',
      clauses: [
        type === 'creative' &&
          'The exclusive right to the result created under this contract passes to the Client on full payment; the fee for it is included in the price. The Provider may show the result in a portfolio with the Client’s consent.',
      ],
    },
    {
      title: 'Warranty and liability',
      clauses: [
        warrantyMonths
          ? `A ${warrantyMonths}-month warranty runs from the day of acceptance. It does not cover normal wear or the effects of misuse.`
          : 'The Client may make claims for defects within the periods set by law.',
        'The parties are liable for a breach under the law of the Russian Federation. Nothing in this contract limits the Client’s rights as a consumer.',
      ],
    },
    {
      title: 'Changes and termination',
      clauses: [
        `The parties record extra ${isService ? 'services' : 'work'} and a new price in advance, in a supplementary agreement. The Client may refuse to pay for anything that was not agreed.`,
        isService
          ? 'The Client may withdraw from this contract at any time by reimbursing the costs that the Provider has actually incurred.'
          : 'The Client may withdraw from this contract at any time before handover by paying for the completed part and for any incurred costs that it does not include.',
        'This contract takes effect when signed and is made in two copies, one for each party.',
      ],
    },
    {title: 'Additional terms', clauses: values.extraTerms},
  ];
}

const formatParty = ({name, label, signerName}) =>
  `${name} (the ${label}${signerName && `, represented by ${signerName}`})`;

export const EN_CONTRACT_TEXTS = {
  names: {
    works: 'Works contract',
    repair: 'Repair contract',
    services: 'Services contract',
    creative: 'Services contract',
  },
  appendix: 'Appendix 1',
  signatures: 'Details and signatures',
  formatPreamble: (contractor, client) =>
    `${formatParty(contractor)} and ${formatParty(client)} agree as follows.`,
  buildSections,
};
