import { defineText } from './define-text.ts';

export const notificationsText = defineText({
  en: {
    title: 'Notifications',
    unread: 'Unread',
    unreadCount: '{{total}} unread',
    openWithUnread: 'Notifications, {{total}} unread',
    markAllRead: 'Mark all as read',
    empty: {
      title: 'Nothing here yet',
      message: 'We will tell you here when your report changes or a lender replies.',
    },
    unknown: { title: 'You have an update', body: 'Open it to see what changed.' },
  },
  hi: {
    title: 'सूचनाएँ',
    unread: 'नई',
    unreadCount: '{{total}} नई',
    openWithUnread: 'सूचनाएँ, {{total}} नई',
    markAllRead: 'सभी पढ़ लीं',
    empty: {
      title: 'अभी यहाँ कुछ नहीं है',
      message: 'रिपोर्ट बदलने या लेंडर का जवाब आने पर हम आपको यहाँ बताएँगे।',
    },
    unknown: { title: 'आपके लिए एक अपडेट है', body: 'क्या बदला, यह देखने के लिए इसे खोलें।' },
  },
});
