import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/notifications.ts';

export default {
  notifications: {
    title: 'შეტყობინებები',
    unread: 'შეტყობინებები, წაუკითხავი: {{unreadCount}}',
    new: 'ახალი',
    emptyTitle: 'ჯერ არაფერია',
    emptyMessage: 'დაჯავშნეთ კორტი ან შეუერთდით თამაშს. შეხსენებები და ცვლილებები აქ გამოჩნდება.',
    settingsHint:
      'აირჩიეთ, რა მოგივიდეთ ტელეფონზე ან Telegram-ში. აპში ყველა შეტყობინება მაინც გამოჩნდება.',
    categories: {
      bookings: 'ჯავშნების ცვლილებები',
      reminders: 'შეხსენებები',
      slotAlerts: 'გათავისუფლებული კორტები',
      matches: 'მატჩები',
      tournaments: 'ტურნირები',
      lessons: 'ვარჯიშები',
      clubs: 'კლუბის მართვა',
      account: 'ჩემი ანგარიში',
    },
  },
} satisfies Translation<typeof english>;
