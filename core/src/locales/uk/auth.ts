import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/auth.ts';

export default {
  auth: {
    signIn: 'Увійти',
    intro: 'Увійдіть або створіть акаунт за номером телефону. Ми надішлемо код.',
    phone: 'Номер телефону',
    phoneHint: 'Іноземний номер почніть із + і коду країни. Код для нього надійде в Telegram.',
    sendCode: 'Отримати код',
    enterCode: 'Введіть код',
    codeSent: 'Ми надіслали код на {{phone}}. Він діє 5 хвилин.',
    code: 'Шестизначний код',
    resend: 'Надіслати новий код',
    resendIn: 'Новий код через {{seconds}} с',
    useAccessKey: 'У мене є ключ доступу',
    accessKey: 'Ключ доступу',
    accessKeyHint: 'Для рецензентів магазинів застосунків. Решта входить за номером телефону.',
    codeMessage: 'Код Padel Tennis Booking: {{code}}. Нікому його не повідомляйте.',
    operatorContact: 'Якщо це помилка, зверніться до нас: {{operatorContact}}.',
    writeToOperator: 'Написати листа',
  },
  onboarding: {
    welcome: 'Знайомство',
    nameHint: 'Це ім’я бачать клуби та інші гравці.',
    mainSport: 'Основний вид спорту',
    questionnaireIntro: 'Далі 8 коротких запитань визначать ваш стартовий рейтинг.',
    yourLevel: 'Ваш рівень',
    ratingHint:
      'Шкала рейтингу: від 1.00 до 7.00. Ваш змінюватиметься після кожного рейтингового матчу.',
    cityQuestion: 'Де ви граєте?',
    location: 'Геопозиція',
    locationTitle: 'Спочатку найближчі корти',
    locationMessage:
      'Геопозиція залишається на пристрої. Без неї відстані приховано, а першими йдуть клуби, ближчі до центру міста.',
  },
  device: { calendarDenied: 'Дозвольте доступ до календаря в налаштуваннях телефону.' },
  appUpdate: {
    title: 'Оновіть застосунок',
    message:
      'Ця версія більше не підтримується. Ваші бронювання та ненадіслані результати збережуться.',
    openStore: 'Оновити',
  },
  errors: {
    app_update_required: 'Щоб продовжити, оновіть застосунок.',
    invalid_access_key: 'Цей ключ доступу не підходить. Перевірте його й повторіть.',
    invalid_phone: 'Схоже, у номері помилка.',
    invalid_code: 'Неправильний код. Перевірте й повторіть.',
    code_expired: 'Код більше не діє. Отримайте новий.',
    code_attempts_exceeded: 'Забагато невдалих спроб. Отримайте новий код.',
    code_resend_too_soon: 'Новий код можна отримати через {{retryAfterSeconds}} с.',
    code_limit_reached: 'Забагато запитів коду. Спробуйте пізніше.',
    account_suspended: 'Цей акаунт заблоковано.',
    phone_required: 'Спочатку підтвердьте номер телефону.',
    sign_in_unavailable: 'Вхід недоступний, повторіть',
    phone_unreachable:
      'На цей номер не вдається надіслати код. Перевірте його або вкажіть інший мобільний номер.',
  },
} satisfies Translation<typeof english>;
