import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/clubPage.ts';

export default {
  clubPage: {
    title: 'Сторінка клубу',
    upcoming: 'Найближчі',
    noEvents: 'Поки нічого не заплановано',
    noEventsHint: 'Тут з’являться відкриті матчі, турніри та групові заняття клубу.',
    createMatch: 'Створити матч',
    open: 'Переглянути очима гравця',
    shareLink: 'Поділитися посиланням',
    slug: 'Коротка адреса',
    slugHint:
      'Від 3 до 40 латинських літер, цифр і дефісів. Попередні адреси й надруковані плакати працюватимуть і далі.',
    listProduct: 'Показувати на сторінці клубу',
    productsHint: 'Виберіть, які товари бачать гравці',
    amenities: 'Зручності',
    chooseAmenities: 'Що є в клубі',
    amenityNames: {
      parking: 'Парковка',
      changingRooms: 'Роздягальні',
      showers: 'Душові',
      lockers: 'Шафки',
      cafe: 'Кафе',
      shop: 'Крамниця',
      wifi: 'Безкоштовний Wi-Fi',
      lighting: 'Освітлення',
      heating: 'Опалення',
      playground: 'Дитяча зона',
      stepFreeAccess: 'Безбар’єрний доступ',
    },
    poster: {
      print: 'Надрукувати плакат',
      share: 'Поділитися плакатом',
      callsToAction: {
        managed: 'Скануйте та бронюйте корт',
        external: 'Скануйте та знайдіть гру',
      },
      hint: 'Матчі, турніри та тренери. Нічого не треба встановлювати.',
      telegramHint: 'Якщо нічого не відкрилося, надрукуйте з браузера.',
    },
  },
  errors: {
    club_page_unlisted: 'Коротка адреса та плакат доступні, коли клуб опубліковано.',
    club_slug_taken: 'Цю адресу зайняв інший клуб.',
    club_slug_limit_reached: 'Ліміт адрес клубу: {{limit}}. Виберіть одну з попередніх.',
  },
} satisfies Translation<typeof english>;
