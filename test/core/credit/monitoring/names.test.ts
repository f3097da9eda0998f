import { isSameName } from '@app/core/credit/monitoring/names.ts';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['Asha Verma', 'VERMA ASHA'],
  ['Asha Verma', 'SMT. ASHA VERMA'],
  ['Asha Verma', 'ASHA VERMA W/O ROHIT SINGH'],
  ['Rajesh Kumar Sharma', 'R.K. SHARMA'],
  ['Rajesh Kumar Sharma', 'SHARMA RK'],
  ['Rajesh Kumar Sharma', 'RAJESH SHARMA'],
  ['Avul Pakir Jain Kalam', 'APJ KALAM'],
  ['Ram Kumar Yadav', 'YADAV RAMKUMAR'],
  ['Mohammed Irfan', 'MOHD IRFAN'],
  ["Maria D'Souza", 'MARIA D SOUZA'],
  ['Renée Pinto', 'RENEE PINTO'],
  ['Lakshmi', 'K LAKSHMI'],
  ['Lakshmi', 'LAKSHMI LAKSHMI'],
  ['Laxmi Narayan', 'LAKSHMINARAYAN'],
  ['Laxmi Verma', 'LAKSHMI VARMA'],
  ['Pooja Aggarwal', 'PUJA AGRAWAL'],
  ['Sandeep Chowdhury', 'SANDIP CHOUDHURI'],
  ['Sandeep Chaudhary', 'SANDIP CHOWDHURY'],
  ['Sridevi Nair', 'SRI DEVI NAYAR'],
  ['Rajkumari Singh', 'RAJ KUMARI SINGH'],
  ['Ramesh Patel', 'PATEL RAMESHBHAI'],
  ['Ramesh Patel', 'RAMESHKUMAR PATEL'],
  ['Ram Kumar', 'RAMKUMAR YADAV'],
  ['Shiv Kumar', 'SIVAKUMAR'],
  ['Geetha Srinivasan', 'GITA SHREENIWASAN'],
  ['Zakir Qureshi', 'JAKIR KURESHI'],
  ['S Ramesh', 'RAMESH KUMAR'],
  ['आशा वर्मा', 'ASHA VERMA'],
])('%s and %s are one name', (first, second) => {
  expect([isSameName(first, second), isSameName(second, first)]).toEqual([true, true]);
});

test.each([
  ['Asha Verma', 'USHA VERMA'],
  ['Asha Verma', 'ANITA VERMA'],
  ['Asha Verma', 'ASHA SHARMA'],
  ['Asha Verma', 'A SHARMA'],
  ['Rajesh Kumar Sharma', 'RAMESH KUMAR SHARMA'],
  ['Asha Sharma', 'ANITA HARISH SHARMA'],
  ['Ram Mehta', 'RAVI ANAND MEHTA'],
  ['S Suresh', 'S SANTOSH'],
  ['Md Irfan', 'MOHAMMED DANISH'],
  ['Sandeep Chaudhary', 'SANDEEP CHAUHAN'],
  ['Rajesh Kumar', 'RAJESH SHARMA'],
  ['Rajkumar', 'RAJ KAPOOR'],
  ['Karan Shah', 'KIRAN SHAH'],
  ['Sunil Patil', 'SONAL PATIL'],
  ['Amit Rao', 'AMITA RAO'],
  ['Om Prakash', 'JAI PRAKASH'],
  ['Lakshmi', 'SAVITHA'],
  ['Kumari', 'SAVITHA'],
])('%s and %s differ', (first, second) => {
  expect([isSameName(first, second), isSameName(second, first)]).toEqual([false, false]);
});

test('order, initials and a title never make a name differ', async () => {
  const words = ['Anand', 'Ishita', 'Kumar', 'Venkata', 'Rao', 'Om', 'Singh', 'Kaur'];
  const names = fc.shuffledSubarray(words, { minLength: 1, maxLength: 4 });
  await fc.assert(
    fc.property(
      names,
      fc.nat(3),
      fc.constantFrom('', 'Dr.', 'Shri'),
      (name, initialCount, title) => {
        const abbreviated = name.map((word, index) =>
          index < initialCount ? `${word[0]}.` : word,
        );
        expect(isSameName(name.join(' '), [title, ...abbreviated.reverse()].join(' '))).toBe(true);
      },
    ),
    { seed: 1 },
  );
});
