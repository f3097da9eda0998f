import type { PersonaName } from '@app/dev/stand-ins/bureau/personas.ts';
import { expect, test } from 'vitest';
import { translateStep } from '../../core/credit/plan/plans.ts';
import { setUpEnvironment } from '../../support/environment.ts';
import { getPlan, registerPersona } from './personas.ts';

const environment = setUpEnvironment();

test.each<[PersonaName, string, [english: string, hindi: string][]]>([
  ['excellent', 'little-to-do', []],
  [
    'stretched',
    'can-improve',
    [
      ['Pay ₹21,000 off your card ending 4417', '4417 वाले कार्ड के ₹21,000 चुकाएँ'],
      ['Pay every EMI and bill on time for 6 months', '6 महीने तक हर किस्त और बिल समय पर भरें'],
    ],
  ],
  [
    'defaulted',
    'can-improve',
    [
      [
        'Pay the ₹8,970 overdue on your loan ending 6612',
        '6612 वाले लोन पर ₹8,970 का पिछला बकाया चुकाएँ',
      ],
      [
        'Repay the ₹38,400 written off on your card ending 1189',
        '1189 वाले कार्ड के राइट-ऑफ़ हुए ₹38,400 चुकाएँ',
      ],
      [
        'Ask what it takes to close the settled loan ending 40KL',
        'पूछें कि सेटल हुए 40KL वाले लोन को बंद करने में कितना लगेगा',
      ],
      ['Pay every EMI and bill on time for 6 months', '6 महीने तक हर किस्त और बिल समय पर भरें'],
    ],
  ],
  [
    'new-to-credit',
    'no-score',
    [
      [
        'If a card would be useful, start with one against a fixed deposit',
        'कार्ड काम का लगे, तो एफ़डी पर मिलने वाले कार्ड से शुरू करें',
      ],
      [
        'When you need credit, apply to one lender at a time',
        'कर्ज़ की ज़रूरत हो, तो एक बार में एक ही लेंडर को आवेदन करें',
      ],
    ],
  ],
  [
    'fraud-victim',
    'can-improve',
    [
      ['Check that the loan ending 7391 is yours', '7391 वाले लोन को देखें: क्या यह आपका है?'],
      ['Check 4 new entries on your report', 'रिपोर्ट की 4 नई एंट्रियाँ जाँचें'],
    ],
  ],
  [
    'report-errors',
    'can-improve',
    [
      [
        'Dispute the loan ending 0932 that is listed twice',
        'दो बार दर्ज 0932 वाले लोन पर विवाद दर्ज करें',
      ],
      [
        'Dispute the balance on the closed loan ending 5147',
        'बंद हो चुके 5147 वाले लोन के बकाया पर विवाद दर्ज करें',
      ],
      ['Check your name and date of birth on your report', 'रिपोर्ट में अपना नाम और जन्म तिथि जाँचें'],
    ],
  ],
])('the %s borrower has the outlook %s and the expected steps', async (name, outlook, titles) => {
  const plan = await getPlan(await registerPersona(environment, name, 2));
  const openSteps = plan.steps.filter(({ status }) => status === 'todo');

  expect(plan.outlook).toBe(outlook);
  expect(
    openSteps.map((step) => [translateStep(step, 'en').title, translateStep(step, 'hi').title]),
  ).toEqual(titles);
});
