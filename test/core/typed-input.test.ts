import {
  readDate,
  readLumpSum,
  readMobile,
  readMonthCount,
  readPan,
  readPercent,
  readPincode,
  readRupees,
} from '@app/core/typed-input.ts';
import { describe, expect, test } from 'vitest';

/** Declares one test per input. A row is an expected result followed by the inputs that yield it. */
function describeReader(readText, { values, problems }) {
  const toCases = (rows) =>
    rows.flatMap(([expected, texts]) => texts.map((text) => [text, expected]));

  describe(readText.name, () => {
    test.each(toCases(values))('reads %j as %j', (text, value) => {
      expect(readText(text)).toEqual({ ok: true, value });
    });

    test.each(toCases(problems))('rejects %j as %s', (text, problem) => {
      expect(readText(text)).toEqual({ ok: false, problem });
    });
  });
}

describeReader(readRupees, {
  values: [
    [100_000, ['100000', '1,00,000', '100,000', '₹ 1,00,000', '1 00 000', '1 Lac', '१ लाख रुपये']],
    [25_000, ['Rs. 25,000/-', '25000.00', '२५०००', '২৫০০০', '２５０００', 'INR 25000', '₨25000']],
    [25_000, ['Rupees 25,000 only', 'Rs: 25000', '25 हज़ार', '25000 रूपए', '25000.', '025000']],
    [150_000, ['1.5 lakh', '1 lakh 50 thousand', '1 लाख 50 हज़ार', '1L50k', '1 laakh 50 hazaar']],
    [150_000, ['1 lakh and 50 thousand', '1 lakh, 50 thousand', 'Rs 1 lakh 50,000/-']],
    [2_500, ['2 thousand 500', '2 हजार 5 सौ', '25 hundred']],
    [45_000, ['45000/month', '45,000 per month', '45k pm', '45000 P.M.', '45k/mo', '45k monthly']],
    [45_000, ['Rs. 45,000/- per month only', '45000/-pm', '45 thousand rupees a month']],
    [45_000, ['45 हज़ार रुपये महीना', '45000 प्रति माह', '45000 हर महीने']],
    [110_000, ['1.1 lakhs']],
    [200_000, ['2L']],
    [50_000, ['50k', '.5L', '50000/-']],
    [12_500_000, ['1.25 cr']],
    [0, ['0']],
  ],
  problems: [
    ['required', ['', ' ', '₹']],
    ['negative-number', ['-5000', '−₹5,000', '₹-5000']],
    ['not-a-number', ['1e5', '0x10', 'Infinity', 'lakh', '1.00.000', '$500', '20-25k']],
    ['not-a-number', ['45m', '12 months', '20k-25k', '1 lakh or 2', '5 hundred thousand']],
    ['ambiguous-amount', ['1 lakh 50', '2k5', '20k 25k', '50 thousand 1 lakh', '1 lakh 0.5 lakh']],
    ['ambiguous-amount', ['1.5 lakh 20 thousand', '1 lakh 150 thousand']],
    ['not-monthly', ['6 lakh per year', '6 LPA', '600000 p.a.', '6 लाख सालाना', '800/day']],
    ['whole-rupees', ['25000.50', '1.2345k', '25.000']],
    ['misplaced-comma', ['25,00', '1,5 lakh', ',500', '1,,000']],
    ['number-too-large', ['9'.repeat(20)]],
  ],
});

describeReader(readLumpSum, {
  values: [[150_000, ['₹1,50,000/-', '1 lakh 50 thousand']]],
  problems: [['not-a-lump-sum', ['5000/month', '5k pm', '5000 महीना', '1 lakh a year']]],
});

describeReader(readPercent, {
  values: [
    [12, ['12', '12.', '12,', '12 % p.a.', '12 per cent', '12% per annum', '12 प्रतिशत सालाना']],
    [10.99, ['10.99%']],
    [0.5, ['.5']],
    [12.5, ['12,5', '१२.५']],
  ],
  problems: [
    ['required', ['', '%']],
    ['negative-number', ['-1']],
    ['not-a-number', ['12..5', '1,000', '1e1', '12 5', '2% p.m.']],
  ],
});

describeReader(readMonthCount, {
  values: [
    [18, ['18', '18.0', '18 Months', '18m', '१८ महीने', '1.5 years', '1,5 yr', '1.5 साल']],
    [18, ['1 year 6 months', '1y6m', '1 साल और 6 महीने']],
  ],
  problems: [
    ['required', ['']],
    ['negative-number', ['-6']],
    ['whole-months', ['12.5', '1.1 years']],
    ['not-a-number', ['twelve', '90 days', '1 year 6', '1 year 12 months']],
  ],
});

describeReader(readMobile, {
  values: [
    [
      '+919876543210',
      ['9876543210', '+91 98765 43210', '09876543210', '919876543210', '0091-98765-43210'],
    ],
    ['+919876543210', ['(+91) 98765–43210', '+91 (0) 9876543210', '091 9876543210', '९८७६५४३२१०']],
    ['+919876543210', ['\u202a+91\u00a098765\u00a043210\u202c']],
    ['+919160900000', ['9160900000', '09160900000']],
  ],
  problems: [
    ['required', ['']],
    ['mobile-not-indian', ['5876543210', '+1 415 555 0100']],
    ['mobile-length', ['+91 98765 432101', '987654321', '+91 98765432', '0987654321']],
  ],
});

describeReader(readPan, {
  values: [
    ['ABCPD1234E', ['abcpd1234e', ' ABCPD 1234 E ', 'ABCPD-१२३४-E']],
    ['ABCDE1234F', ['ABCDE1234F']],
  ],
  problems: [
    ['required', ['']],
    ['pan-format', ['ABCPD1234EXTRA', 'ABCP01234E']],
  ],
});

describeReader(readPincode, {
  values: [['560001', ['560 001', '560-001', '५६०००१']]],
  problems: [['pincode-format', ['060001', '56001', '5600011']]],
});

describeReader(readDate, {
  values: [
    [
      '1994-03-05',
      ['05/03/1994', '5-3-1994', '5.3.1994', '05 / 03 / 1994', '05031994', '1994-03-05'],
    ],
    [
      '1994-03-05',
      [
        '5 Mar 1994',
        '5th March, 1994',
        '5th of March 1994',
        'March 5, 1994',
        '05MAR1994',
        '५ मार्च १९९४',
      ],
    ],
    ['1994-09-05', ['5 Sept. 1994', '5 सितंबर 1994', '5 सितम्बर 1994']],
    ['1996-02-29', ['29/02/1996', '29 फ़रवरी 1996']],
  ],
  problems: [
    ['required', ['']],
    ['date-does-not-exist', ['31/02/1994', '29/02/1900', '03/25/1994', '00/03/1994']],
    ['date-short-year', ['05/03/94', '050394']],
    ['date-format', ['05/03', '5 Ju 1994', '05/03/1994/1', '05/03/19945', 'yesterday']],
  ],
});
