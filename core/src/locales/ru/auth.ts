import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/auth.ts';

export default {
  auth: {
    signIn: 'Войти',
    intro: 'Войдите или создайте аккаунт по номеру телефона. Мы пришлём код.',
    phone: 'Номер телефона',
    phoneHint: 'Иностранный номер начните с + и кода страны. Код для него придёт в Telegram.',
    sendCode: 'Получить код',
    enterCode: 'Введите код',
    codeSent: 'Мы отправили код на {{phone}}. Он действует 5 минут.',
    code: 'Шестизначный код',
    resend: 'Отправить новый код',
    resendIn: 'Новый код через {{seconds}} с',
    useAccessKey: 'У меня есть ключ доступа',
    accessKey: 'Ключ доступа',
    accessKeyHint: 'Для проверяющих из магазинов приложений. Остальные входят по номеру телефона.',
    codeMessage: 'Код Padel Tennis Booking: {{code}}. Никому его не сообщайте.',
    operatorContact: 'Если это ошибка, свяжитесь с нами: {{operatorContact}}.',
    writeToOperator: 'Написать письмо',
  },
  onboarding: {
    welcome: 'Знакомство',
    nameHint: 'Это имя видят клубы и другие игроки.',
    mainSport: 'Основной вид спорта',
    questionnaireIntro: 'Дальше 8 коротких вопросов определят ваш стартовый рейтинг.',
    yourLevel: 'Ваш уровень',
    ratingHint:
      'Шкала рейтинга: от 1.00 до 7.00. Ваш будет меняться после каждого рейтингового матча.',
    cityQuestion: 'Где вы играете?',
    location: 'Геопозиция',
    locationTitle: 'Сначала ближайшие корты',
    locationMessage:
      'Геопозиция остаётся на устройстве. Без неё расстояния скрыты, а первыми идут клубы ближе к центру города.',
  },
  device: { calendarDenied: 'Разрешите доступ к календарю в настройках телефона.' },
  appUpdate: {
    title: 'Обновите приложение',
    message:
      'Эта версия больше не поддерживается. Ваши бронирования и неотправленные результаты сохранятся.',
    openStore: 'Обновить',
  },
  errors: {
    app_update_required: 'Чтобы продолжить, обновите приложение.',
    invalid_access_key: 'Этот ключ доступа не подходит. Проверьте его и повторите.',
    invalid_phone: 'Похоже, в номере ошибка.',
    invalid_code: 'Неверный код. Проверьте и повторите.',
    code_expired: 'Код больше не действует. Запросите новый.',
    code_attempts_exceeded: 'Слишком много неверных попыток. Запросите новый код.',
    code_resend_too_soon: 'Новый код можно запросить через {{retryAfterSeconds}} с.',
    code_limit_reached: 'Запрошено слишком много кодов. Попробуйте позже.',
    account_suspended: 'Этот аккаунт заблокирован.',
    phone_required: 'Сначала подтвердите номер телефона.',
    sign_in_unavailable: 'Вход недоступен, повторите',
    phone_unreachable:
      'На этот номер не получается отправить код. Проверьте его или укажите другой мобильный номер.',
  },
} satisfies Translation<typeof english>;
