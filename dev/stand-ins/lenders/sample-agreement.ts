import { formatPercent, formatRupees } from '@app/core/money.ts';
import type { OfferTerms, TranslatedText } from '@app/core/offers/terms.ts';
import type { SampleLender } from './sample-lenders.ts';

export function buildSampleAgreement(lender: SampleLender, terms: OfferTerms): TranslatedText {
  const { name, phone, email } = lender.grievanceOfficer;
  const amount = formatRupees(terms.amount);
  const rate = formatPercent(terms.ratePa);
  return {
    en: `<h1>Personal loan agreement</h1>
<p>${lender.name} is fictional, and this sample binds nobody. Proposal ${terms.proposalNumber}.</p>
<h2>1. The loan</h2>
<p>If we approve your application, we will lend you ${amount} at ${rate} a year on the reducing balance.</p>
<h2>2. Repayment</h2>
<p>You will repay it in ${terms.tenureMonths} monthly instalments, directly to us.</p>
<h2>3. Charges</h2>
<p>We will charge nothing that the Key Facts Statement does not list.</p>
<h2>4. Cooling-off period</h2>
<p>During the ${lender.coolingOffDays}-day period after disbursal you may leave by paying the principal and the proportionate APR.</p>
<h2>5. Recovery agents</h2>
<p>We will tell you an agent's name before they contact you.</p>
<h2>6. Grievances</h2>
<p>Contact ${name} on ${phone} or at ${email}.</p>`,
    hi: `<h1>पर्सनल लोन एग्रीमेंट</h1>
<p>${lender.name} काल्पनिक है और यह नमूना किसी पर लागू नहीं होता। प्रस्ताव ${terms.proposalNumber}।</p>
<h2>1. लोन</h2>
<p>आवेदन मंज़ूर होने पर हम आपको घटते बकाये पर सालाना ${rate} की दर से ${amount} देंगे।</p>
<h2>2. भुगतान</h2>
<p>आप इसे ${terms.tenureMonths} मासिक किस्तों में सीधे हमें चुकाएँगे।</p>
<h2>3. शुल्क</h2>
<p>जो शुल्क मुख्य तथ्य विवरण में नहीं है, वह हम नहीं लेंगे।</p>
<h2>4. कूलिंग-ऑफ़ अवधि</h2>
<p>पैसा मिलने के ${lender.coolingOffDays} दिन के भीतर आप मूलधन और उतने दिनों का एपीआर चुकाकर लोन छोड़ सकते हैं।</p>
<h2>5. वसूली एजेंट</h2>
<p>किसी एजेंट के संपर्क करने से पहले हम आपको उसका नाम बताएँगे।</p>
<h2>6. शिकायतें</h2>
<p>${name} से ${phone} या ${email} पर संपर्क करें।</p>`,
  };
}
