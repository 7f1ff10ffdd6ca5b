import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/clubPage.ts';

export default {
  clubPage: {
    title: 'Страница клуба',
    upcoming: 'Ближайшие',
    noEvents: 'Пока ничего не запланировано',
    noEventsHint: 'Здесь появятся открытые матчи, турниры и групповые занятия клуба.',
    createMatch: 'Создать матч',
    open: 'Посмотреть глазами игрока',
    shareLink: 'Поделиться ссылкой',
    slug: 'Короткий адрес',
    slugHint:
      'От 3 до 40 латинских букв, цифр и дефисов. Прежние адреса и напечатанные плакаты продолжат работать.',
    listProduct: 'Показывать на странице клуба',
    productsHint: 'Выберите, какие товары видят игроки',
    amenities: 'Удобства',
    chooseAmenities: 'Что есть в клубе',
    amenityNames: {
      parking: 'Парковка',
      changingRooms: 'Раздевалки',
      showers: 'Душевые',
      lockers: 'Шкафчики',
      cafe: 'Кафе',
      shop: 'Магазин',
      wifi: 'Бесплатный Wi-Fi',
      lighting: 'Освещение',
      heating: 'Отопление',
      playground: 'Детская зона',
      stepFreeAccess: 'Доступная среда',
    },
    poster: {
      print: 'Распечатать плакат',
      share: 'Поделиться плакатом',
      callsToAction: {
        managed: 'Сканируйте и бронируйте корт',
        external: 'Сканируйте и найдите игру',
      },
      hint: 'Матчи, турниры и тренеры. Ничего не нужно устанавливать.',
      telegramHint: 'Если ничего не открылось, распечатайте из браузера.',
    },
  },
  errors: {
    club_page_unlisted: 'Короткий адрес и плакат доступны, когда клуб опубликован.',
    club_slug_taken: 'Этот адрес занят другим клубом.',
    club_slug_limit_reached: 'Лимит адресов клуба: {{limit}}. Выберите один из прежних.',
  },
} satisfies Translation<typeof english>;
