import { defineText } from './define-text.ts';

export const complaintsText = defineText({
  en: {
    help: {
      title: 'Help',
      heading: 'Something wrong with us or a lender?',
      body: 'Tell us here. You should have a reply within 30 days. If you do not, or it does not settle the matter, you can go to the RBI Ombudsman for free.',
      file: 'Make a complaint',
      yourComplaints: 'Your complaints',
      ourOfficer: 'Our grievance officer',
      partners: 'Our partner lenders',
      noPartners: 'No lender has joined us yet.',
      notALender: 'We are not a lender, and never ask you for money. Pay only your lender.',
    },
    form: {
      title: 'Make a complaint',
      subject: 'Who is it about?',
      description: 'What happened?',
      descriptionHint:
        'Give dates and amounts, and say what would put it right. Never write an OTP or password.',
      submit: 'Send complaint',
    },
    detail: {
      title: 'Complaint',
      reference: 'Complaint {{referenceNumber}}',
      summary: 'About {{subject}} · sent {{filedOn, day}}',
      due: 'A reply is due by {{dueOn, day}}',
      daysLeft_zero: 'Today is the last day',
      daysLeft_one: '{{count}} day left',
      daysLeft_other: '{{count}} days left',
      next: 'We will tell you when there is a reply. If there is none by then, this page will show how to go to the RBI Ombudsman.',
      overdue: 'There was no reply by {{dueOn, day}}. We are sorry.',
      replied: 'Our reply, {{repliedOn, day}}',
      yourWords: 'What you told us',
      lenderOfficer: 'You can also contact the lender',
    },
    ombudsman: {
      overdue: 'You can now go to the RBI Ombudsman',
      answered: 'Not satisfied? You can go to the RBI Ombudsman',
      deadline:
        'It is free. Complain by {{lastDay, day}}, name the lender concerned, and quote complaint {{referenceNumber}}.',
      expired:
        'The usual time limit ended on {{lastDay, day}}. RBI’s helpline can tell you what is still possible.',
      open: 'Complain at {{host}}',
      call: 'Call {{phone}}',
    },
    status: { open: 'Waiting for a reply', overdue: 'Overdue', answered: 'Answered' },
    errors: {
      'too-many-complaints':
        'You already have {{maxCount}} complaints waiting for a reply. Please call or e-mail our grievance officer.',
    },
    notifications: {
      answered: {
        title: 'Your complaint has a reply',
        body: 'Read our reply to complaint {{referenceNumber}}.',
      },
      overdue: {
        title: 'Your complaint has had no reply for 30 days',
        body: 'You can now take complaint {{referenceNumber}} to the RBI Ombudsman, for free.',
      },
    },
  },
  hi: {
    help: {
      title: 'मदद',
      heading: 'हमसे या किसी लेंडर से कोई परेशानी है?',
      body: 'हमें यहाँ बताएँ। आपको 30 दिन में जवाब मिलना चाहिए। जवाब न मिले या उससे बात न बने, तो आप मुफ़्त में RBI लोकपाल के पास जा सकते हैं।',
      file: 'शिकायत करें',
      yourComplaints: 'आपकी शिकायतें',
      ourOfficer: 'हमारे शिकायत अधिकारी',
      partners: 'हमारे पार्टनर लेंडर',
      noPartners: 'अभी कोई लेंडर हमसे नहीं जुड़ा है।',
      notALender: 'हम लेंडर नहीं हैं और आपसे कभी पैसे नहीं माँगते। भुगतान सिर्फ़ अपने लेंडर को करें।',
    },
    form: {
      title: 'शिकायत करें',
      subject: 'शिकायत किसके बारे में है?',
      description: 'क्या हुआ?',
      descriptionHint:
        'तारीखें और रकम लिखें, और बताएँ कि आप क्या समाधान चाहते हैं। ओटीपी या पासवर्ड कभी न लिखें।',
      submit: 'शिकायत भेजें',
    },
    detail: {
      title: 'शिकायत',
      reference: 'शिकायत {{referenceNumber}}',
      summary: '{{subject}} के बारे में · {{filedOn, day}} को भेजी',
      due: 'जवाब {{dueOn, day}} तक मिलना चाहिए',
      daysLeft_zero: 'आज आख़िरी दिन है',
      daysLeft_one: '{{count}} दिन बाकी',
      daysLeft_other: '{{count}} दिन बाकी',
      next: 'जवाब आने पर हम आपको बताएँगे। तब तक जवाब न आया, तो यहीं RBI लोकपाल के पास जाने का तरीका दिखेगा।',
      overdue: '{{dueOn, day}} तक जवाब नहीं आया। हमें खेद है।',
      replied: 'हमारा जवाब, {{repliedOn, day}}',
      yourWords: 'आपने क्या बताया',
      lenderOfficer: 'आप लेंडर से भी संपर्क कर सकते हैं',
    },
    ombudsman: {
      overdue: 'अब आप RBI लोकपाल के पास जा सकते हैं',
      answered: 'संतुष्ट नहीं हैं? आप RBI लोकपाल के पास जा सकते हैं',
      deadline:
        'यह मुफ़्त है। {{lastDay, day}} तक शिकायत करें, संबंधित लेंडर का नाम और शिकायत नंबर {{referenceNumber}} बताएँ।',
      expired:
        'सामान्य समय-सीमा {{lastDay, day}} को खत्म हो गई। अब क्या हो सकता है, यह RBI की हेल्पलाइन बता सकती है।',
      open: '{{host}} पर शिकायत करें',
      call: '{{phone}} पर फ़ोन करें',
    },
    status: { open: 'जवाब का इंतज़ार', overdue: 'समय निकल गया', answered: 'जवाब मिला' },
    errors: {
      'too-many-complaints':
        'आपकी {{maxCount}} शिकायतों पर जवाब आना बाकी है। कृपया हमारे शिकायत अधिकारी को फ़ोन या ईमेल करें।',
    },
    notifications: {
      answered: {
        title: 'आपकी शिकायत का जवाब आया है',
        body: 'शिकायत {{referenceNumber}} पर हमारा जवाब पढ़ें।',
      },
      overdue: {
        title: 'आपकी शिकायत पर 30 दिन से जवाब नहीं आया',
        body: 'अब आप शिकायत {{referenceNumber}} को मुफ़्त में RBI लोकपाल के पास ले जा सकते हैं।',
      },
    },
  },
});
