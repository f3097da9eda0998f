/** How to run each of the product's acceptance checks by hand, in their order. */
export const ACCEPTANCE_CHECKS = [
  'Sign in with an unused number. Profile setup opens, with no score or offers.',
  'On Profile setup, give a birth date 20 years ago. An age gap shows, and Offers stays disabled.',
  'In the calculator, enter ₹1,00,000, 12 months, 12% and no fee. EMI is ₹8,885 and interest ₹6,619.',
  'In the calculator, enter 61 months. An inline error replaces the result.',
  "Open an offer, set the app's connection to Down and reload. Score and calculator show, and Apply is disabled under the offline banner.",
  'As a new, eligible borrower, open Offers. It asks for PAN and address uploads.',
  'Upload too-large-6-mb.pdf as address proof. It is refused with a size message.',
  'Turn on "Quote 40% APR" for a lender and ask for offers. Its offer is not in the list.',
  'On an offer, tap Apply without ticking the consent. Nothing is submitted.',
  'Turn on Hold for a lender, apply, press Review here, then Withdraw in the app. Another offer can be applied for.',
  'Plant an enquiry and move on a month. An alert opens, and "Not me" raises a dispute.',
  'Tap Refresh in a month that has had a pull. The same score and date show, with the next refresh date.',
];
