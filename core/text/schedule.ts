import { defineText } from './define-text.ts';

/** The repayment schedule and its exported files. Part of the `calculator` namespace. */
export const scheduleText = defineText({
  en: {
    title: 'Repayment schedule',
    firstDueOn: 'First EMI date',
    eachInstalment: 'Each EMI is {{instalment, rupees}}',
    columns: {
      instalmentNumber: 'No.',
      dueOn: 'Due',
      opening: 'Opening balance',
      principal: 'Principal',
      interest: 'Interest',
      instalment: 'EMI',
      closing: 'Balance',
    },
    row: 'EMI {{instalmentNumber}}, due {{dueOn, day}}: principal {{principal, rupees}}, interest {{interest, rupees}}, leaving {{closing, rupees}}',
    rounding: 'In rounded rupees, so a row can be ₹1 off.',
    shareCsv: 'Share as CSV',
    shareCalendar: 'Add to calendar',
    eventTitle: 'Loan EMI of {{instalment, rupees}} due',
    eventTitleWithLender: 'EMI of {{instalment, rupees}} due to {{lenderName}}',
    eventDescription:
      'EMI {{instalmentNumber}} of {{instalmentCount}}. Keep the money in your bank account a day early. If your lender’s schedule differs, follow that.',
    missingTitle: 'No loan to show',
    missingMessage: 'Enter a loan in the calculator to see its schedule.',
  },
  hi: {
    title: 'किस्तों की सूची',
    firstDueOn: 'पहली किस्त की तारीख',
    eachInstalment: 'हर किस्त {{instalment, rupees}} की है',
    columns: {
      instalmentNumber: 'क्र.',
      dueOn: 'तारीख',
      opening: 'शुरुआती बकाया',
      principal: 'मूलधन',
      interest: 'ब्याज',
      instalment: 'किस्त',
      closing: 'बकाया',
    },
    row: 'किस्त {{instalmentNumber}}, तारीख {{dueOn, day}}: मूलधन {{principal, rupees}}, ब्याज {{interest, rupees}}, बकाया {{closing, rupees}}',
    rounding: 'हर रकम पूरे रुपये में है, इसलिए किसी पंक्ति में ₹1 का फ़र्क हो सकता है।',
    shareCsv: 'CSV फ़ाइल भेजें',
    shareCalendar: 'कैलेंडर में जोड़ें',
    eventTitle: 'लोन की {{instalment, rupees}} की किस्त देनी है',
    eventTitleWithLender: '{{lenderName}} को {{instalment, rupees}} की किस्त देनी है',
    eventDescription:
      '{{instalmentCount}} में से किस्त {{instalmentNumber}}। एक दिन पहले बैंक खाते में पैसे रखें। लेंडर की सूची अलग हो, तो उसी को मानें।',
    missingTitle: 'दिखाने के लिए कोई लोन नहीं',
    missingMessage: 'किस्तों की सूची देखने के लिए कैलकुलेटर में लोन भरें।',
  },
});
