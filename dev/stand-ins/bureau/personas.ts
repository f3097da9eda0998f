import type { ProfileInput } from '@app/core/api/profile.ts';
import type { BureauDetails } from '@app/core/api/report.ts';

/** Each persona's story takes this many monthly reports. */
export const PERSONA_MONTH_COUNT = 6;

export interface Persona {
  description: string;
  mobile: string;
  profile: Required<ProfileInput>;
  details: BureauDetails;
}

const SALARIED_RESIDENT = {
  employmentType: 'salaried',
  hasBankAccount: true,
  isResident: true,
} as const;

export const PERSONAS = {
  excellent: {
    description: 'A long, clean history and low card use',
    mobile: '+919000000001',
    profile: {
      ...SALARIED_RESIDENT,
      fullName: 'Meera Iyer',
      birthDate: '1986-08-21',
      pan: 'ZZZPI0001A',
      employerName: 'Sample Software',
      monthlyIncome: 165_000,
      pincode: '600020',
    },
    details: {
      gender: 'female',
      street: '14 Sample Avenue, Adyar',
      city: 'Chennai',
      stateCode: '33',
      email: 'meera@borrower.example',
    },
  },
  stretched: {
    description: 'High card use, one late payment and enquiries that fade month by month',
    mobile: '+919000000002',
    profile: {
      ...SALARIED_RESIDENT,
      fullName: 'Rohan Deshmukh',
      birthDate: '1994-02-11',
      pan: 'ZZZPD0002B',
      employerName: 'Sample Logistics',
      monthlyIncome: 58_000,
      pincode: '411038',
    },
    details: {
      gender: 'male',
      street: '7 Sample Society, Kothrud',
      city: 'Pune',
      stateCode: '27',
      email: 'rohan@borrower.example',
    },
  },
  defaulted: {
    description: 'A written-off card, a settled loan and an overdue loan',
    mobile: '+919000000003',
    profile: {
      ...SALARIED_RESIDENT,
      fullName: 'Vikram Singh',
      birthDate: '1983-11-03',
      pan: 'ZZZPS0003C',
      employmentType: 'self-employed',
      employerName: 'Sample Hardware Store',
      monthlyIncome: 42_000,
      pincode: '302017',
    },
    details: {
      gender: 'male',
      street: '52 Sample Marg, Malviya Nagar',
      city: 'Jaipur',
      stateCode: '08',
      email: 'vikram@borrower.example',
    },
  },
  'new-to-credit': {
    description: 'No loan or card yet, so no score',
    mobile: '+919000000004',
    profile: {
      ...SALARIED_RESIDENT,
      fullName: 'Ananya Das',
      birthDate: '2002-06-30',
      pan: 'ZZZPD0004D',
      employerName: 'Sample Design Studio',
      monthlyIncome: 34_000,
      pincode: '700091',
    },
    details: {
      gender: 'female',
      street: '3 Sample Block, Salt Lake',
      city: 'Kolkata',
      stateCode: '19',
      email: 'ananya@borrower.example',
    },
  },
  'fraud-victim': {
    description: 'A loan, two enquiries, an address and a phone appear in the sixth month',
    mobile: '+919000000005',
    profile: {
      ...SALARIED_RESIDENT,
      fullName: 'Sana Qureshi',
      birthDate: '1990-12-09',
      pan: 'ZZZPQ0005E',
      employerName: 'Sample Hospital',
      monthlyIncome: 92_000,
      pincode: '226010',
    },
    details: {
      gender: 'female',
      street: '21 Sample Khand, Gomti Nagar',
      city: 'Lucknow',
      stateCode: '09',
      email: 'sana@borrower.example',
    },
  },
  'report-errors': {
    description: 'A loan listed twice, a closed loan with a balance and a wrong birth date',
    mobile: '+919000000006',
    profile: {
      ...SALARIED_RESIDENT,
      fullName: 'Joseph Mathew',
      birthDate: '1988-05-04',
      pan: 'ZZZPM0006F',
      employerName: 'Sample Shipping',
      monthlyIncome: 74_000,
      pincode: '682020',
    },
    details: {
      gender: 'male',
      street: '9 Sample Lane, Kadavanthra',
      city: 'Kochi',
      stateCode: '32',
      email: 'joseph@borrower.example',
    },
  },
} satisfies Record<string, Persona>;

export type PersonaName = keyof typeof PERSONAS;

export function findPersonaName(pan: string): PersonaName | undefined {
  return (Object.keys(PERSONAS) as PersonaName[]).find(
    (name) => PERSONAS[name].profile.pan === pan,
  );
}
